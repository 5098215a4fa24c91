import { authApi, elapse, startPlaying } from '@unaga/core';
import { retry } from 'es-toolkit';
import { PIN } from '../../../backend/test/support/client';
import { testPhone } from './phone';
import { startWire } from './wire';

export const eventually = check =>
  retry(async () => check(), { retries: 1000, delay: 20 });

/** A launched phone on a wire of its own, with what its people do to it. */
export async function sharedPhone(api) {
  const wire = await startWire(api.url());
  const phone = testPhone(wire.url, api.now);
  await phone.launch();

  return Object.assign(phone, {
    wire,
    profiles: () => phone.app.store.getState().profiles,
    signInChild: async ({ code }, pin = PIN) =>
      phone.app.signIn(
        await phone.app.api.send(authApi.signInChild, { input: { code, pin } }),
      ),
    sync: ({ id }) => phone.app.practiceControllers.get(id).sync.run(),
    practise({ id }, ms) {
      const { apply } = phone.app.practiceControllers.get(id);
      apply((practice, moment) =>
        startPlaying(practice, { age: 7, targetMin: 15 }, moment),
      );
      apply(practice => elapse(practice, ms));
    },
    /** Picks the child and types a PIN. Answers `open`, or the code of the refusal. */
    tryPin({ id }, pin) {
      phone.app.switching.askFor(id);
      return phone.app.switching.openWithPin(id, pin).then(
        () => phone.profiles().openId === id && 'open',
        error => error.detail.code,
      );
    },
    everythingStored: () =>
      JSON.stringify([...phone.storage.entries, ...phone.secrets]),
    stop() {
      phone.app.stop();
      wire.stop();
    },
  });
}

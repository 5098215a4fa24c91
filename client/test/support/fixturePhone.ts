import { practiceApi } from '@unaga/core';
import fixture from '../fixtures/storage-v1.json';
import { startLine } from './line';
import { testPhone } from './phone';

/** A phone without a network that holds the version 1 fixture. It is not launched yet. */
export async function createFixturePhone() {
  const line = await startLine(() => null);
  line.fault = () => 'down';
  const phone = testPhone(line.url, () => new Date(fixture.savedAt));
  for (const [key, value] of Object.entries(fixture.storage)) {
    phone.storage.entries.set(key, JSON.stringify(value));
  }
  for (const [name, value] of Object.entries(fixture.secrets)) {
    phone.secrets.set(name, JSON.stringify(value));
  }

  return Object.assign(phone, {
    getState: () => phone.app.store.getState(),
    /** Lets pending saves finish, starts the app, and lets it read its chat. */
    async restart() {
      await new Promise(setImmediate);
      await phone.launch();
      await new Promise(setImmediate);
    },
    async captureUpload(childId) {
      const sendAs = jest.spyOn(phone.app.api, 'sendAs');
      await Promise.allSettled([
        phone.app.practiceControllers.get(childId).sync.run(),
      ]);
      const [, , { input }] = sendAs.mock.calls.findLast(
        ([id, endpoint]) => id === childId && endpoint === practiceApi.sync,
      );
      return input;
    },
    stop() {
      phone.app.stop();
      line.stop();
    },
  });
}

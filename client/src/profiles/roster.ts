import { authApi, type Profile, type Tokens } from '@unaga/core';
import { noop, withTimeout } from 'es-toolkit';
import type { Api } from '../api/api';
import type { Device } from '../device/types';
import { settleChanges } from '../storage/bufferedStorage';
import { memberOf, profiles, selectHeldProfiles } from '../store/profiles';
import type { Store } from '../store/store';
import { keepPractice, type PracticeKeeper } from '../sync/practiceKeeper';
import { keepEndedSignIns } from './endedSignIns';
import { keepPins } from './pins';

/** The longest that anyone is kept waiting for a server that the device can do without. */
const PATIENCE_MS = 1500;

/** Who is signed in on this device: how each arrives and leaves, and what is kept for them meanwhile. */
export async function keepRoster(
  device: Device,
  api: Api,
  store: Store,
  /** Lets another part of the app close what it holds for a profile that leaves. */
  onLeaving: (id: string, removed: boolean) => Promise<unknown>,
) {
  const { storage } = device;
  const keepers = new Map<string, PracticeKeeper>();
  const pins = keepPins(device, api);
  const ended = keepEndedSignIns(device.secrets, api, id =>
    forget(id, 'child_removed'),
  );
  const heldAs = (id: string) => store.getState().profiles.held[id]?.kind;
  const heldIds = (kind: Profile['kind']) =>
    selectHeldProfiles(store.getState())
      .filter(profile => profile.kind === kind)
      .map(({ id }) => id);

  async function openKeeper(childId: string) {
    const keeper = await keepPractice(
      childId,
      device,
      api,
      store.dispatch,
      pinHash => pins.agreeWithServer(childId, pinHash),
    );
    keepers.set(childId, keeper);
    return keeper;
  }

  const syncBriefly = (id: string) =>
    withTimeout(async () => keepers.get(id)?.sync.run(), PATIENCE_MS).catch(
      noop,
    );

  /** Whatever is stored for one profile has its id in the key. */
  const wipe = async (id: string) =>
    settleChanges(
      storage.remove(
        (await storage.keys()).filter(key => key.split('/').includes(id)),
      ),
    );

  /** A child's unsent practice stays for their next sign-in, unless the child no longer exists. */
  async function forget(id: string, because: string | null, kind = heldAs(id)) {
    const removed = because === 'child_removed';
    const closing = [keepers.get(id)?.close(removed), onLeaving(id, removed)];
    keepers.delete(id);
    store.dispatch(profiles.actions.signedOut({ id, because }));

    const [tokens] = await Promise.all([
      api.forgetTokens(id),
      pins.forget(id),
      ...closing,
    ]);
    if (removed || kind === 'guardian') {
      await wipe(id);
    }
    if (tokens && kind && !removed) {
      await ended.add({ id, kind, refreshToken: tokens.refreshToken });
    }
  }

  async function signIn(tokens: Tokens) {
    const profile = await api.send(authApi.profile, {}, tokens.accessToken);
    const { kind } = profile;
    const { id } = memberOf(profile);
    const replaced = await api.storedTokens(id);
    await api.keepTokens(id, tokens);
    if (replaced && replaced.refreshToken !== tokens.refreshToken) {
      await ended.add({ id, kind, refreshToken: replaced.refreshToken });
    }

    if (heldAs(id)) {
      await syncBriefly(id);
    } else if (kind === 'child') {
      try {
        // Without this, a child who took the test elsewhere would be offered it again.
        await (await openKeeper(id)).sync.run();
      } catch (error) {
        await forget(id, null, kind);
        throw error;
      }
    }
    store.dispatch(profiles.actions.signedIn(profile));
  }

  async function signOut(id: string) {
    await syncBriefly(id);
    await forget(id, null);
  }

  /** An open guardian's screens do this by themselves. */
  const checkClosedGuardians = () =>
    Promise.allSettled(
      heldIds('guardian')
        .filter(id => id !== store.getState().profiles.openId)
        .map(async id =>
          store.dispatch(
            profiles.actions.refreshed(await api.sendAs(id, authApi.profile)),
          ),
        ),
    );

  const contacts = () => [
    ended.settling,
    ...[...keepers.values()].map(({ sync }) => sync),
  ];

  await Promise.all(heldIds('child').map(openKeeper));

  return {
    keepers: keepers as ReadonlyMap<string, PracticeKeeper>,
    pins,
    signIn,
    signOut,
    forget,
    syncBriefly,
    /** Contacts the server for everyone here, whether their profile is open or not. */
    requestContact() {
      contacts().forEach(contact => contact.request());
      void checkClosedGuardians();
    },
    /** The same for the children, settling when it is over. */
    syncChildren: () =>
      Promise.allSettled(contacts().map(contact => contact.run())),
    stop() {
      ended.settling.stop();
      keepers.forEach(keeper => keeper.close(false));
    },
  };
}

export type Roster = Awaited<ReturnType<typeof keepRoster>>;

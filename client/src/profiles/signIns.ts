import { authApi, type Profile, type Tokens } from '@unaga/core';
import type { Api } from '../api/api';
import type { Device } from '../device/types';
import { settleChanges } from '../storage/bufferedStorage';
import { memberOf, profiles, selectHeldProfiles } from '../store/profiles';
import type { Store } from '../store/store';
import type { PracticeControllers } from '../sync/practiceControllers';
import { createEndedSignIns } from './endedSignIns';
import type { PinChecker } from './pins';

interface Dependencies {
  practiceControllers: PracticeControllers;
  pins: PinChecker;
  /** Called while the profile is still in the store. */
  onRemoveProfile(id: string, isChildRemoved: boolean): Promise<unknown>;
}

/** Adds a profile to this device at sign-in, and removes it when its sign-in ends. */
export async function openSignIns(
  { storage, secrets }: Pick<Device, 'storage' | 'secrets'>,
  api: Api,
  store: Store,
  { practiceControllers, pins, onRemoveProfile }: Dependencies,
) {
  const endedSignIns = createEndedSignIns(secrets, api, id =>
    removeProfile(id, 'child_removed'),
  );
  const getKind = (id: string) => store.getState().profiles.held[id]?.kind;
  const listIds = (kind: Profile['kind']) =>
    selectHeldProfiles(store.getState())
      .filter(profile => profile.kind === kind)
      .map(({ id }) => id);

  /** Every key that belongs to one profile has `id` as a segment. */
  async function deleteStoredData(id: string) {
    const keys = await storage.keys();
    await settleChanges(
      storage.remove(keys.filter(key => key.split('/').includes(id))),
    );
  }

  /** A child's unsent practice and messages stay for the next sign-in, unless the child no longer exists. */
  async function removeProfile(
    id: string,
    errorCode: string | null,
    kind = getKind(id),
  ) {
    const isChildRemoved = errorCode === 'child_removed';
    practiceControllers.close(id, isChildRemoved);
    const notification = onRemoveProfile(id, isChildRemoved);
    store.dispatch(profiles.actions.signedOut({ id, because: errorCode }));

    const [tokens] = await Promise.all([
      api.forgetTokens(id),
      pins.forget(id),
      notification,
      (isChildRemoved || kind === 'guardian') && deleteStoredData(id),
    ]);
    if (tokens && kind && !isChildRemoved) {
      await endedSignIns.add({ id, kind, refreshToken: tokens.refreshToken });
    }
  }

  async function signIn(tokens: Tokens) {
    const profile = await api.send(authApi.profile, {}, tokens.accessToken);
    const { kind } = profile;
    const { id } = memberOf(profile);
    const replaced = await api.storedTokens(id);
    await api.saveTokens(id, tokens);
    if (replaced && replaced.refreshToken !== tokens.refreshToken) {
      await endedSignIns.add({ id, kind, refreshToken: replaced.refreshToken });
    }

    if (getKind(id)) {
      await practiceControllers.syncWithTimeout(id);
    } else if (kind === 'child') {
      try {
        // Without this, a child who took the test elsewhere would be offered it again.
        const controller = await practiceControllers.open(id);
        await controller.sync.run();
      } catch (error) {
        await removeProfile(id, null, kind);
        throw error;
      }
    }
    store.dispatch(profiles.actions.signedIn(profile));
  }

  async function signOut(id: string) {
    await practiceControllers.syncWithTimeout(id);
    await removeProfile(id, null);
  }

  /** The open guardian's screens refresh that profile themselves. */
  const refreshClosedGuardians = () =>
    Promise.allSettled(
      listIds('guardian')
        .filter(id => id !== store.getState().profiles.openId)
        .map(async id =>
          store.dispatch(
            profiles.actions.refreshed(await api.sendAs(id, authApi.profile)),
          ),
        ),
    );

  await Promise.all(listIds('child').map(practiceControllers.open));

  return {
    signIn,
    signOut,
    removeProfile,
    refreshClosedGuardians,
    revocation: endedSignIns.revocation,
  };
}

export type SignIns = Awaited<ReturnType<typeof openSignIns>>;

import { changed, reopened, sharedDeviceApi } from '@unaga/core';
import type { Api } from '../api/api';
import { ApiError } from '../api/ApiError';
import type { Device } from '../device/types';
import { profiles, selectOpenProfile } from '../store/profiles';
import type { Store } from '../store/store';
import type { PracticeControllers } from '../sync/practiceControllers';
import type { PinChecker } from './pins';
import type { SignIns } from './signIns';

interface Dependencies {
  practiceControllers: PracticeControllers;
  pins: PinChecker;
  signIns: SignIns;
}

/** Every way from one profile of this device to another. */
export function createSwitching(
  device: Pick<Device, 'name'>,
  api: Api,
  { dispatch, getState }: Store,
  { practiceControllers, pins, signIns }: Dependencies,
) {
  /** A miss may be the PIN that a guardian has just set, so the server is asked before it stands. */
  async function isRightPin(childId: string, pin: string) {
    const hashBefore = await pins.hashOf(childId);
    if (await pins.admits(childId, pin)) {
      return true;
    }
    await practiceControllers.syncWithTimeout(childId);
    return (
      (await pins.hashOf(childId)) !== hashBefore && pins.admits(childId, pin)
    );
  }

  /** Closes whatever is open, and asks for this profile's PIN or password. With null, shows the picker. */
  function askFor(id: string | null) {
    const { openId } = getState().profiles;
    dispatch(profiles.actions.askedFor(id));
    if (openId) {
      // A reminder can be tapped in the middle of a sibling's game, which then waits as after a restart.
      practiceControllers
        .get(openId)
        ?.apply(practice => changed(reopened(practice)));
    }
  }

  return {
    lockedForMs: pins.lockedForMs,
    askFor,

    /** For a tapped reminder, which may have outlived its profile. */
    goTo(childId: string) {
      const target = getState().profiles.held[childId];
      const openProfile = selectOpenProfile(getState());
      if (target?.kind !== 'child' || openProfile?.id === childId) {
        return;
      }
      // The child's own guardian could hand the device over without the PIN too.
      const isOwnGuardianOpen =
        openProfile?.kind === 'guardian' &&
        openProfile.guardian.familyId === target.child.familyId;
      if (isOwnGuardianOpen) {
        dispatch(profiles.actions.opened(childId));
      } else {
        askFor(childId);
      }
    },

    async openWithPin(childId: string, pin: string) {
      if (!(await isRightPin(childId, pin))) {
        const waitMs = await pins.lockedForMs(childId);
        throw new ApiError(
          null,
          {
            code: waitMs > 0 ? 'locked' : 'wrong_pin',
            message: 'This device refused the PIN.',
          },
          waitMs,
        );
      }
      dispatch(profiles.actions.opened(childId));
    },

    /** Only the server can tell, since the device keeps nothing of a password. */
    async openWithPassword(guardianId: string, password: string) {
      await api.sendAs(guardianId, sharedDeviceApi.checkPassword, {
        input: { password },
      });
      // The prompt may have been dismissed during the request, and a child may be using the device by now.
      if (getState().profiles.askedId === guardianId) {
        dispatch(profiles.actions.opened(guardianId));
      }
    },

    /** The open guardian vouches for the child. Only the first time needs the server. */
    async handOver(guardianId: string, childId: string) {
      // The child's sign-in here may have been ended a moment ago.
      await practiceControllers.syncWithTimeout(childId);
      if (getState().profiles.held[childId]) {
        dispatch(profiles.actions.opened(childId));
      } else {
        await signIns.signIn(
          await api.sendAs(guardianId, sharedDeviceApi.handOver, {
            id: childId,
            input: { deviceName: device.name },
          }),
        );
      }
    },
  };
}

import { sharedDeviceApi } from '@unaga/core';
import { guardian, guardianOfChild, theChild } from '../auth/access';
import { runAsMember } from '../auth/membership';
import { requirePassword } from '../auth/passwords';
import { openSignIn } from '../auth/signingIn';
import { alertAboutChild } from '../db/alerts';
import { saveDeviceLock } from '../db/deviceLocks';
import { route } from '../http/route';

export const sharedDeviceRoutes = [
  route(
    sharedDeviceApi.handOver,
    guardianOfChild,
    async ({ input, caller }, context) => {
      const tokens = await runAsMember(context.pool, caller, db =>
        openSignIn(
          db,
          context,
          { kind: 'child', id: caller.childId },
          input.deviceName,
        ),
      );
      context.live.tellGuardians(caller.familyId, 'family');
      return tokens;
    },
  ),

  route(sharedDeviceApi.checkPassword, guardian, ({ input, caller }, context) =>
    requirePassword(context, caller.id, input.password),
  ),

  route(
    sharedDeviceApi.reportLock,
    theChild,
    async (
      { input, caller: { signInId, childId, familyId } },
      { pool, live, now },
    ) => {
      const until = new Date(now().getTime() + input.remainingMs);
      const lock = await saveDeviceLock(pool, signInId, until, now());
      if (lock) {
        await alertAboutChild(
          pool,
          'pin_lock',
          childId,
          lock.deviceName ?? undefined,
          now(),
        );
        live.tellGuardians(familyId, 'children');
        live.tellGuardians(familyId, 'family');
      }
    },
  ),
];

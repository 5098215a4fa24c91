import { deliveries, remindersApi } from '@unaga/core';
import { guardianOfChild, theChild } from '../auth/access';
import { findReminder, savePlannedReminder } from '../db/reminders';
import { found } from '../http/errors';
import { route } from '../http/route';

export const reminderRoutes = [
  route(
    remindersApi.register,
    theChild,
    async ({ input, caller }, { pool, live }) => {
      await savePlannedReminder(pool, caller.signInId, input);
      live.tellGuardians(caller.familyId, 'children');
    },
  ),

  route(remindersApi.status, guardianOfChild, async ({ caller }, { pool }) => {
    const { isSet, planned } = found(await findReminder(pool, caller.childId));
    const best = deliveries.find(delivery => planned.includes(delivery));
    return { status: isSet ? (best ?? 'waiting') : 'off' } as const;
  }),
];

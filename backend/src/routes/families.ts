import {
  DAY_MS,
  dayTotal,
  familiesApi,
  MINUTE_MS,
  streakOn,
} from '@unaga/core';
import { checkCodeAccess, familyGuardian, guardian } from '../auth/access';
import { asChild, todayOf } from '../db/children';
import { readDashboard } from '../db/dashboard';
import { insertFamily } from '../db/families';
import { Refusal } from '../http/errors';
import { route } from '../http/route';

export const familyRoutes = [
  route(
    familiesApi.create,
    guardian,
    async ({ input, caller }, { pool, now }) => {
      const family = await insertFamily(
        pool,
        caller.id,
        input.name,
        input.displayName,
        now(),
      );
      if (!family) {
        throw new Refusal(409, 'family_exists');
      }
      return family;
    },
  ),

  route(familiesApi.dashboard, familyGuardian, async ({ caller }, context) => {
    const now = context.now();
    const children = await readDashboard(context.pool, caller.familyId, now);
    await checkCodeAccess(context.pool, caller, children);

    return {
      children: children.map(({ sessions, skills, syncedAt, ...child }) => {
        const date = todayOf(child, now);
        const { seconds, targetMin, completed } = dayTotal(sessions, date);
        return {
          ...asChild(child, now),
          streak: streakOn(child.streak, date),
          today: {
            date,
            endsAt: new Date(
              Date.parse(date) + DAY_MS - child.utcOffsetMin * MINUTE_MS,
            ).toISOString(),
            activeSeconds: seconds,
            targetMin: targetMin ?? child.dailyTargetMin,
            completed,
          },
          skills,
          syncedAt,
        };
      }),
    };
  }),
];

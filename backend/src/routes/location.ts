import { locationApi, type LocationReport } from '@unaga/core';
import { omit } from 'es-toolkit';
import {
  familyGuardian,
  lapsed,
  theChild,
  theChildOrGuardian,
} from '../auth/access';
import {
  findPoint,
  findSharing,
  listWhereabouts,
  savePoint,
  switchOff,
} from '../db/locations';
import { inTransaction } from '../db/pool';
import { found, Refusal } from '../http/errors';
import { route } from '../http/route';

/** A point from the future would never turn grey, and would block every later one. */
function notAfter(report: LocationReport, now: Date): LocationReport {
  const ms = Math.min(Date.parse(report.recordedAt), now.getTime());
  return { ...report, recordedAt: new Date(ms).toISOString() };
}

export const locationRoutes = [
  route(locationApi.read, theChildOrGuardian, async ({ caller }, { pool }) =>
    found(await findPoint(pool, caller.childId)),
  ),

  route(
    locationApi.report,
    theChild,
    async ({ input, caller }, { pool, now, live }) => {
      const { childId, familyId, signInId } = caller;
      const report = notAfter(input, now());
      const result = await savePoint(pool, signInId, report);
      if (!result) {
        throw await lapsed(pool, caller);
      }
      if (result.isStale) {
        throw new Refusal(409, 'sharing_switched_off');
      }
      if (!result.isSaved) {
        return found(await findPoint(pool, childId));
      }
      live.tellGuardians(familyId, 'location');
      live.tellChild(childId, 'location', signInId);
      return { childId, ...omit(report, ['switchOffs']) };
    },
  ),

  route(
    locationApi.switchOff,
    theChild,
    async ({ caller }, { pool, now, live }) => {
      await inTransaction(pool, db => switchOff(db, caller.childId, now()));
      live.tellGuardians(caller.familyId, 'location');
      live.tellChild(caller.childId, 'location', caller.signInId);
    },
  ),

  route(locationApi.sharing, theChild, async ({ caller }, { pool, now }) => ({
    ...found(await findSharing(pool, caller.childId)),
    now: now().toISOString(),
  })),

  route(locationApi.map, familyGuardian, async ({ caller }, { pool }) => ({
    children: await listWhereabouts(pool, caller.familyId),
  })),
];

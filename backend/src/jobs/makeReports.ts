import { inTransaction } from '../db/pool';
import { claimDueWeeks, insertReports } from '../db/reports';
import type { Services } from '../services';

/** Few enough that an upload never waits long for its child's row. */
const CHILDREN_PER_BATCH = 200;

/** Reports every week that has ended for a child and has no report yet, however long ago that was. */
export async function makeReports({
  pool,
  now,
}: Pick<Services, 'pool' | 'now'>) {
  const time = now();
  let taken;
  do {
    taken = await inTransaction(pool, async db => {
      const due = await claimDueWeeks(db, time, CHILDREN_PER_BATCH);
      // A statement of its own, so that it sees each upload that finished before the claim.
      await insertReports(db, due, time);
      return due.length;
    });
  } while (taken === CHILDREN_PER_BATCH);
}

import type { ListedGuardian } from '@unaga/core';
import type { Pool } from 'pg';
import { alertAboutDeparture } from '../db/alerts';
import { listChildIds, saveCode } from '../db/children';
import { deleteCodesOf } from '../db/emailCodes';
import { lockFamily } from '../db/families';
import { exitFamily, listGuardians } from '../db/guardians';
import { inSavepoint, inTransaction, type Db } from '../db/pool';
import { deleteChildSignIns, deleteGuardianSignIns } from '../db/signIns';
import { Refusal } from '../http/errors';
import type { Context } from '../http/route';
import { callerOf, type Caller } from './access';
import { saveUnusedCode } from './childCodes';

interface Members {
  self: ListedGuardian;
  guardians: ListedGuardian[];
}

/** Runs `work` in a transaction that is serialized with `depart`, and only if `caller` is still signed in. */
export const runAsMember = <Result>(
  pool: Pool,
  caller: Caller & { familyId: string },
  work: (db: Db, currentCaller: Caller) => Promise<Result>,
) =>
  inTransaction(pool, async db => {
    await lockFamily(db, caller.familyId);
    return work(db, await callerOf(db, caller));
  });

/**
 * Puts changes to a family's guardians in line, and looks at the caller's standing again once it is their turn.
 * Of two guardians who remove each other at once, the second finds that they are out.
 */
export async function changeMembers(
  { pool, live }: Context,
  caller: { id: string; familyId: string },
  change: (db: Db, members: Members) => Promise<void>,
) {
  await inTransaction(pool, async db => {
    await lockFamily(db, caller.familyId);
    const guardians = await listGuardians(db, caller.familyId);
    const self = guardians.find(({ id }) => id === caller.id);
    if (!self) {
      throw new Refusal(401, 'signed_out');
    }
    await change(db, { self, guardians });
  });
  live.tellGuardians(caller.familyId, 'family');
  live.tellGuardians(caller.familyId, 'children');
}

/** One who leaves knows the child codes and may hold a child's profile, so both are ended too. */
export async function depart(
  db: Db,
  familyId: string,
  { id, role }: ListedGuardian,
  now: Date,
) {
  if (role === 'owner') {
    throw new Refusal(409, 'owner_stays');
  }
  await exitFamily(db, id);
  await deleteGuardianSignIns(db, id);
  await deleteCodesOf(db, id, ['invitation']);
  for (const childId of await listChildIds(db, familyId)) {
    await saveUnusedCode(code =>
      inSavepoint(db, () => saveCode(db, childId, code)),
    );
    await deleteChildSignIns(db, childId);
  }
  await alertAboutDeparture(db, familyId, id, now);
}

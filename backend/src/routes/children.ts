import {
  ageOn,
  childrenApi,
  isAgeAdmitted,
  TARGET_MIN,
  type Day,
} from '@unaga/core';
import {
  checkCodeAccess,
  familyGuardian,
  guardianOfChild,
  theChildOrGuardian,
} from '../auth/access';
import { saveUnusedCode } from '../auth/childCodes';
import { runAsMember } from '../auth/membership';
import { hashPin } from '../auth/secrets';
import {
  asChild,
  deleteChild,
  findChild,
  insertChild,
  saveCode,
  todayOf,
  updateChild,
} from '../db/children';
import { findGuardian } from '../db/guardians';
import { deleteChildSignIns } from '../db/signIns';
import { fieldRefusal, found, Refusal } from '../http/errors';
import { route } from '../http/route';

const ULAANBAATAR_OFFSET_MIN = 8 * 60;
const MAX_CHILD_COUNT = 20;

function checkAge(birthDate: Day, today: Day) {
  if (!isAgeAdmitted(ageOn(birthDate, today))) {
    throw fieldRefusal(400, 'birthDate', 'age_out_of_range');
  }
}

export const childRoutes = [
  route(
    childrenApi.add,
    familyGuardian,
    async ({ input: { pin, ...input }, caller }, { pool, now, live }) => {
      const details = {
        locale: found(await findGuardian(pool, caller.id)).locale,
        reminderTime: null,
        dailyTargetMin: TARGET_MIN.least,
        utcOffsetMin: ULAANBAATAR_OFFSET_MIN,
        ...input,
        familyId: caller.familyId,
      };
      checkAge(details.birthDate, todayOf(details, now()));

      const hashes = await hashPin(pin);
      const child = await saveUnusedCode(code =>
        runAsMember(pool, caller, (db, { childIds }) => {
          if (childIds.length >= MAX_CHILD_COUNT) {
            throw new Refusal(409, 'family_full');
          }
          return insertChild(db, { ...details, ...hashes, code }, now());
        }),
      );
      live.tellGuardians(caller.familyId, 'children');
      return asChild(child, now());
    },
  ),

  route(
    childrenApi.read,
    theChildOrGuardian,
    async ({ caller }, { pool, now }) => {
      const child = found(await findChild(pool, caller.childId));
      await checkCodeAccess(pool, caller, [child]);
      return asChild(child, now());
    },
  ),

  route(
    childrenApi.change,
    guardianOfChild,
    async ({ input: { pin, ...changes }, caller }, { pool, now, live }) => {
      const child = found(await findChild(pool, caller.childId));
      if (changes.birthDate && changes.birthDate !== child.birthDate) {
        checkAge(changes.birthDate, todayOf(child, now()));
      }
      const hashes = pin ? await hashPin(pin) : null;
      const changed = found(
        await runAsMember(pool, caller, db =>
          updateChild(db, child.id, changes, hashes),
        ),
      );
      live.tellGuardians(caller.familyId, 'children');
      live.tellChild(child.id, 'children');
      return asChild(changed, now());
    },
  ),

  route(
    childrenApi.remove,
    guardianOfChild,
    async ({ caller }, { pool, live }) => {
      await runAsMember(pool, caller, db => deleteChild(db, caller.childId));
      live.tellGuardians(caller.familyId, 'children');
    },
  ),

  route(
    childrenApi.regenerateCode,
    guardianOfChild,
    async ({ caller }, { pool, live }) => {
      const reply = await saveUnusedCode(code =>
        runAsMember(pool, caller, async db => {
          await saveCode(db, caller.childId, code);
          await deleteChildSignIns(db, caller.childId);
          return { code };
        }),
      );
      live.tellGuardians(caller.familyId, 'children');
      return reply;
    },
  ),
];

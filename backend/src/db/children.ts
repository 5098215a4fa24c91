import {
  ageOn,
  dayAt,
  type Child,
  type ChildChanges,
  type NewChild,
  type pinLock,
  type Streak,
} from '@unaga/core';
import { omit } from 'es-toolkit';
import { DatabaseError } from 'pg';
import type { PinHashes } from '../auth/secrets';
import { SHARING_ON } from './locations';
import { firstRow, rows, type Db } from './pool';

export interface ChildRow extends Omit<Child, 'age'> {
  utcOffsetMin: number;
  streak: Streak;
}

export const CHILD = `id, family_id AS "familyId", nickname, birth_date AS "birthDate", avatar, code,
  locked_until AS "lockedUntil", locale, to_char(reminder_time, 'HH24:MI') AS "reminderTime",
  daily_target_min AS "dailyTargetMin", ${SHARING_ON}, utc_offset_min AS "utcOffsetMin",
  json_build_object('lastDay', streak_last_day, 'length', streak_length, 'completedDays', completed_days) AS streak`;

export const todayOf = (child: Pick<ChildRow, 'utcOffsetMin'>, now: Date) =>
  dayAt(now.getTime(), child.utcOffsetMin);

export const asChild = (row: ChildRow, now: Date): Child => ({
  ...omit(row, ['utcOffsetMin', 'streak']),
  age: ageOn(row.birthDate, todayOf(row, now)),
});

export const isDuplicateCodeError = (error: unknown) =>
  error instanceof DatabaseError && error.constraint === 'children_code_key';

type StoredChild = Omit<Required<NewChild>, 'pin'> &
  PinHashes & {
    familyId: string;
    code: string;
  };

export async function insertChild(db: Db, child: StoredChild, now: Date) {
  const [row] = await rows<ChildRow>(
    db,
    `INSERT INTO children (family_id, nickname, birth_date, avatar, code, pin_hash, locale,
                           reminder_time, daily_target_min, utc_offset_min, created_at, device_pin_hash)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     RETURNING ${CHILD}`,
    child.familyId,
    child.nickname,
    child.birthDate,
    child.avatar,
    child.code,
    child.pinHash,
    child.locale,
    child.reminderTime,
    child.dailyTargetMin,
    child.utcOffsetMin,
    now,
    child.devicePinHash,
  );
  return row;
}

export const findChild = (db: Db, id: string) =>
  firstRow<ChildRow>(db, `SELECT ${CHILD} FROM children WHERE id = $1`, id);

export const childExists = async (db: Db, id: string) =>
  (await findChild(db, id)) !== undefined;

/** A new PIN also ends a lock. */
export const updateChild = (
  db: Db,
  id: string,
  changes: Omit<ChildChanges, 'pin'>,
  pin: PinHashes | null,
) =>
  firstRow<ChildRow>(
    db,
    `UPDATE children SET
       nickname = coalesce($2, nickname),
       birth_date = coalesce($3, birth_date),
       avatar = coalesce($4, avatar),
       locale = coalesce($5, locale),
       daily_target_min = coalesce($6, daily_target_min),
       reminder_time = CASE WHEN $7 THEN $8 ELSE reminder_time END,
       pin_hash = coalesce($9, pin_hash),
       device_pin_hash = coalesce($10, device_pin_hash),
       failed_pins = CASE WHEN $9 IS NULL THEN failed_pins ELSE 0 END,
       locked_until = CASE WHEN $9 IS NULL THEN locked_until END
     WHERE id = $1
     RETURNING ${CHILD}`,
    id,
    changes.nickname,
    changes.birthDate,
    changes.avatar,
    changes.locale,
    changes.dailyTargetMin,
    changes.reminderTime !== undefined,
    changes.reminderTime,
    pin?.pinHash,
    pin?.devicePinHash,
  );

export const listChildIds = async (db: Db, familyId: string) =>
  (
    await rows<{ id: string }>(
      db,
      'SELECT id FROM children WHERE family_id = $1',
      familyId,
    )
  ).map(({ id }) => id);

export const saveCode = (db: Db, id: string, code: string) =>
  rows(db, 'UPDATE children SET code = $2 WHERE id = $1', id, code);

export const deleteChild = (db: Db, id: string) =>
  rows(db, 'DELETE FROM children WHERE id = $1', id);

export const lockChildByCode = (db: Db, code: string) =>
  firstRow<
    pinLock.PinMisses & { id: string; familyId: string; pinHash: string }
  >(
    db,
    `SELECT id, family_id AS "familyId", pin_hash AS "pinHash", failed_pins AS "failedPins", locked_until AS "lockedUntil"
     FROM children WHERE code = $1 FOR UPDATE`,
    code,
  );

export const savePinMisses = (
  db: Db,
  id: string,
  { failedPins, lockedUntil }: pinLock.PinMisses,
) =>
  rows(
    db,
    'UPDATE children SET failed_pins = $2, locked_until = $3 WHERE id = $1',
    id,
    failedPins,
    lockedUntil,
  );

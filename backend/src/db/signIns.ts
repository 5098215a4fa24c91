import type { Claims, Member } from '../auth/tokens';
import { firstRow, rows, type Db } from './pool';

const LIFETIME = `interval '180 days'`;

export async function insertSignIn(
  db: Db,
  { kind, id }: Member,
  deviceName: string | null,
  now: Date,
) {
  const [signIn] = await rows<{ id: string }>(
    db,
    `INSERT INTO sign_ins (guardian_id, child_id, device_name, created_at, refreshed_at)
     VALUES ($1, $2, $3, $4, $4)
     RETURNING id`,
    kind === 'guardian' ? id : null,
    kind === 'child' ? id : null,
    deviceName,
    now,
  );
  return signIn.id;
}

export const findCaller = (db: Db, signInId: string) =>
  firstRow<{
    familyId: string | null;
    childIds: string[];
    childCodes: string[];
  }>(
    db,
    `SELECT own.family_id AS "familyId", coalesce(c.ids, '{}') AS "childIds", coalesce(c.codes, '{}') AS "childCodes"
     FROM sign_ins s,
          LATERAL (SELECT family_id FROM guardians WHERE id = s.guardian_id
                   UNION ALL
                   SELECT family_id FROM children WHERE id = s.child_id) own,
          LATERAL (SELECT array_agg(id) AS ids, array_agg(code) AS codes FROM children WHERE family_id = own.family_id) c
     WHERE s.id = $1`,
    signInId,
  );

/** The token before the current one still works and yields the same generation, in case its reply was lost. */
export const rotateSignIn = (
  db: Db,
  { signInId, generation }: Claims,
  now: Date,
) =>
  firstRow<{ generation: number }>(
    db,
    `UPDATE sign_ins SET generation = $2 + 1, refreshed_at = $3
     WHERE id = $1
       AND generation IN ($2::int, $2 + 1)
       AND refreshed_at > $3::timestamptz - ${LIFETIME}
     RETURNING generation`,
    signInId,
    generation,
    now,
  );

export const deleteSignIn = (db: Db, signInId: string) =>
  rows(db, 'DELETE FROM sign_ins WHERE id = $1', signInId);

export const deleteChildSignIns = (db: Db, childId: string) =>
  rows(db, 'DELETE FROM sign_ins WHERE child_id = $1', childId);

export const deleteGuardianSignIns = (
  db: Db,
  guardianId: string,
  exceptId?: string,
) =>
  rows(
    db,
    'DELETE FROM sign_ins WHERE guardian_id = $1 AND id IS DISTINCT FROM $2',
    guardianId,
    exceptId,
  );

export const deleteLapsedSignIns = (db: Db, now: Date) =>
  rows(
    db,
    `DELETE FROM sign_ins WHERE refreshed_at <= $1::timestamptz - ${LIFETIME}`,
    now,
  );

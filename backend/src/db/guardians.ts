import type { Guardian, ListedGuardian, Locale } from '@unaga/core';
import { firstRow, rows, type Db } from './pool';

const ROLE = `CASE WHEN f.owner_id = g.id THEN 'owner' ELSE 'guardian' END AS role`;

/** Nothing if the address is taken. */
export const insertGuardian = (
  db: Db,
  email: string,
  passwordHash: string,
  locale: Locale,
  now: Date,
) =>
  firstRow<{ id: string }>(
    db,
    `INSERT INTO guardians (email, password_hash, locale, created_at)
     SELECT $1, $2, $3, $4 WHERE NOT EXISTS (SELECT FROM guardians WHERE email = $1)
     ON CONFLICT DO NOTHING
     RETURNING id`,
    email,
    passwordHash,
    locale,
    now,
  );

/** Sets the password of the account that has confirmed the address, and opens an empty one if none has. */
export async function saveConfirmedAccount(
  db: Db,
  email: string,
  passwordHash: string,
  locale: Locale,
  now: Date,
) {
  const [{ id }] = await rows<{ id: string }>(
    db,
    `INSERT INTO guardians (email, email_confirmed, password_hash, locale, created_at)
     VALUES ($1, true, $2, $3, $4)
     ON CONFLICT (email, email_confirmed) DO UPDATE SET password_hash = $2
     RETURNING id`,
    email,
    passwordHash,
    locale,
    now,
  );
  return id;
}

/** At most two, the confirmed one first. */
export const findAccountsAt = (db: Db, email: string) =>
  rows<{ id: string; passwordHash: string; emailConfirmed: boolean }>(
    db,
    `SELECT id, password_hash AS "passwordHash", email_confirmed AS "emailConfirmed"
     FROM guardians WHERE email = $1 ORDER BY email_confirmed DESC`,
    email,
  );

export const findPasswordHash = async (db: Db, id: string) =>
  (
    await firstRow<{ hash: string }>(
      db,
      'SELECT password_hash AS hash FROM guardians WHERE id = $1',
      id,
    )
  )?.hash;

/** Blocks a password change until the transaction ends. Returns nothing if `passwordHash` has already been replaced. */
export const lockPassword = (db: Db, id: string, passwordHash: string) =>
  firstRow(
    db,
    'SELECT id FROM guardians WHERE id = $1 AND password_hash = $2 FOR SHARE',
    id,
    passwordHash,
  );

export const findGuardian = (db: Db, id: string) =>
  firstRow<Guardian>(
    db,
    `SELECT g.id, g.family_id AS "familyId", g.email, g.email_confirmed AS "emailConfirmed",
            g.display_name AS "displayName", g.locale, ${ROLE},
            (SELECT min(email) FROM email_codes
             WHERE guardian_id = g.id AND purpose = 'confirm' AND email <> g.email) AS "pendingEmail"
     FROM guardians g LEFT JOIN families f ON f.id = g.family_id
     WHERE g.id = $1`,
    id,
  );

export const listGuardians = (db: Db, familyId: string) =>
  rows<ListedGuardian>(
    db,
    `SELECT g.id, g.display_name AS "displayName", g.email, ${ROLE}
     FROM guardians g JOIN families f ON f.id = g.family_id
     WHERE f.id = $1
     ORDER BY role DESC, g.created_at`,
    familyId,
  );

export const updateGuardian = (
  db: Db,
  id: string,
  changes: { displayName?: string; locale?: Locale; passwordHash?: string },
) =>
  rows(
    db,
    `UPDATE guardians SET
       display_name = coalesce($2, display_name),
       locale = coalesce($3, locale),
       password_hash = coalesce($4, password_hash)
     WHERE id = $1`,
    id,
    changes.displayName,
    changes.locale,
    changes.passwordHash,
  );

export const saveEmail = (
  db: Db,
  id: string,
  email: string,
  confirmed: boolean,
) =>
  rows(
    db,
    'UPDATE guardians SET email = $2, email_confirmed = $3 WHERE id = $1',
    id,
    email,
    confirmed,
  );

/** Nothing if the guardian already has a family. */
export const enterFamily = (
  db: Db,
  id: string,
  familyId: string,
  displayName: string,
) =>
  firstRow(
    db,
    `UPDATE guardians SET family_id = $2, display_name = $3
     WHERE id = $1 AND family_id IS NULL
     RETURNING id`,
    id,
    familyId,
    displayName,
  );

export const exitFamily = (db: Db, id: string) =>
  rows(db, 'UPDATE guardians SET family_id = NULL WHERE id = $1', id);

export const deleteGuardian = (db: Db, id: string) =>
  rows(db, 'DELETE FROM guardians WHERE id = $1', id);

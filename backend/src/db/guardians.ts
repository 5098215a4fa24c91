import type { Guardian, Locale } from '@unaga/core';
import { firstRow, type Db } from './pool';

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
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO NOTHING
     RETURNING id`,
    email,
    passwordHash,
    locale,
    now,
  );

export const findCredentials = (db: Db, email: string) =>
  firstRow<{ id: string; passwordHash: string }>(
    db,
    'SELECT id, password_hash AS "passwordHash" FROM guardians WHERE email = $1',
    email,
  );

export const findGuardian = (db: Db, id: string) =>
  firstRow<Guardian>(
    db,
    `SELECT g.id, g.family_id AS "familyId", g.email, g.display_name AS "displayName", g.locale,
            CASE WHEN f.owner_id = g.id THEN 'owner' ELSE 'guardian' END AS role
     FROM guardians g LEFT JOIN families f ON f.id = g.family_id
     WHERE g.id = $1`,
    id,
  );

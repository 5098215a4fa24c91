import type { Family } from '@unaga/core';
import { firstRow, rows, type Db } from './pool';

const FAMILY = `id, name, owner_id AS "ownerId", created_at AS "createdAt",
  disclaimer_accepted_at AS "disclaimerAcceptedAt"`;

/** Nothing if the guardian already has a family. */
export const insertFamily = (
  db: Db,
  ownerId: string,
  name: string,
  displayName: string,
  now: Date,
) =>
  firstRow<Family>(
    db,
    `WITH family AS (
       INSERT INTO families (owner_id, name, created_at, disclaimer_accepted_at)
       SELECT id, $2, $4, $4 FROM guardians WHERE id = $1 AND family_id IS NULL FOR UPDATE
       RETURNING *
     ), joined AS (
       UPDATE guardians SET family_id = family.id, display_name = $3
       FROM family WHERE guardians.id = family.owner_id
     )
     SELECT ${FAMILY} FROM family`,
    ownerId,
    name,
    displayName,
    now,
  );

export const findFamily = (db: Db, id: string | null) =>
  firstRow<Family>(db, `SELECT ${FAMILY} FROM families WHERE id = $1`, id);

export const lockFamily = (db: Db, id: string) =>
  rows(db, 'SELECT FROM families WHERE id = $1 FOR NO KEY UPDATE', id);

export const saveOwner = (db: Db, id: string, ownerId: string) =>
  rows(db, 'UPDATE families SET owner_id = $2 WHERE id = $1', id, ownerId);

/** Every record of the family follows by foreign key, the guardians' accounts too. */
export const deleteFamily = (db: Db, id: string) =>
  rows(db, 'DELETE FROM families WHERE id = $1', id);

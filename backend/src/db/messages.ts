import {
  guardianAvatars,
  MESSAGES_PER_PAGE,
  type Message,
  type OutgoingMessage,
  type ThreadPage,
} from '@unaga/core';
import type { Member } from '../auth/tokens';
import { firstRow, rows, type Db } from './pool';

const MESSAGE = `id, family_id AS "familyId", seq, coalesce(guardian_id, child_id) AS "senderId",
  CASE WHEN child_id IS NULL THEN 'guardian' ELSE 'child' END AS "senderType",
  body, created_at AS "createdAt", 'sent' AS status`;

export const findMessage = (db: Db, id: string) =>
  firstRow<Message>(db, `SELECT ${MESSAGE} FROM messages WHERE id = $1`, id);

export const insertMessage = (
  db: Db,
  familyId: string,
  sender: Member,
  { id, body }: OutgoingMessage,
  now: Date,
) =>
  firstRow<Message>(
    db,
    `WITH thread AS (
       UPDATE families SET last_message_seq = last_message_seq + 1 WHERE id = $1
       RETURNING last_message_seq
     )
     INSERT INTO messages (family_id, seq, id, guardian_id, child_id, body, created_at)
     SELECT $1, last_message_seq, $2, $3, $4, $5, $6 FROM thread
     RETURNING ${MESSAGE}`,
    familyId,
    id,
    sender.kind === 'guardian' ? sender.id : null,
    sender.kind === 'child' ? sender.id : null,
    body,
    now,
  );

export const findThread = (db: Db, familyId: string, readerId: string) =>
  firstRow<Pick<ThreadPage, 'members' | 'lastSeq' | 'readSeq'>>(
    db,
    `WITH members AS (
       SELECT id, display_name AS name, read_seq, created_at, 0 AS position,
              ($3::text[])[1 + (row_number() OVER (ORDER BY created_at, id) - 1) % cardinality($3::text[])] AS avatar
       FROM guardians WHERE family_id = $1
       UNION ALL
       SELECT id, nickname, read_seq, created_at, position, avatar
       FROM children WHERE family_id = $1
     )
     SELECT f.last_message_seq AS "lastSeq", reader.read_seq AS "readSeq",
            (SELECT json_agg(json_build_object('id', id, 'name', name, 'avatar', avatar)
                             ORDER BY position, created_at, id)
             FROM members) AS members
     FROM families f, members reader
     WHERE f.id = $1 AND reader.id = $2`,
    familyId,
    readerId,
    guardianAvatars,
  );

export async function readPage(db: Db, familyId: string, before: number) {
  const newestFirst = await rows<Message>(
    db,
    `SELECT ${MESSAGE} FROM messages WHERE family_id = $1 AND seq < $2
     ORDER BY seq DESC LIMIT ${MESSAGES_PER_PAGE + 1}`,
    familyId,
    before,
  );
  return {
    messages: newestFirst.slice(0, MESSAGES_PER_PAGE).reverse(),
    hasOlder: newestFirst.length > MESSAGES_PER_PAGE,
  };
}

/** The mark never moves back, nor past the end of the thread. */
export const saveReadSeq = (db: Db, { kind, id }: Member, seq: number) =>
  rows(
    db,
    `UPDATE ${kind === 'child' ? 'children' : 'guardians'} reader
     SET read_seq = least($2, f.last_message_seq)
     FROM families f
     WHERE reader.id = $1 AND f.id = reader.family_id AND reader.read_seq < $2`,
    id,
    seq,
  );

import type { Invitation, Locale } from '@unaga/core';
import { firstRow, rows, type Db } from './pool';

const MOST_MISSES = 5;

export type Purpose = 'confirm' | 'reset' | 'invitation';

interface CodeOrder {
  purpose: Purpose;
  guardianId: string;
  email: string;
  locale: Locale;
  familyId?: string;
}

/** Stores the record and its mail job together. Forty tries at sending span more than a week. */
export const orderCode = (db: Db, order: CodeOrder, now: Date) =>
  rows(
    db,
    `WITH ordered AS (
       INSERT INTO email_codes (purpose, guardian_id, family_id, email, locale, created_at)
       VALUES ($1, $2, $3, $4, $5, $6)
       RETURNING id
     )
     SELECT FROM ordered, graphile_worker.add_job('mail_code', json_build_object('id', ordered.id), max_attempts => 40)`,
    order.purpose,
    order.guardianId,
    order.familyId,
    order.email,
    order.locale,
    now,
  );

export interface CodeToMail extends Pick<
  CodeOrder,
  'purpose' | 'email' | 'locale'
> {
  familyName: string | null;
  guardian: {
    displayName: string | null;
    email: string;
    emailConfirmed: boolean;
  };
}

/** Nothing if the record has been mailed, used or withdrawn since. */
export const armCode = (db: Db, id: string, codeHash: Buffer, now: Date) =>
  firstRow<CodeToMail>(
    db,
    `UPDATE email_codes c SET
       code_hash = $2,
       misses = 0,
       expires_at = $3::timestamptz + CASE purpose WHEN 'invitation' THEN interval '7 days' ELSE interval '15 minutes' END
     FROM guardians g
     WHERE c.id = $1 AND NOT c.sent AND g.id = c.guardian_id
     RETURNING c.purpose, c.email, c.locale,
       (SELECT name FROM families WHERE id = c.family_id) AS "familyName",
       json_build_object('displayName', g.display_name, 'email', g.email, 'emailConfirmed', g.email_confirmed) AS guardian`,
    id,
    codeHash,
    now,
  );

export const markSent = (db: Db, id: string) =>
  rows(db, 'UPDATE email_codes SET sent = true WHERE id = $1', id);

export interface OpenCode {
  id: string;
  guardianId: string;
  familyId: string | null;
  locale: Locale;
}

/** A guess counts against every open code that it could have hit. */
export const guessCodes = (
  db: Db,
  purpose: Purpose,
  email: string,
  codeHash: Buffer,
  now: Date,
) =>
  rows<OpenCode & { hit: boolean }>(
    db,
    `UPDATE email_codes SET misses = misses + (code_hash <> $3)::int
     WHERE id IN (SELECT id FROM email_codes
                  WHERE purpose = $1 AND email = $2 AND misses < ${MOST_MISSES} AND expires_at > $4
                  ORDER BY id FOR UPDATE)
     RETURNING id, guardian_id AS "guardianId", family_id AS "familyId", locale, code_hash = $3 AS hit`,
    purpose,
    email,
    codeHash,
    now,
  );

export const deleteCode = (db: Db, id: string) =>
  firstRow(db, 'DELETE FROM email_codes WHERE id = $1 RETURNING id', id);

export const deleteCodesOf = (
  db: Db,
  guardianId: string,
  purposes: Purpose[],
) =>
  rows(
    db,
    'DELETE FROM email_codes WHERE guardian_id = $1 AND purpose = ANY ($2)',
    guardianId,
    purposes,
  );

export const deleteOtherConfirmations = (
  db: Db,
  guardianId: string,
  email: string,
) =>
  rows(
    db,
    `DELETE FROM email_codes WHERE guardian_id = $1 AND purpose = 'confirm' AND email <> $2`,
    guardianId,
    email,
  );

export const listInvitations = (db: Db, familyId: string, now: Date) =>
  rows<Invitation>(
    db,
    `SELECT id, email, locale, CASE WHEN sent THEN expires_at END AS "expiresAt",
            CASE WHEN NOT sent THEN 'sending'
                 WHEN misses < ${MOST_MISSES} AND expires_at > $2 THEN 'sent'
                 ELSE 'lapsed' END AS state
     FROM email_codes WHERE family_id = $1
     ORDER BY created_at, email`,
    familyId,
    now,
  );

export const deleteInvitation = (db: Db, familyId: string, id: string) =>
  firstRow(
    db,
    'DELETE FROM email_codes WHERE family_id = $1 AND id = $2 RETURNING id',
    familyId,
    id,
  );

/** A lapsed invitation stays listed for a while, so that it can be sent again. */
export const deleteLapsedCodes = (db: Db, now: Date) =>
  rows(
    db,
    `DELETE FROM email_codes
     WHERE (sent AND expires_at <= $1 AND purpose <> 'invitation')
        OR created_at <= $1::timestamptz - interval '30 days'`,
    now,
  );

import type { FamilyAlert } from '@unaga/core';
import { rows, type Db } from './pool';

export const alertAboutChild = (
  db: Db,
  kind: 'new_device' | 'pin_lock',
  childId: string,
  deviceName: string | undefined,
  now: Date,
) =>
  rows(
    db,
    `INSERT INTO alerts (family_id, kind, child_id, device_name, created_at)
     SELECT family_id, $1, id, $3, $4 FROM children WHERE id = $2`,
    kind,
    childId,
    deviceName,
    now,
  );

/** The newcomer has nothing to catch up on. */
export const alertAboutArrival = (
  db: Db,
  familyId: string,
  guardianId: string,
  now: Date,
) =>
  rows(
    db,
    `WITH alert AS (
       INSERT INTO alerts (family_id, kind, guardian_id, created_at)
       VALUES ($1, 'guardian_joined', $2, $3)
       RETURNING id
     )
     UPDATE guardians g SET last_seen_alert = alert.id FROM alert WHERE g.id = $2`,
    familyId,
    guardianId,
    now,
  );

export const alertAboutDeparture = (
  db: Db,
  familyId: string,
  guardianId: string,
  now: Date,
) =>
  rows(
    db,
    `WITH forgotten AS (DELETE FROM alerts WHERE guardian_id = $2)
     INSERT INTO alerts (family_id, kind, created_at) VALUES ($1, 'guardian_left', $3)`,
    familyId,
    guardianId,
    now,
  );

export const listAlerts = (db: Db, familyId: string, readerId: string) =>
  rows<FamilyAlert>(
    db,
    `SELECT a.id, a.kind, coalesce(c.nickname, g.display_name) AS about, a.device_name AS "deviceName",
            a.created_at AS "createdAt",
            a.id <= (SELECT last_seen_alert FROM guardians WHERE id = $2) AS seen
     FROM alerts a
       LEFT JOIN children c ON c.id = a.child_id
       LEFT JOIN guardians g ON g.id = a.guardian_id
     WHERE a.family_id = $1
     ORDER BY a.id DESC
     LIMIT 50`,
    familyId,
    readerId,
  );

/** Never past the newest alert, so that none is marked before it is made. */
export const markAlertsSeen = (db: Db, readerId: string, upTo: number) =>
  rows(
    db,
    `UPDATE guardians g
     SET last_seen_alert = greatest(last_seen_alert, (SELECT max(id) FROM alerts WHERE family_id = g.family_id AND id <= $2))
     WHERE id = $1`,
    readerId,
    upTo,
  );

export const deleteOldAlerts = (db: Db, now: Date) =>
  rows(
    db,
    `DELETE FROM alerts WHERE created_at <= $1::timestamptz - interval '90 days'`,
    now,
  );

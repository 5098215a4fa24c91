import type { LocationPoint, Sharing, Whereabouts } from '@unaga/core';
import { firstRow, rows, type Db } from './pool';

const POINT = `child_id AS "childId", lat, lng, accuracy_m AS "accuracyM", recorded_at AS "recordedAt"`;

/** A column of a query on children. */
export const SHARING_ON = `EXISTS (SELECT FROM locations WHERE locations.child_id = id) AS "sharingOn"`;

export const findPoint = (db: Db, childId: string) =>
  firstRow<LocationPoint>(
    db,
    `SELECT ${POINT} FROM locations WHERE child_id = $1`,
    childId,
  );

export async function listWhereabouts(
  db: Db,
  familyId: string,
): Promise<Whereabouts[]> {
  const children = await rows<
    Omit<Whereabouts, 'point'> & (LocationPoint | { childId: null })
  >(
    db,
    `SELECT id, nickname, avatar, ${POINT}
     FROM children LEFT JOIN locations ON child_id = id
     WHERE family_id = $1
     ORDER BY position`,
    familyId,
  );
  return children.map(({ id, nickname, avatar, ...point }) => ({
    id,
    nickname,
    avatar,
    point: point.childId === null ? null : point,
  }));
}

export const findSharing = (db: Db, childId: string) =>
  firstRow<Omit<Sharing, 'now'>>(
    db,
    `SELECT ${SHARING_ON}, switch_offs AS "switchOffs",
            ARRAY(SELECT display_name FROM guardians g
                  WHERE g.family_id = children.family_id
                  ORDER BY g.created_at, g.id) AS viewers
     FROM children WHERE id = $1`,
    childId,
  );

export interface SwitchOffs {
  switchOffs: number;
  switchedOffAt: string | null;
}

/** Until the transaction ends, neither a switch-off nor a sign-out can pass it. */
export const lockSwitch = (db: Db, signInId: string) =>
  firstRow<SwitchOffs>(
    db,
    `SELECT switch_offs AS "switchOffs", switched_off_at AS "switchedOffAt"
     FROM children c JOIN sign_ins s ON s.child_id = c.id
     WHERE s.id = $1
     FOR NO KEY UPDATE OF c FOR KEY SHARE OF s`,
    signInId,
  );

/** An older point never replaces a newer one. */
export const savePoint = (db: Db, signInId: string, point: LocationPoint) =>
  rows(
    db,
    `INSERT INTO locations (child_id, sign_in_id, lat, lng, accuracy_m, recorded_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (child_id) DO UPDATE
       SET sign_in_id = $2, lat = $3, lng = $4, accuracy_m = $5, recorded_at = $6
       WHERE locations.recorded_at <= $6`,
    point.childId,
    signInId,
    point.lat,
    point.lng,
    point.accuracyM,
    point.recordedAt,
  );

export async function switchOff(db: Db, childId: string, now: Date) {
  // Two statements, so that the second sees a point whose report the first had to wait for.
  await rows(
    db,
    'UPDATE children SET switch_offs = switch_offs + 1, switched_off_at = $2 WHERE id = $1',
    childId,
    now,
  );
  await rows(db, 'DELETE FROM locations WHERE child_id = $1', childId);
}

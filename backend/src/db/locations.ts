import type {
  LocationPoint,
  LocationReport,
  Sharing,
  Whereabouts,
} from '@unaga/core';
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

/**
 * Saves `report` unless it is stale (made before the last switch-off) or the stored point is newer.
 * The row locks serialize it with a switch-off and a sign-out. Returns nothing if the sign-in is gone.
 */
export const savePoint = (db: Db, signInId: string, report: LocationReport) =>
  firstRow<{ isStale: boolean; isSaved: boolean }>(
    db,
    `WITH child AS (
       SELECT c.id, CASE WHEN $6::bigint IS NULL THEN (switched_off_at > $5) IS TRUE
                         ELSE switch_offs <> $6 END AS is_stale
       FROM children c JOIN sign_ins s ON s.child_id = c.id
       WHERE s.id = $1
       FOR NO KEY UPDATE OF c FOR KEY SHARE OF s
     ), saved AS (
       INSERT INTO locations (child_id, sign_in_id, lat, lng, accuracy_m, recorded_at)
       SELECT id, $1, $2, $3, $4, $5 FROM child WHERE NOT is_stale
       ON CONFLICT (child_id) DO UPDATE
         SET sign_in_id = $1, lat = $2, lng = $3, accuracy_m = $4, recorded_at = $5
         WHERE locations.recorded_at <= $5
       RETURNING child_id
     )
     SELECT is_stale AS "isStale", EXISTS (SELECT FROM saved) AS "isSaved" FROM child`,
    signInId,
    report.lat,
    report.lng,
    report.accuracyM,
    report.recordedAt,
    report.switchOffs,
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

import type { Day, PlannedSkill, SessionTime } from '@unaga/core';
import { firstRow, rows, type Db } from './pool';

export const SESSION_TIMES = `coalesce(json_agg(json_build_object(
  'id', id, 'date', date, 'targetMin', target_min, 'activeSeconds', active_seconds) ORDER BY date), '[]')`;

export const readSessionsBetween = (
  db: Db,
  childId: string,
  first: Day,
  last: Day,
) =>
  rows<SessionTime>(
    db,
    `SELECT id, date, target_min AS "targetMin", active_seconds AS "activeSeconds"
     FROM sessions WHERE child_id = $1 AND date BETWEEN $2 AND $3`,
    childId,
    first,
    last,
  );

export const readPlanInPlay = (db: Db, childId: string, today: Day) =>
  firstRow<{ plan: PlannedSkill[] }>(
    db,
    `SELECT plan FROM sessions WHERE child_id = $1 AND date = $2 AND plan <> '[]'
     ORDER BY grew_at DESC LIMIT 1`,
    childId,
    today,
  );

export async function readCompletedDays(db: Db, childId: string) {
  const days = await rows<{ date: Day }>(
    db,
    'SELECT date FROM completed_days WHERE child_id = $1',
    childId,
  );
  return days.map(({ date }) => date);
}

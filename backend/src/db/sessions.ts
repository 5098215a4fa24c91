import type {
  Day,
  PlannedSkill,
  SessionRecord,
  SessionTime,
  Streak,
} from '@unaga/core';
import { firstRow, rows, type Db } from './pool';

export const SESSION_TIMES = `coalesce(json_agg(json_build_object(
  'id', id, 'date', date, 'targetMin', target_min, 'activeSeconds', active_seconds) ORDER BY date), '[]')`;

/** Every session on these dates, or on the date of one of these sessions. */
export async function readSessionsAround(
  db: Db,
  childId: string,
  dates: Day[],
  sessionIds: string[],
) {
  const [{ sessions }] = await rows<{ sessions: SessionTime[] }>(
    db,
    `SELECT ${SESSION_TIMES} AS sessions FROM sessions
     WHERE child_id = $1
       AND date = ANY ($2::date[] || ARRAY(SELECT date FROM sessions WHERE child_id = $1 AND id = ANY ($3)))`,
    childId,
    dates,
    sessionIds,
  );
  return sessions;
}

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

/** A session only grows, and one that has ended stays so. */
export const saveSessions = (
  db: Db,
  childId: string,
  sessions: SessionRecord[],
) =>
  rows(
    db,
    `INSERT INTO sessions AS kept (child_id, id, date, state, target_min, active_seconds, plan)
     SELECT $1, * FROM json_to_recordset($2)
       AS sent (id uuid, date date, state text, "targetMin" int, "activeSeconds" int, plan jsonb)
     ON CONFLICT (child_id, id) DO UPDATE SET
       active_seconds = excluded.active_seconds,
       plan = excluded.plan,
       grew_at = CASE WHEN excluded.active_seconds > kept.active_seconds THEN excluded.grew_at ELSE kept.grew_at END,
       state = CASE WHEN kept.state IN ('completed', 'expired') THEN kept.state ELSE excluded.state END
     WHERE excluded.active_seconds >= kept.active_seconds`,
    childId,
    JSON.stringify(sessions),
  );

export async function readCompletedDays(db: Db, childId: string) {
  const days = await rows<{ date: Day }>(
    db,
    'SELECT date FROM completed_days WHERE child_id = $1',
    childId,
  );
  return days.map(({ date }) => date);
}

export const saveCompletedDays = (
  db: Db,
  childId: string,
  days: Day[],
  streak: Streak,
) =>
  rows(
    db,
    `WITH added AS (INSERT INTO completed_days SELECT $1, unnest($2::date[]))
     UPDATE children SET streak_last_day = $3, streak_length = $4, completed_days = $5 WHERE id = $1`,
    childId,
    days,
    streak.lastDay,
    streak.length,
    streak.completedDays,
  );

import { mondayOf, type Day, type WeeklyReport } from '@unaga/core';
import { IN_ORDER, LAST_STEP } from './levelSteps';
import { rows, type Db } from './pool';

const OF_WEEK =
  'child_id = week.child_id AND date BETWEEN week.start AND week.start + 6';
const LEVELS =
  'SELECT level FROM level_steps WHERE child_id = week.child_id AND skill_key = skill.skill_key';

/** Works out the report of each (child, Monday) that `weeks` selects. $1 is the time. */
const writeReports = (weeks: string) => `
  INSERT INTO weekly_reports (child_id, week_start, created_at, minutes, sessions, level_deltas)
  SELECT week.child_id, week.start, $1,
    (SELECT coalesce(sum(active_seconds), 0) / 60 FROM sessions WHERE ${OF_WEEK}),
    (SELECT count(*) FROM completed_days WHERE ${OF_WEEK}),
    (SELECT coalesce(jsonb_strip_nulls(jsonb_object_agg(skill_key, nullif(
       (${LEVELS} AND played_on < week.start + 7 ${LAST_STEP})
       - coalesce((${LEVELS} AND played_on < week.start ${LAST_STEP}), (${LEVELS} ${IN_ORDER} LIMIT 1)), 0))), '{}')
     FROM skill_levels skill WHERE child_id = week.child_id)
  FROM (${weeks}) AS week (child_id, start)
  ON CONFLICT (child_id, week_start) DO UPDATE SET
    (minutes, sessions, level_deltas) = (excluded.minutes, excluded.sessions, excluded.level_deltas)`;

interface DueWeeks {
  childId: string;
  familyId: string;
  since: Day;
  until: Day;
}

/** Takes children whose week has ended. Their rows stay locked, against uploads and other servers, until the transaction ends. */
export const claimDueWeeks = (db: Db, now: Date, mostChildren: number) =>
  rows<DueWeeks>(
    db,
    `WITH due AS (
       SELECT id, report_due_at, make_interval(mins => utc_offset_min) AS zone FROM children
       WHERE report_due_at <= $1 ORDER BY report_due_at LIMIT $2
       FOR NO KEY UPDATE SKIP LOCKED
     )
     UPDATE children SET reported_until = date_trunc('week', $1 AT TIME ZONE due.zone)
     FROM due WHERE children.id = due.id
     RETURNING children.id AS "childId", family_id AS "familyId",
               (due.report_due_at AT TIME ZONE due.zone)::date - 7 AS since, reported_until AS until`,
    now,
    mostChildren,
  );

export const insertReports = (db: Db, due: DueWeeks[], now: Date) =>
  rows(
    db,
    writeReports(
      `SELECT "childId", since + generate_series(0, until - since - 7, 7)
       FROM json_to_recordset($2) AS due ("childId" uuid, since date, until date)`,
    ),
    now,
    JSON.stringify(due),
  );

/** Later weeks too, since a week's level changes count from where the week before ended. */
export const correctReports = (
  db: Db,
  childId: string,
  since: Day,
  now: Date,
) =>
  rows(
    db,
    writeReports(
      'SELECT child_id, week_start FROM weekly_reports WHERE child_id = $2 AND week_start >= $3',
    ),
    now,
    childId,
    mondayOf(since),
  );

export const readReports = (
  db: Db,
  childId: string,
  most: number,
  before: Day = 'infinity',
) =>
  rows<Omit<WeeklyReport, 'days'>>(
    db,
    `SELECT id, child_id AS "childId", week_start AS "weekStart", minutes, sessions,
            level_deltas AS "levelDeltas", created_at AS "createdAt"
     FROM weekly_reports WHERE child_id = $1 AND week_start < $3
     ORDER BY week_start DESC LIMIT $2`,
    childId,
    most,
    before,
  );

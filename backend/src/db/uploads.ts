// An upload reads with one statement and writes with one, because round trips dominate its cost.
import {
  placementResults,
  type DatedSkillLevel,
  type Day,
  type LevelStep,
  type MergedAttempt,
  type SessionRecord,
  type SessionTime,
  type Streak,
  type TestRecord,
  type Upload,
} from '@unaga/core';
import { CHILD, type ChildRow } from './children';
import { firstRow, rows, type Db } from './pool';
import { SESSION_TIMES } from './sessions';
import { SKILLS, type StoredSkills } from './skillLevels';

/** Serializes the uploads of a child's devices. Only a later statement sees what the previous holder wrote. */
export const lockChildForUpload = (db: Db, id: string) =>
  firstRow<ChildRow & { reportedUntil: Day | null; devicePinHash: string }>(
    db,
    `SELECT ${CHILD}, reported_until AS "reportedUntil", device_pin_hash AS "devicePinHash"
     FROM children WHERE id = $1 FOR NO KEY UPDATE`,
    id,
  );

export interface StoredPractice {
  skills: StoredSkills;
  lastPlayedMs: number;
  /** Those of `recordIds` that name a stored attempt or a completed test. */
  finalIds: string[];
  /** Every session on one of `dates`, or on the date of a session in `recordIds`. */
  sessions: SessionTime[];
}

/**
 * The lists go as JSON, since PostgreSQL would plan again for the length of each array.
 * OFFSET 0 keeps each lookup an index probe. A join would be planned for the average child, and scan a long history.
 */
export async function readStoredPractice(
  db: Db,
  childId: string,
  deviceId: string,
  recordIds: string[],
  dates: Day[],
) {
  const [stored] = await rows<StoredPractice>(
    db,
    `WITH sent AS (SELECT value::uuid AS id FROM json_array_elements_text($3)),
     days AS (
       SELECT value::date AS day FROM json_array_elements_text($4)
       UNION
       SELECT date FROM sent, LATERAL (SELECT date FROM sessions WHERE child_id = $1 AND id = sent.id OFFSET 0) session
     )
     SELECT
       ${SKILLS} AS skills,
       coalesce((SELECT (extract(epoch FROM last_played_at) * 1000)::bigint
                 FROM practice_devices WHERE child_id = $1 AND id = $2), 0) AS "lastPlayedMs",
       ARRAY(SELECT id FROM sent, LATERAL (SELECT FROM attempts WHERE child_id = $1 AND id = sent.id OFFSET 0) attempt
             UNION ALL
             SELECT id FROM placement_tests JOIN sent USING (id) WHERE child_id = $1 AND state = 'completed') AS "finalIds",
       (SELECT ${SESSION_TIMES}
        FROM days, LATERAL (SELECT * FROM sessions WHERE child_id = $1 AND date = day OFFSET 0) session) AS sessions`,
    childId,
    deviceId,
    JSON.stringify(recordIds),
    JSON.stringify(dates),
  );
  return stored;
}

interface UploadChanges {
  attempts: MergedAttempt[];
  tests: TestRecord[];
  steps: LevelStep[];
  changedSkills: (DatedSkillLevel & { skillKey: string })[];
  lastPlayedMs: number;
  sessions: SessionRecord[];
  completedDays: Day[];
  streak: Streak;
}

/** A test and a session only grow, and a session that has ended keeps its state. */
export const saveUpload = (
  db: Db,
  childId: string,
  { deviceId, utcOffsetMin }: Upload,
  changes: UploadChanges,
  now: Date,
) =>
  rows(
    db,
    `WITH new_attempts AS (
       INSERT INTO attempts (child_id, id, session_id, test_id, exercise_id, skill_key, level,
                             correct, total, reaction_ms_avg, played_on, created_at)
       SELECT $1, * FROM json_to_recordset($2)
         AS sent (id uuid, "sessionId" uuid, "testId" uuid, "exerciseId" text, "skillKey" text, level int,
                  correct int, total int, "reactionMsAvg" int, "playedOn" date, "createdAt" timestamptz)
     ), new_tests AS (
       INSERT INTO placement_tests AS stored (child_id, id, state, age, answers, results, started_at, completed_at)
       SELECT $1, * FROM json_to_recordset($3)
         AS sent (id uuid, state text, age int, answers boolean[], results jsonb, "startedAt" timestamptz, "completedAt" timestamptz)
       ON CONFLICT (child_id, id) DO UPDATE SET
         (state, answers, results, completed_at) = (excluded.state, excluded.answers, excluded.results, excluded.completed_at)
       WHERE cardinality(excluded.answers) >= cardinality(stored.answers)
     ), new_steps AS (
       INSERT INTO level_steps (child_id, skill_key, played_on, played_at, level, rolling_accuracy)
       SELECT $1, "skillKey", "playedOn", to_timestamp("playedAtMs" / 1000.0), level, "rollingAccuracy"
       FROM json_to_recordset($4)
         AS sent ("skillKey" text, "playedOn" date, "playedAtMs" bigint, level int, "rollingAccuracy" float8)
     ), new_levels AS (
       INSERT INTO skill_levels (child_id, skill_key, level, rolling_accuracy, start_level, best_level,
                                 practised_on, recent_exercises, updated_at)
       SELECT $1, "skillKey", level, "rollingAccuracy", "startLevel", "bestLevel",
              "practisedOn", "recentExercises", to_timestamp("updatedAtMs" / 1000.0)
       FROM json_to_recordset($5)
         AS sent ("skillKey" text, level int, "rollingAccuracy" float8, "startLevel" int, "bestLevel" int,
                  "practisedOn" date, "recentExercises" text[], "updatedAtMs" bigint)
       ON CONFLICT (child_id, skill_key) DO UPDATE SET
         (level, rolling_accuracy, best_level, practised_on, recent_exercises, updated_at) =
         (excluded.level, excluded.rolling_accuracy, excluded.best_level,
          excluded.practised_on, excluded.recent_exercises, excluded.updated_at)
     ), new_sessions AS (
       INSERT INTO sessions AS stored (child_id, id, date, state, target_min, active_seconds, plan)
       SELECT $1, * FROM json_to_recordset($6)
         AS sent (id uuid, date date, state text, "targetMin" int, "activeSeconds" int, plan jsonb)
       ON CONFLICT (child_id, id) DO UPDATE SET
         active_seconds = excluded.active_seconds,
         plan = excluded.plan,
         grew_at = CASE WHEN excluded.active_seconds > stored.active_seconds THEN excluded.grew_at ELSE stored.grew_at END,
         state = CASE WHEN stored.state IN ('completed', 'expired') THEN stored.state ELSE excluded.state END
       WHERE excluded.active_seconds >= stored.active_seconds
     ), new_days AS (
       INSERT INTO completed_days (child_id, date) SELECT $1, unnest($7::date[])
     ), device AS (
       INSERT INTO practice_devices (child_id, id, last_played_at)
       SELECT $1, $8, $9 WHERE $9::timestamptz > 'epoch'
       ON CONFLICT (child_id, id) DO UPDATE SET last_played_at = excluded.last_played_at
     )
     UPDATE children
     SET streak_last_day = $10, streak_length = $11, completed_days = $12, utc_offset_min = $13, synced_at = $14
     WHERE id = $1`,
    childId,
    JSON.stringify(changes.attempts),
    JSON.stringify(
      changes.tests.map(test => ({
        ...test,
        results: test.completedAt && placementResults(test),
      })),
    ),
    JSON.stringify(changes.steps),
    JSON.stringify(changes.changedSkills),
    JSON.stringify(changes.sessions),
    changes.completedDays,
    deviceId,
    new Date(changes.lastPlayedMs),
    changes.streak.lastDay,
    changes.streak.length,
    changes.streak.completedDays,
    utcOffsetMin,
    now,
  );

import {
  placementResults,
  type BySkill,
  type DatedSkillLevel,
  type LevelStep,
  type MergedAttempt,
  type TestRecord,
} from '@unaga/core';
import { rows, type Db } from './pool';

interface Known {
  skills: BySkill<DatedSkillLevel> | null;
  lastPlayedMs: number;
  /** Those of the given ids that are stored and final. */
  finalIds: string[];
}

const SKILLS = `(SELECT json_object_agg(skill_key, json_build_object(
    'level', level, 'rollingAccuracy', rolling_accuracy, 'startLevel', start_level, 'bestLevel', best_level,
    'practisedOn', practised_on, 'recentExercises', recent_exercises,
    'updatedAtMs', (extract(epoch FROM updated_at) * 1000)::bigint))
  FROM skill_levels WHERE child_id = $1)`;

export async function readSkills(db: Db, childId: string) {
  const [{ skills }] = await rows<Pick<Known, 'skills'>>(
    db,
    `SELECT ${SKILLS} AS skills`,
    childId,
  );
  return skills;
}

export async function readKnown(
  db: Db,
  childId: string,
  deviceId: string,
  recordIds: string[],
) {
  const [known] = await rows<Known>(
    db,
    `SELECT
       ${SKILLS} AS skills,
       coalesce((SELECT (extract(epoch FROM last_played_at) * 1000)::bigint
                 FROM practice_devices WHERE child_id = $1 AND id = $2), 0) AS "lastPlayedMs",
       ARRAY(SELECT id FROM attempts WHERE child_id = $1 AND id = ANY ($3)
             UNION ALL
             SELECT id FROM placement_tests WHERE child_id = $1 AND id = ANY ($3) AND state = 'completed') AS "finalIds"`,
    childId,
    deviceId,
    recordIds,
  );
  return known;
}

interface Merged {
  attempts: MergedAttempt[];
  tests: TestRecord[];
  steps: LevelStep[];
  changedSkills: (DatedSkillLevel & { skillKey: string })[];
  lastPlayedMs: number;
}

/** One statement, so that a week's queue costs one round trip. */
export const saveMerged = (
  db: Db,
  childId: string,
  deviceId: string,
  { attempts, tests, steps, changedSkills, lastPlayedMs }: Merged,
) =>
  rows(
    db,
    `WITH new_attempts AS (
       INSERT INTO attempts (child_id, id, session_id, test_id, exercise_id, skill_key, level,
                             correct, total, reaction_ms_avg, played_on, created_at)
       SELECT $1, * FROM json_to_recordset($4)
         AS sent (id uuid, "sessionId" uuid, "testId" uuid, "exerciseId" text, "skillKey" text, level int,
                  correct int, total int, "reactionMsAvg" int, "playedOn" date, "createdAt" timestamptz)
     ), new_tests AS (
       INSERT INTO placement_tests AS kept (child_id, id, state, age, answers, results, started_at, completed_at)
       SELECT $1, * FROM json_to_recordset($5)
         AS sent (id uuid, state text, age int, answers boolean[], results jsonb, "startedAt" timestamptz, "completedAt" timestamptz)
       ON CONFLICT (child_id, id) DO UPDATE SET
         (state, answers, results, completed_at) = (excluded.state, excluded.answers, excluded.results, excluded.completed_at)
       WHERE cardinality(excluded.answers) >= cardinality(kept.answers)
     ), new_steps AS (
       INSERT INTO level_steps (child_id, skill_key, played_on, played_at, level, rolling_accuracy)
       SELECT $1, "skillKey", "playedOn", to_timestamp("playedAtMs" / 1000.0), level, "rollingAccuracy"
       FROM json_to_recordset($7)
         AS sent ("skillKey" text, "playedOn" date, "playedAtMs" bigint, level int, "rollingAccuracy" float8)
     ), new_levels AS (
       INSERT INTO skill_levels (child_id, skill_key, level, rolling_accuracy, start_level, best_level,
                                 practised_on, recent_exercises, updated_at)
       SELECT $1, "skillKey", level, "rollingAccuracy", "startLevel", "bestLevel",
              "practisedOn", "recentExercises", to_timestamp("updatedAtMs" / 1000.0)
       FROM json_to_recordset($6)
         AS sent ("skillKey" text, level int, "rollingAccuracy" float8, "startLevel" int, "bestLevel" int,
                  "practisedOn" date, "recentExercises" text[], "updatedAtMs" bigint)
       ON CONFLICT (child_id, skill_key) DO UPDATE SET
         (level, rolling_accuracy, best_level, practised_on, recent_exercises, updated_at) =
         (excluded.level, excluded.rolling_accuracy, excluded.best_level,
          excluded.practised_on, excluded.recent_exercises, excluded.updated_at)
     )
     INSERT INTO practice_devices (child_id, id, last_played_at) VALUES ($1, $2, $3)
     ON CONFLICT (child_id, id) DO UPDATE SET last_played_at = excluded.last_played_at`,
    childId,
    deviceId,
    new Date(lastPlayedMs),
    JSON.stringify(attempts),
    JSON.stringify(
      tests.map(test => ({
        ...test,
        results: test.completedAt && placementResults(test),
      })),
    ),
    JSON.stringify(changedSkills),
    JSON.stringify(steps),
  );

import {
  skillKeys,
  type Day,
  type LatePlay,
  type LevelStep,
} from '@unaga/core';
import { rows, type Db } from './pool';

export const IN_ORDER = 'ORDER BY played_on, played_at, position';
export const LAST_STEP =
  'ORDER BY played_on DESC, played_at DESC, position DESC LIMIT 1';

/** The step that came just before each of these plays. */
export const readStepsBefore = (db: Db, childId: string, plays: LatePlay[]) =>
  rows<LevelStep>(
    db,
    `SELECT skill_key AS "skillKey", played_on AS "playedOn", level, rolling_accuracy AS "rollingAccuracy",
            (extract(epoch FROM played_at) * 1000)::bigint AS "playedAtMs"
     FROM json_to_recordset($2) AS late ("skillKey" text, "playedOn" date, "playedAtMs" bigint),
          LATERAL (SELECT * FROM level_steps
                   WHERE child_id = $1 AND skill_key = late."skillKey" AND played_on <= late."playedOn"
                     AND played_at <= to_timestamp(late."playedAtMs" / 1000.0)
                   ${LAST_STEP}) step
     ${IN_ORDER}`,
    childId,
    JSON.stringify(plays),
  );

/** Every step from this date on, and each skill's last one before it. None until the child is placed. */
export const readStepsSince = (db: Db, childId: string, start: Day) =>
  rows<Pick<LevelStep, 'skillKey' | 'playedOn' | 'level'>>(
    db,
    `SELECT skill_key AS "skillKey", played_on AS "playedOn", level
     FROM unnest($3::text[]) AS skill,
          LATERAL ((SELECT * FROM level_steps WHERE child_id = $1 AND skill_key = skill AND played_on < $2 ${LAST_STEP})
                   UNION ALL
                   SELECT * FROM level_steps WHERE child_id = $1 AND skill_key = skill AND played_on >= $2) step
     WHERE EXISTS (SELECT FROM skill_levels WHERE child_id = $1)
     ${IN_ORDER}`,
    childId,
    start,
    skillKeys,
  );

import type { ChildCard, SessionTime } from '@unaga/core';
import { CHILD, type ChildRow } from './children';
import { rows, type Db } from './pool';
import { SESSION_TIMES } from './sessions';

interface DashboardRow
  extends ChildRow, Pick<ChildCard, 'skills' | 'syncedAt'> {
  sessions: SessionTime[];
}

export const readDashboard = (db: Db, familyId: string, now: Date) =>
  rows<DashboardRow>(
    db,
    `SELECT ${CHILD}, synced_at AS "syncedAt",
       (SELECT json_object_agg(skill_key, json_build_object('level', level, 'startLevel', start_level))
        FROM skill_levels WHERE child_id = c.id) AS skills,
       (SELECT ${SESSION_TIMES} FROM sessions
        WHERE child_id = c.id
          AND date = ($2::timestamptz AT TIME ZONE make_interval(mins => c.utc_offset_min))::date) AS sessions
     FROM children c
     WHERE family_id = $1
     ORDER BY position`,
    familyId,
    now,
  );

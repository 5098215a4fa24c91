import type { BySkill, DatedSkillLevel } from '@unaga/core';
import { rows, type Db } from './pool';

/** Null until the child is placed. */
export type StoredSkills = BySkill<DatedSkillLevel> | null;

/** A subquery for the child whose id is $1. */
export const SKILLS = `(SELECT json_object_agg(skill_key, json_build_object(
    'level', level, 'rollingAccuracy', rolling_accuracy, 'startLevel', start_level, 'bestLevel', best_level,
    'practisedOn', practised_on, 'recentExercises', recent_exercises,
    'updatedAtMs', (extract(epoch FROM updated_at) * 1000)::bigint))
  FROM skill_levels WHERE child_id = $1)`;

export async function readSkills(db: Db, childId: string) {
  const [{ skills }] = await rows<{ skills: StoredSkills }>(
    db,
    `SELECT ${SKILLS} AS skills`,
    childId,
  );
  return skills;
}

import type { Attempt, SkillLevel } from '../api/practice';
import type { Day } from '../days';
import { adaptLevel, STARTING_ACCURACY } from './adaptation';

const REMEMBERED_EXERCISES = 12;

export const placedAt = (level: number): SkillLevel => ({
  level,
  rollingAccuracy: STARTING_ACCURACY,
  startLevel: level,
  bestLevel: level,
  practisedOn: null,
  recentExercises: [],
});

/** The step starts from the level that was played, so two offline devices do not add their gains together. */
export function afterAttempt(
  skill: SkillLevel,
  attempt: Pick<Attempt, 'exerciseId' | 'level' | 'correct' | 'total'>,
  day: Day,
): SkillLevel {
  const { level, rollingAccuracy } = adaptLevel(
    { level: attempt.level, rollingAccuracy: skill.rollingAccuracy },
    attempt,
  );
  return {
    level,
    rollingAccuracy,
    startLevel: skill.startLevel,
    bestLevel: Math.max(skill.bestLevel, level),
    practisedOn: day,
    recentExercises: [
      ...skill.recentExercises.filter(id => id !== attempt.exerciseId),
      attempt.exerciseId,
    ].slice(-REMEMBERED_EXERCISES),
  };
}

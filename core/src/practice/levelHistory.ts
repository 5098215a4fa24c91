import { sortBy } from 'es-toolkit';
import type { LevelHistory } from '../api/progress';
import { addDays, daysFrom, type Day } from '../days';
import { bySkill, type SkillKey } from '../skills';
import {
  adaptLevel,
  STARTING_ACCURACY,
  type Score,
  type Standing,
} from './adaptation';

interface Played {
  skillKey: SkillKey;
  playedOn: Day;
  playedAtMs: number;
}

/** Where a placement or an exercise left a skill. */
export interface LevelStep extends Played, Standing {}

/** Play that reached the server after newer play of its skill. A placement has no score. */
export interface LatePlay extends Played {
  level: number;
  score: Score | null;
}

/** Late play steps from the accuracy that its skill had at the time, as if it had been sent at once. */
export function lateSteps(
  plays: readonly LatePlay[],
  earlier: readonly LevelStep[],
) {
  const steps: LevelStep[] = [];
  for (const { level, score, ...played } of plays) {
    const before = sortBy(
      [...earlier, ...steps].filter(
        ({ skillKey, playedAtMs }) =>
          skillKey === played.skillKey && playedAtMs <= played.playedAtMs,
      ),
      ['playedAtMs'],
    ).at(-1);
    const standing = {
      level,
      rollingAccuracy: before?.rollingAccuracy ?? STARTING_ACCURACY,
    };
    if (score) {
      steps.push({ ...played, ...adaptLevel(standing, score) });
    } else if (!before) {
      // A second placement can only be where the history opens.
      steps.push({ ...played, ...standing });
    }
  }
  return steps;
}

export const chartPeriods = ['month', 'quarter', 'year', 'all'] as const;
export type ChartPeriod = (typeof chartPeriods)[number];

const PERIOD_DAYS = { month: 30, quarter: 91, year: 365 };

export const periodStart = (period: ChartPeriod, birthDate: Day, today: Day) =>
  period === 'all' ? birthDate : addDays(today, 1 - PERIOD_DAYS[period]);

/**
 * Each skill's level on every day from `start`, or from the first step if that is later.
 * `steps` are in the order of play, and include each skill's last one before `start`.
 */
export function levelHistory(
  steps: readonly Pick<LevelStep, 'skillKey' | 'playedOn' | 'level'>[],
  start: Day,
  today: Day,
): LevelHistory {
  const [, from] = [start, steps[0].playedOn, today].sort();
  const days = daysFrom(from, today);

  return {
    from,
    skills: bySkill(skill => {
      const own = steps.filter(({ skillKey }) => skillKey === skill);
      // A child who flew west may have played on a date that has not come yet.
      const closing = new Map(
        own.map(({ playedOn, level }) => [
          playedOn < today ? playedOn : today,
          level,
        ]),
      );
      let { level } = own[0];
      return { daily: days.map(day => (level = closing.get(day) ?? level)) };
    }),
  };
}

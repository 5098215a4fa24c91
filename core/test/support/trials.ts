import { LEVEL_MAX, LEVEL_MIN, type Exercise, type Purpose } from '@unaga/core';
import { range } from 'es-toolkit';

export const levels = range(LEVEL_MIN, LEVEL_MAX + 1);

export function trialsAt<Question, Settings>(
  exercise: Exercise<Question, Settings>,
  level: number,
  count: number,
  purpose: Purpose = 'practice',
) {
  return range(count).map(seed =>
    exercise.generate(level, level * 100_000 + seed, purpose),
  );
}

/** Trials of every level, each with its level's settings. */
export function everyTrial<Question, Settings>(
  exercise: Exercise<Question, Settings>,
  purpose: Purpose = 'practice',
  perLevel = 60,
) {
  return levels.flatMap(level =>
    trialsAt(exercise, level, perLevel, purpose).map(trial => ({
      ...trial,
      settings: exercise.settingsAt(level),
    })),
  );
}

export function everyQuestion<Question, Settings>(
  exercise: Exercise<Question, Settings>,
  perLevel = 60,
) {
  return everyTrial(exercise, 'practice', perLevel).flatMap(
    ({ questions, level, settings }) =>
      questions.map(question => ({ question, level, settings })),
  );
}

/**
 * Each level must raise a demand, and may ease one only while raising a weightier one.
 * `demandsOf` lists them weightiest first, larger being harder.
 */
export function expectRisingDemand<Question, Settings>(
  exercise: Exercise<Question, Settings>,
  demandsOf: (settings: Settings) => number[],
) {
  const notHarder = levels.slice(1).filter(level => {
    const before = demandsOf(exercise.settingsAt(level - 1));
    const now = demandsOf(exercise.settingsAt(level));
    const changed = now.findIndex((demand, place) => demand !== before[place]);
    return changed < 0 || now[changed] < before[changed];
  });
  expect(notHarder).toEqual([]);
}

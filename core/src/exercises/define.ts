import { clamp, range } from 'es-toolkit';
import { z } from 'zod';
import { createRandom, type Random } from '../random';
import { LEVEL_MAX, LEVEL_MIN } from '../skills';
import type { Dealer, Exercise, ExerciseFacts, Play, Purpose } from './types';

/** How often blind tapping may pass a scored item. */
export const guessLimits = { practice: 1 / 3, placement: 1 / 16 };
const LONGEST_RUN = 4;

interface Definition<Question, Settings> extends ExerciseFacts, Play<Question> {
  /** Only for an exercise from age 6 that shows letters or digits. */
  pictureOnly?: false;
  feedbackMs?: number;
  moveMs?: number;
  settings: z.ZodType<Settings>;
  /** Levels 1 to 20. */
  levels: NoInfer<Settings>[];
}

interface StreamDefinition<Question, Settings> extends Definition<
  Question,
  Settings
> {
  deal: Dealer<Question, Settings>;
}

interface SingleDefinition<Question, Settings> extends Definition<
  Question,
  Settings
> {
  /** `seed` is the trial's. It increases by 1 from each trial of an exercise run to the next. */
  ask(
    settings: Settings,
    random: Random,
    purpose: Purpose,
    seed: number,
  ): Question;
  /** An upper bound on how often blind tapping gets one question right. */
  guessChance(settings: Settings): number;
  /** A slow puzzle that cannot be guessed is a placement item alone. */
  slow?: boolean;
}

/** For questions that depend on one another, so that the exercise deals and groups them itself. */
export function defineStream<Question, Settings>({
  settings,
  levels,
  deal,
  ...rest
}: StreamDefinition<Question, Settings>): Exercise<Question, Settings> {
  function settingsAt(level: number) {
    if (!Number.isInteger(level) || level < LEVEL_MIN || level > LEVEL_MAX) {
      throw new RangeError(
        `A level is a whole number from ${LEVEL_MIN} to ${LEVEL_MAX}, not ${level}`,
      );
    }
    return levels[level - 1];
  }

  return {
    pictureOnly: true,
    continuous: true,
    feedbackMs: 350,
    ...rest,
    levelMin: LEVEL_MIN,
    levelMax: LEVEL_MAX,
    get paramsSchema() {
      return z.toJSONSchema(settings);
    },
    settingsAt,
    generate: (level, seed, purpose = 'practice') => ({
      exerciseId: rest.id,
      level,
      seed,
      purpose,
      ...deal(settingsAt(level), createRandom(seed), purpose, seed),
    }),
  };
}

/** For independent questions. An item is as many of them as it takes to make guessing useless. */
export function defineExercise<Question, Settings>({
  ask,
  guessChance,
  slow = false,
  ...rest
}: SingleDefinition<Question, Settings>): Exercise<Question, Settings> {
  function runLength(settings: Settings, purpose: Purpose) {
    if (purpose === 'lesson') {
      return 1;
    }
    const needed =
      Math.log(guessLimits[purpose]) / Math.log(guessChance(settings));
    const shortest = purpose === 'placement' && !slow ? 2 : 1;
    return clamp(Math.ceil(needed - 1e-9), shortest, LONGEST_RUN);
  }

  const stream = defineStream<Question, Settings>({
    feedbackMs: 900,
    ...rest,
    deal(settings, random, purpose, seed) {
      const run = range(runLength(settings, purpose));
      return {
        questions: run.map(() => ask(settings, random, purpose, seed)),
        items: [run],
      };
    },
  });
  return { ...stream, continuous: false };
}

import { z } from 'zod';
import type { PictureName } from '../../pictures';
import { answerPhase, pickOne } from '../answers';
import { defineExercise } from '../define';
import { levelTable } from '../levelTable';

const oppositePairs = [
  ['sun', 'crescent-moon'],
  ['fire', 'snowflake'],
  ['snail', 'rocket'],
  ['elephant', 'lady-beetle'],
] as const satisfies PictureName[][];

type Opposite = (typeof oppositePairs)[number][number];

export interface Opposites {
  pairs: (readonly [Opposite, Opposite])[];
  shown: Opposite;
  answer: Opposite;
  options: Opposite[];
  /** A forced wait gives the youngest time to get past their first impulse. */
  holdMs: number;
  windowMs: number | null;
}

const settings = z.object({
  pairs: z.int(),
  holdMs: z.int(),
  windowMs: z.int().nullable(),
});

export const opposites = defineExercise<Opposites, z.infer<typeof settings>>({
  id: 'opposites',
  skillKey: 'inhibition',
  minAge: 3,
  view: 'pick',
  feedbackMs: 650,
  settings,
  levels: levelTable(
    ['pairs', 'holdMs', 'windowMs'],
    [
      [1, 2500, null],
      [1, 2000, null],
      [1, 1000, null],
      [1, 0, 5000],
      [1, 0, 3000],
      [1, 0, 2200],
      [2, 0, 2800],
      [2, 0, 2000],
      [2, 0, 1800],
      [2, 0, 1600],
      [3, 0, 1900],
      [3, 0, 1700],
      [3, 0, 1550],
      [3, 0, 1400],
      [4, 0, 1600],
      [4, 0, 1450],
      [4, 0, 1300],
      [4, 0, 1200],
      [4, 0, 1100],
      [4, 0, 1000],
    ],
  ),
  guessChance: ({ pairs }) => 1 / (2 * pairs),
  ask({ pairs: count, holdMs, windowMs }, random) {
    const pairs = oppositePairs.slice(0, count);
    const [shown, answer] = random.shuffle<Opposite>(random.pick(pairs));
    return {
      pairs,
      shown,
      answer,
      options: random.shuffle(pairs.flat()),
      holdMs,
      windowMs,
    };
  },
  phases: ({ holdMs, windowMs }) => [
    { name: 'ready', ms: 700 },
    ...(holdMs > 0 ? [{ name: 'hold', ms: holdMs }] : []),
    answerPhase(windowMs),
  ],
  ...pickOne(
    ({ options }) => options,
    ({ answer }) => answer,
  ),
});

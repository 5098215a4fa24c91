import { range } from 'es-toolkit';
import { z } from 'zod';
import type { PictureName } from '../../pictures';
import type { Random } from '../../random';
import { answerPhase, pickOne } from '../answers';
import { defineStream } from '../define';
import { levelTable } from '../levelTable';
import { itemsInRuns, windowFor } from '../streams';

const oppositePairs = [
  ['sun', 'crescent-moon'],
  ['fire', 'snowflake'],
  ['snail', 'rocket'],
  ['elephant', 'lady-beetle'],
] as const satisfies PictureName[][];

type Opposite = (typeof oppositePairs)[number][number];
type Pair = readonly Opposite[];

export interface Opposites {
  pairs: Pair[];
  shown: Opposite;
  answer: Opposite;
  /** They keep their places through a stream, so that no time goes on searching. */
  options: Opposite[];
  readyMs: number;
  /** A forced wait gives the youngest time to get past their first impulse. */
  holdMs: number;
  windowMs: number | null;
}

const settings = z.object({
  pairs: z.int(),
  pictures: z.int(),
  holdMs: z.int(),
  windowMs: z.int().nullable(),
});

const READY_MS = 400;
const LOOK_AT_KEY_MS = 250;

/** The newest pair both ways round, then each older pair once. */
function lessonOn(pairs: Pair[], random: Random): Pair[] {
  const [one, other] = pairs[pairs.length - 1];
  return [
    [one, other],
    [other, one],
    ...pairs.slice(0, -1).map(pair => random.shuffle(pair)),
  ];
}

export const opposites = defineStream<Opposites, z.infer<typeof settings>>({
  id: 'opposites',
  skillKey: 'inhibition',
  minAge: 3,
  view: 'stream',
  feedbackMs: 550,
  settings,
  levels: levelTable(
    ['pairs', 'pictures', 'holdMs', 'windowMs'],
    [
      [1, 6, 2500, null],
      [1, 6, 2000, null],
      [1, 6, 1000, null],
      [1, 8, 0, 5000],
      [1, 10, 0, 3000],
      [1, 10, 0, 2200],
      [2, 10, 0, 2800],
      [2, 10, 0, 2000],
      [2, 12, 0, 1750],
      [2, 12, 0, 1550],
      [3, 12, 0, 1700],
      [3, 12, 0, 1550],
      [3, 12, 0, 1400],
      [3, 12, 0, 1300],
      [4, 12, 0, 1450],
      [4, 12, 0, 1350],
      [4, 12, 0, 1250],
      [4, 12, 0, 1150],
      [4, 12, 0, 1075],
      [4, 12, 0, 1000],
    ],
  ),
  deal({ pairs: count, pictures, holdMs, windowMs }, random, purpose) {
    const pairs: Pair[] = oppositePairs.slice(0, count);
    const options = random.shuffle(pairs.flat());
    const turns =
      purpose === 'lesson'
        ? lessonOn(pairs, random)
        : range(pictures).map(() => random.shuffle(random.pick(pairs)));
    return {
      questions: turns.map(([shown, answer], place) => ({
        pairs,
        shown,
        answer,
        options,
        readyMs: READY_MS + (place === 0 ? options.length * LOOK_AT_KEY_MS : 0),
        holdMs,
        windowMs: windowFor(purpose, windowMs),
      })),
      items: itemsInRuns(turns.length, count === 1 ? 2 : 1),
    };
  },
  phases: ({ readyMs, holdMs, windowMs }) => [
    { name: 'ready', ms: readyMs },
    ...(holdMs > 0 ? [{ name: 'hold', ms: holdMs }] : []),
    answerPhase(windowMs),
  ],
  ...pickOne(
    ({ options }) => options,
    ({ answer }) => answer,
  ),
});

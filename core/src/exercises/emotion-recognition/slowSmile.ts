import { z } from 'zod';
import { answerPhase, pickOne } from '../answers';
import { defineStream } from '../define';
import { levelTable } from '../levelTable';
import { itemsInRuns } from '../streams';
import { feelings, people, type Feeling, type Portrait } from './faces';

export interface SlowSmile {
  /** Where the face stops. It always starts calm. */
  portrait: Portrait;
  /** The same, in the same places, all through a stream. */
  options: Feeling[];
  growMs: number;
}

/** How long the grown feeling stays before the chance is gone. */
const HOLD_MS = 1000;
const READY_MS = 700;
const LESSON_FACES = 3;

const settings = z.object({
  options: z.int(),
  /** The strength at which the feeling stops growing. */
  cutOff: z.number(),
  growMs: z.int(),
  faces: z.int(),
});

export const slowSmile = defineStream<SlowSmile, z.infer<typeof settings>>({
  id: 'slow_smile',
  skillKey: 'emotion_recognition',
  minAge: 6,
  pictureOnly: false,
  view: 'stream',
  feedbackMs: 800,
  settings,
  levels: levelTable(
    ['options', 'cutOff', 'growMs', 'faces'],
    [
      [2, 1, 4300, 6],
      [2, 1, 3800, 6],
      [3, 1, 3800, 6],
      [3, 0.9, 3400, 6],
      [3, 0.85, 3000, 6],
      [4, 0.8, 3000, 6],
      [4, 0.7, 2800, 6],
      [5, 0.7, 2800, 6],
      [5, 0.6, 2600, 6],
      [6, 0.65, 2600, 6],
      [6, 0.6, 2400, 7],
      [6, 0.55, 2200, 7],
      [6, 0.5, 2100, 7],
      [6, 0.47, 2000, 7],
      [6, 0.45, 1800, 8],
      [6, 0.43, 1600, 8],
      [6, 0.41, 1450, 8],
      [6, 0.39, 1300, 8],
      [6, 0.37, 1150, 8],
      [6, 0.35, 1000, 8],
    ],
  ),
  deal({ options: count, cutOff, growMs, faces }, random, purpose) {
    const options = feelings.slice(0, count);
    const taught =
      purpose === 'lesson'
        ? random.sample(options, Math.min(count, LESSON_FACES))
        : null;
    const questions = random
      .sample(people, taught?.length ?? faces)
      .map((person, turn) => ({
        portrait: {
          person,
          feeling: taught?.[turn] ?? random.pick(options),
          strength: cutOff,
        },
        options,
        growMs,
      }));
    return {
      questions,
      items: itemsInRuns(questions.length, count === 2 && !taught ? 2 : 1),
    };
  },
  phases: ({ growMs }) => [
    { name: 'ready', ms: READY_MS },
    answerPhase(growMs + HOLD_MS),
  ],
  ...pickOne(
    ({ options }) => options,
    ({ portrait }) => portrait.feeling,
  ),
});

import { z } from 'zod';
import type { PictureName } from '../../pictures';
import { answerPhase, tapInOrder } from '../answers';
import { defineExercise } from '../define';
import { levelTable } from '../levelTable';
import { bestOf } from '../search';
import { digGaps, latinSquare } from './latinSquare';

const plants = [
  'carrot',
  'strawberry',
  'sunflower',
  'grapes',
  'broccoli',
  'tulip',
] as const satisfies PictureName[];

export type Plant = (typeof plants)[number];

export interface OneOfEach {
  options: Plant[];
  /** The finished bed, row by row. */
  bed: Plant[];
  /** The empty plots, in the order they are asked for. */
  gaps: number[];
}

const settings = z.object({
  side: z.int(),
  blanks: z.int(),
  depth: z.int(),
  deepSteps: z.int(),
});

export const oneOfEach = defineExercise<OneOfEach, z.infer<typeof settings>>({
  id: 'one_of_each',
  skillKey: 'logic',
  minAge: 5,
  view: 'board',
  feedbackMs: 1400,
  settings,
  levels: levelTable(
    ['side', 'blanks', 'depth', 'deepSteps'],
    [
      [2, 1, 1, 1],
      [3, 1, 1, 1],
      [3, 2, 1, 2],
      [3, 3, 1, 3],
      [3, 4, 2, 1],
      [4, 4, 2, 1],
      [4, 6, 2, 2],
      [4, 7, 2, 3],
      [5, 8, 2, 4],
      [5, 11, 2, 6],
      [4, 9, 3, 1],
      [5, 11, 3, 1],
      [5, 13, 3, 2],
      [6, 14, 3, 2],
      [6, 17, 3, 4],
      [5, 12, 4, 1],
      [6, 14, 4, 1],
      [6, 16, 4, 2],
      [6, 18, 4, 3],
      [6, 20, 4, 3],
    ],
  ),
  guessChance: ({ side }) => 1 / side,
  ask(level, random) {
    const { side, blanks, depth, deepSteps } = level;
    const options = random.sample(plants, side);
    const square = latinSquare(side, random);
    const steps = bestOf(
      50,
      () => digGaps(square, level, random),
      dug =>
        (blanks - dug.length) * blanks +
        Math.max(
          0,
          deepSteps - dug.filter(step => step.depth === depth).length,
        ),
    );
    return {
      options,
      bed: square.map(value => options[value]),
      gaps: steps.map(step => step.cell),
    };
  },
  phases: () => [answerPhase()],
  ...tapInOrder(
    ({ options }) => options,
    ({ bed, gaps }) => gaps.map(gap => bed[gap]),
    { repeats: true },
  ),
});

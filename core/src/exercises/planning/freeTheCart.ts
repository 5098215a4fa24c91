import { z } from 'zod';
import { defineExercise } from '../define';
import { levelTable } from '../levelTable';
import { playOnBoard } from './board';
import { getSubsetForSeed } from './subsets';
import { isFree, mirrored, pushesIn, yardOf, type Yard } from './yard';
import { yardBank } from './yardBank';

export interface FreeTheCart extends Yard {
  /** How many pushes the child gets. */
  moves: number;
  solution: string[];
}

const settings = z.object({
  /** The fewest pushes that free the cart, its own included. */
  moves: z.int(),
  size: z.int(),
  logs: z.int(),
  spareMoves: z.int(),
});
export type YardSettings = z.infer<typeof settings>;

/** No yard in the bank is solved by random pushes more often than this. */
export const MOST_LUCK = 1 / 5;

export const shelfOf = ({ size, logs, moves }: YardSettings) =>
  `${size}x${size}, ${logs} logs, ${moves} moves`;

export const yardAfter = (start: Yard, taps: readonly string[]) =>
  taps.reduce(
    (yard, tap) =>
      pushesIn(yard).find(({ move }) => move === tap)?.state ?? yard,
    start,
  );

export const freeTheCart = defineExercise<FreeTheCart, YardSettings>({
  id: 'free_the_cart',
  skillKey: 'planning',
  minAge: 4,
  view: 'board',
  feedbackMs: 1500,
  settings,
  // After changing a level, run `npm run yards -- LEVEL`.
  levels: levelTable(
    ['moves', 'size', 'logs', 'spareMoves'],
    [
      [2, 4, 3, 0],
      [2, 4, 4, 0],
      [3, 4, 3, 1],
      [3, 4, 4, 0],
      [4, 4, 4, 1],
      [4, 5, 5, 1],
      [5, 5, 5, 1],
      [6, 5, 6, 1],
      [7, 5, 6, 2],
      [8, 5, 7, 2],
      [8, 6, 9, 2],
      [9, 6, 9, 2],
      [9, 6, 10, 2],
      [10, 6, 10, 2],
      [11, 6, 10, 2],
      [11, 6, 11, 2],
      [12, 6, 11, 2],
      [13, 6, 11, 2],
      [14, 6, 11, 2],
      [15, 6, 11, 2],
    ],
  ),
  guessChance: () => MOST_LUCK,
  ask(level, random, _purpose, seed) {
    const entries = getSubsetForSeed(yardBank[shelfOf(level)], seed);
    const [plan, pushes] = random.pick(entries).split(' ');
    const puzzle = { ...yardOf(plan), solution: [...pushes] };
    return {
      ...(random.chance(0.5) ? mirrored(puzzle) : puzzle),
      moves: level.moves + level.spareMoves,
    };
  },
  ...playOnBoard({
    stateAfter: (question: FreeTheCart, taps) => ({
      yard: yardAfter(question, taps),
      movesLeft: question.moves - taps.length,
    }),
    options: ({ yard }) => pushesIn(yard).map(({ move }) => move),
    verdict({ yard, movesLeft }) {
      if (isFree(yard)) {
        return 'right';
      }
      return movesLeft > 0 ? null : 'wrong';
    },
  }),
});

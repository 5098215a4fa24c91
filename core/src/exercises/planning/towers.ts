import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { defineExercise } from '../define';
import type { Ink } from '../figures';
import { levelTable } from '../levelTable';
import { playOnBoard } from './board';
import { getSubsetForSeed } from './subsets';
import { listTowerPuzzles, luckLimit, pegHeights, PEGS } from './towerPuzzles';

export interface Towers {
  /** How many balls each peg holds. */
  heights: number[];
  /** The balls on each peg, from the bottom up. */
  start: Ink[][];
  goal: Ink[][];
  /** The fewest that reach the goal, and all that the child gets. */
  moves: number;
  /** Two pegs for each move: where the ball is lifted, and where it is dropped. */
  solution: number[];
}

const settings = z.object({
  balls: z.int(),
  moves: z.int(),
  /** Moves that park a ball somewhere it will not stay. */
  detours: z.int(),
});

const ballInks: Ink[] = ['red', 'blue', 'yellow', 'green'];
/** Putting a ball back costs no move, but a child who does it this often is stuck. */
const MOST_PUT_BACKS = 15;

export function towersAfter({ start, moves }: Towers, taps: readonly string[]) {
  const pegs = start.map(balls => [...balls]);
  let liftedFrom: number | null = null;
  let movesLeft = moves;
  let putBacks = 0;

  for (const peg of taps.map(Number)) {
    if (liftedFrom === null) {
      liftedFrom = peg;
      continue;
    }
    if (peg === liftedFrom) {
      putBacks++;
    } else {
      pegs[peg].push(...pegs[liftedFrom].splice(-1));
      movesLeft--;
    }
    liftedFrom = null;
  }
  return { pegs, liftedFrom, movesLeft, putBacks };
}

export const towers = defineExercise<Towers, z.infer<typeof settings>>({
  id: 'towers',
  skillKey: 'planning',
  minAge: 3,
  placementFromAge: 3,
  view: 'board',
  slow: true,
  feedbackMs: 1300,
  settings,
  levels: levelTable(
    ['moves', 'detours', 'balls'],
    [
      [1, 0, 2],
      [2, 0, 2],
      [2, 0, 3],
      [3, 0, 3],
      [3, 1, 3],
      [3, 1, 4],
      [4, 1, 3],
      [4, 1, 4],
      [5, 1, 4],
      [5, 2, 3],
      [5, 2, 4],
      [6, 2, 4],
      [6, 3, 3],
      [6, 3, 4],
      [7, 3, 4],
      [7, 4, 3],
      [7, 4, 4],
      [8, 4, 4],
      [8, 5, 4],
      [9, 5, 4],
    ],
  ),
  guessChance: ({ moves }) => luckLimit(moves),
  ask(level, random, purpose, seed) {
    const puzzles = listTowerPuzzles(level, random);
    // The questions of a placement item share a seed, so a subset would make them repeat.
    const { start, goal, solution } = random.pick(
      purpose === 'placement' ? puzzles : getSubsetForSeed(puzzles, seed),
    );
    const inks = random.sample(ballInks, level.balls);
    const coloured = (stack: string) =>
      [...stack].map(ball => inks[Number(ball)]);
    return {
      heights: pegHeights(level.balls),
      start: start.map(coloured),
      goal: goal.map(coloured),
      moves: level.moves,
      solution,
    };
  },
  ...playOnBoard({
    stateAfter: towersAfter,
    options: ({ pegs, liftedFrom }, { heights }) =>
      PEGS.filter(peg =>
        liftedFrom === null
          ? pegs[peg].length > 0
          : peg === liftedFrom || pegs[peg].length < heights[peg],
      ),
    verdict({ pegs, movesLeft, putBacks }, { goal }) {
      if (movesLeft > 0) {
        return putBacks < MOST_PUT_BACKS ? null : 'wrong';
      }
      return isEqual(pegs, goal) ? 'right' : 'wrong';
    },
  }),
});

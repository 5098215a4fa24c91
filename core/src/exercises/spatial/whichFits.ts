import { z } from 'zod';
import { answerPhase, pickOne, placesOf } from '../answers';
import { defineExercise } from '../define';
import { levelTable } from '../levelTable';
import { mirrored, unlikeShapes, type Polyomino } from './polyominoes';
import { eitherWay } from './turning';

interface Piece {
  cells: Polyomino;
  /** Degrees clockwise. */
  turn: number;
}

export interface WhichFits {
  pieces: Piece[];
  /** The hole is this piece, unturned. */
  answer: number;
}

const settings = z.object({
  cells: z.int(),
  pieces: z.int(),
  /** How many of the pieces are mirror images of another. */
  mirrors: z.int(),
  close: z.boolean(),
  mostTurn: z.int(),
});

export const whichFits = defineExercise<WhichFits, z.infer<typeof settings>>({
  id: 'which_fits',
  skillKey: 'spatial',
  minAge: 3,
  placementFromAge: 3,
  view: 'pick',
  feedbackMs: 1400,
  settings,
  levels: levelTable(
    ['cells', 'pieces', 'mirrors', 'close', 'mostTurn'],
    [
      [4, 3, 0, false, 0],
      [4, 3, 0, false, 30],
      [5, 3, 0, false, 45],
      [5, 3, 1, false, 45],
      [5, 4, 2, false, 75],
      [5, 6, 3, false, 90],
      [5, 6, 3, false, 135],
      [5, 6, 3, false, 180],
      [6, 6, 3, false, 135],
      [6, 6, 3, false, 180],
      [6, 6, 3, true, 180],
      [7, 6, 3, true, 120],
      [7, 6, 3, true, 150],
      [7, 6, 3, true, 180],
      [8, 6, 3, true, 120],
      [8, 6, 3, true, 150],
      [8, 6, 3, true, 180],
      [9, 6, 3, true, 120],
      [9, 6, 3, true, 150],
      [9, 6, 3, true, 180],
    ],
  ),
  guessChance: ({ pieces }) => 1 / pieces,
  ask({ cells: size, pieces: count, mirrors, close, mostTurn }, random) {
    const shapes = unlikeShapes(
      { count: count - mirrors, size, lopsided: mirrors > 0, close },
      random,
    );
    const pieces = random
      .shuffle([...shapes, ...shapes.slice(0, mirrors).map(mirrored)])
      .map(cells => ({
        cells,
        turn: eitherWay(random.int(Math.ceil(mostTurn / 2), mostTurn), random),
      }));
    // The hole is cut last, so the pieces alone cannot tell which one it is.
    return { pieces, answer: random.int(0, count - 1) };
  },
  phases: () => [answerPhase()],
  ...pickOne(
    ({ pieces }) => placesOf(pieces),
    ({ answer }) => answer,
  ),
});

import { range } from 'es-toolkit';
import { z } from 'zod';
import type { Random } from '../../random';
import { answerPhase, chanceOfMarking, markAll } from '../answers';
import { defineExercise } from '../define';
import type { Point } from '../geometry';
import { levelTable } from '../levelTable';
import { bestOf } from '../search';

export interface StarPattern {
  columns: number;
  rows: number;
  /** Cells, counted along the rows. */
  lit: number[];
  lookMs: number;
}

const settings = z.object({
  stars: z.int(),
  columns: z.int(),
  rows: z.int(),
  /** No three stars side by side in a line, and no symmetry: either would be remembered as one thing. */
  irregular: z.boolean(),
  lookMs: z.int(),
});

const has = (stars: readonly Point[], x: number, y: number) =>
  stars.some(star => star.x === x && star.y === y);

/** Whether a star would be an end or the middle of three in a line. */
const completesLine = (stars: readonly Point[], { x, y }: Point) =>
  stars.some(
    near =>
      Math.max(Math.abs(near.x - x), Math.abs(near.y - y)) === 1 &&
      (has(stars, 2 * near.x - x, 2 * near.y - y) ||
        has(stars, 2 * x - near.x, 2 * y - near.y)),
  );

/** About the pattern's own middle, wherever it lies in the sky. */
function isSymmetric(stars: readonly Point[]) {
  const left = Math.min(...stars.map(({ x }) => x));
  const top = Math.min(...stars.map(({ y }) => y));
  const own = stars.map(({ x, y }) => ({ x: x - left, y: y - top }));
  const right = Math.max(...own.map(({ x }) => x));
  const bottom = Math.max(...own.map(({ y }) => y));

  return [
    ({ x, y }: Point) => has(own, right - x, y),
    ({ x, y }: Point) => has(own, x, bottom - y),
    ({ x, y }: Point) => has(own, right - x, bottom - y),
    ({ x, y }: Point) => has(own, y, x),
    ({ x, y }: Point) => has(own, bottom - y, right - x),
  ].some(hasImage => own.every(hasImage));
}

function drawWithoutLines(sky: Point[], count: number, random: Random) {
  const stars: Point[] = [];
  for (const cell of random.shuffle(sky)) {
    if (stars.length < count && !completesLine(stars, cell)) {
      stars.push(cell);
    }
  }
  return stars;
}

export const starPattern = defineExercise<
  StarPattern,
  z.infer<typeof settings>
>({
  id: 'star_pattern',
  skillKey: 'visual_memory',
  minAge: 4,
  view: 'set',
  feedbackMs: 1100,
  settings,
  levels: levelTable(
    ['stars', 'columns', 'rows', 'irregular', 'lookMs'],
    [
      [2, 3, 2, false, 4500],
      [2, 3, 2, false, 3000],
      [2, 3, 3, false, 3000],
      [3, 3, 3, false, 3000],
      [3, 3, 3, true, 2000],
      [4, 4, 3, true, 2500],
      [4, 4, 4, true, 2000],
      [5, 4, 4, true, 2000],
      [6, 4, 4, true, 2000],
      [6, 5, 4, true, 2000],
      [7, 5, 4, true, 2000],
      [7, 5, 5, true, 2000],
      [8, 5, 5, true, 2000],
      [9, 5, 5, true, 2000],
      [9, 6, 5, true, 2000],
      [10, 6, 5, true, 2000],
      [11, 6, 6, true, 2000],
      [12, 6, 6, true, 2000],
      [13, 6, 6, true, 1800],
      [14, 6, 6, true, 1500],
    ],
  ),
  guessChance: ({ stars, columns, rows }) =>
    chanceOfMarking(stars, columns * rows),
  ask({ stars: count, columns, rows, irregular, lookMs }, random) {
    const sky = range(rows).flatMap(y => range(columns).map(x => ({ x, y })));
    const stars = irregular
      ? bestOf(
          60,
          () => drawWithoutLines(sky, count, random),
          drawn => count - drawn.length + Number(isSymmetric(drawn)),
        )
      : random.sample(sky, count);
    return { columns, rows, lit: stars.map(star => sky.indexOf(star)), lookMs };
  },
  phases: ({ lookMs }) => [
    { name: 'ready', ms: 700 },
    { name: 'look', ms: lookMs },
    { name: 'dark', ms: 900 },
    answerPhase(),
  ],
  ...markAll(
    ({ columns, rows }) => range(columns * rows),
    ({ lit }) => lit,
  ),
});

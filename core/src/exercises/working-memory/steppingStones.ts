import { range, sumBy } from 'es-toolkit';
import { z } from 'zod';
import {
  answerPhase,
  chanceOfOrdering,
  placesOf,
  tapInOrder,
} from '../answers';
import { defineExercise } from '../define';
import { FIELD, scatter, segmentsCross, type Point } from '../geometry';
import { levelTable } from '../levelTable';
import { bestOf } from '../search';

export interface SteppingStones {
  stones: Point[];
  stoneSize: number;
  path: number[];
  hopMs: number;
}

const settings = z.object({
  span: z.int(),
  stones: z.int(),
  crossings: z.int(),
  hopMs: z.int(),
});

/** The strip at the top of the field that is kept clear for the frog's lily pad. */
export const SHALLOWS = 54;
const RIVER = { width: FIELD.width, height: FIELD.height - SHALLOWS };

export const hopPhase = (step: number) => `hop-${step}`;

function stoneSizeFor(stones: number) {
  if (stones <= 4) {
    return 116;
  }
  return stones <= 6 ? 100 : 70;
}

const crossingsOf = (route: Point[]) =>
  sumBy(
    range(1, route.length),
    later =>
      range(1, later).filter(earlier =>
        segmentsCross(
          route[earlier - 1],
          route[earlier],
          route[later - 1],
          route[later],
        ),
      ).length,
  );

export const steppingStones = defineExercise<
  SteppingStones,
  z.infer<typeof settings>
>({
  id: 'stepping_stones',
  skillKey: 'working_memory',
  minAge: 3,
  placementFromAge: 3,
  view: 'order',
  settings,
  levels: levelTable(
    ['span', 'stones', 'crossings', 'hopMs'],
    [
      [1, 4, 0, 1400],
      [2, 4, 0, 1200],
      [2, 6, 0, 1100],
      [3, 6, 0, 1100],
      [3, 9, 0, 1000],
      [4, 8, 0, 1000],
      [4, 9, 0, 900],
      [4, 9, 1, 900],
      [5, 9, 0, 900],
      [5, 9, 1, 850],
      [5, 10, 2, 800],
      [6, 10, 1, 800],
      [6, 10, 2, 750],
      [6, 11, 3, 700],
      [7, 11, 2, 700],
      [7, 12, 3, 700],
      [7, 12, 4, 650],
      [8, 12, 3, 650],
      [8, 12, 4, 620],
      [8, 12, 5, 600],
    ],
  ),
  guessChance: ({ span, stones }) => chanceOfOrdering(span, stones),
  ask({ span, stones: count, crossings, hopMs }, random) {
    const stoneSize = stoneSizeFor(count);
    const stones = scatter(count, stoneSize, random, RIVER).map(({ x, y }) => ({
      x,
      y: y + SHALLOWS,
    }));
    const path = bestOf(
      300,
      () => random.sample(range(count), span),
      route =>
        Math.abs(crossingsOf(route.map(stone => stones[stone])) - crossings),
    );
    return { stones, stoneSize, path, hopMs };
  },
  phases: ({ path, hopMs }) => [
    { name: 'ready', ms: 600 },
    ...path.map((_, step) => ({ name: hopPhase(step), ms: hopMs })),
    answerPhase(),
  ],
  ...tapInOrder(
    ({ stones }) => placesOf(stones),
    ({ path }) => path,
  ),
});

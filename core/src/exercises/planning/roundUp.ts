import { difference } from 'es-toolkit';
import { z } from 'zod';
import type { Random } from '../../random';
import { placesOf } from '../answers';
import { defineExercise } from '../define';
import {
  distance,
  FIELD,
  pointBetween,
  scatter,
  type Point,
  type Size,
} from '../geometry';
import { levelTable } from '../levelTable';
import { bestOf } from '../search';
import { playOnBoard } from './board';
import {
  isAllowed,
  nearestFirstLength,
  shortestTours,
  type Stop,
} from './tours';

const herd = ['lamb', 'yak', 'camel-calf'] as const;
/** Each of these animals comes only to someone who brings its treat. */
const coaxed = [
  { animal: 'horse', treat: 'red-apple' },
  { animal: 'cow', treat: 'carrot' },
] as const;

type Stray =
  (typeof herd)[number] | (typeof coaxed)[number]['animal' | 'treat'];

export interface RoundUp {
  post: Point;
  stops: (Stop & { picture: Stray })[];
  stopSize: number;
  rope: number;
  solution: number[];
}

/** Leaves room under it for the rope that is left. */
export const PASTURE: Size = { width: FIELD.width, height: FIELD.height - 44 };

const settings = z.object({
  stops: z.int(),
  /** How many of the stops are treats, each of which must come before its animal. */
  treats: z.int(),
  /** Always going to the nearest stop must fail. */
  misleading: z.boolean(),
  /** How much longer the rope is than the shortest tour. */
  slack: z.number(),
});
type Settings = z.infer<typeof settings>;

/** Stops take a few of many spots, which leaves the clusters and gaps that make an order matter. */
function spotsFor(stops: number) {
  if (stops <= 4) {
    return { spots: 9, stopSize: 96 };
  }
  return { spots: 20, stopSize: 60 };
}

/** A treat lies among the stops farthest from its animal, so that the two cannot simply be taken together. */
function stockPasture(points: Point[], treats: number, random: Random) {
  const kinds = random.shuffle(herd);
  const stops: RoundUp['stops'] = points.map((point, index) => ({
    ...point,
    picture: kinds[index % kinds.length],
  }));
  let unpaired = placesOf(stops);

  for (const { animal, treat } of random.sample(coaxed, treats)) {
    const waiting = stops[random.pick(unpaired)];
    const [, ...others] = unpaired.sort(
      (one, other) =>
        distance(waiting, stops[one]) - distance(waiting, stops[other]),
    );
    const after = random.pick(others.slice(Math.floor(others.length / 2)));
    Object.assign(waiting, { picture: animal, after });
    stops[after].picture = treat;
    unpaired = difference(others, [after]);
  }
  return stops;
}

function drawQuestion(level: Settings, random: Random) {
  const { spots, stopSize } = spotsFor(level.stops);
  const posts = scatter(spots, stopSize, random, PASTURE);
  const stops = stockPasture(
    posts.splice(0, level.stops),
    level.treats,
    random,
  );
  const tours = shortestTours(stops);

  // The search above is the slow part, and serves wherever the post stands.
  function placePost() {
    const post = random.pick(posts);
    const lengths = tours.map(
      ({ order, length }) => distance(post, stops[order[0]]) + length,
    );
    const shortest = Math.min(...lengths);
    const rope = Math.ceil(shortest * (1 + level.slack));
    const openings = lengths.filter(length => length <= rope).length;
    const solution = tours[lengths.indexOf(shortest)].order;
    return {
      question: { post, stops, stopSize, rope, solution },
      fault:
        2 * Number(openings > Math.max(1, level.stops / 3)) ||
        Number(level.misleading && nearestFirstLength(post, stops) <= rope),
    };
  }
  return bestOf(posts.length, placePost, ({ fault }) => fault);
}

/** Where the rope lies after these taps. It is `stuck` where it ran out, or at an animal that wants its treat. */
export function ropeAfter(
  { post, stops, rope }: RoundUp,
  taps: readonly string[],
) {
  const bends = [post];
  const visited: number[] = [];
  let left = rope;

  for (const index of taps.map(Number)) {
    const from = bends[bends.length - 1];
    const to = stops[index];
    const share = Math.min(1, left / distance(from, to));
    bends.push(pointBetween(from, to, share));
    left = Math.max(0, left - distance(from, to));
    if (share < 1 || !isAllowed(to, visited)) {
      return { bends, visited, left, stuck: true };
    }
    visited.push(index);
  }
  return { bends, visited, left, stuck: false };
}

export const roundUp = defineExercise<RoundUp, Settings>({
  id: 'round_up',
  skillKey: 'planning',
  minAge: 4,
  view: 'order',
  feedbackMs: 1500,
  settings,
  levels: levelTable(
    ['treats', 'misleading', 'stops', 'slack'],
    [
      [0, false, 2, 0.3],
      [0, false, 3, 0.25],
      [0, false, 3, 0.15],
      [0, false, 4, 0.2],
      [0, false, 4, 0.12],
      [0, false, 5, 0.12],
      [0, false, 6, 0.1],
      [0, true, 6, 0.1],
      [0, true, 6, 0.07],
      [0, true, 7, 0.07],
      [0, true, 8, 0.06],
      [1, true, 7, 0.07],
      [1, true, 8, 0.06],
      [1, true, 8, 0.045],
      [1, true, 9, 0.045],
      [2, true, 8, 0.045],
      [2, true, 9, 0.045],
      [2, true, 9, 0.035],
      [2, true, 10, 0.035],
      [2, true, 10, 0.025],
    ],
  ),
  guessChance: ({ stops }) => 1 / Math.min(stops, 3),
  ask: (level, random) =>
    bestOf(
      300,
      () => drawQuestion(level, random),
      ({ fault }) => fault,
    ).question,
  ...playOnBoard({
    stateAfter: ropeAfter,
    options: ({ visited }, { stops }) => difference(placesOf(stops), visited),
    verdict({ visited, stuck }, { stops }) {
      if (stuck) {
        return 'wrong';
      }
      return visited.length === stops.length ? 'right' : null;
    },
  }),
});

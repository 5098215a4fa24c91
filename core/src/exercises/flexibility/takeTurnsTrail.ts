import { isEqual, range, without } from 'es-toolkit';
import { z } from 'zod';
import type { Random } from '../../random';
import { answerPhase, placesOf, tapInOrder } from '../answers';
import { defineExercise } from '../define';
import { distance, scatter, type Point, type Size } from '../geometry';
import { levelTable } from '../levelTable';

/** What orders the stops of one kind, easiest first. */
export const rankings = ['none', 'size', 'dots'] as const;

export interface Marker {
  kind: number;
  /** From 1: its size, or its number of dots. */
  rank: number;
}

export interface Trail {
  stops: { marker: Marker; centre: Point }[];
  stopSize: number;
  ranking: (typeof rankings)[number];
  /** One right way through the stops. The child starts on its first. */
  route: number[];
  windowMs: number | null;
}

/** The field, less a strip for the pattern. */
export const TRAIL_AREA: Size = { width: 296, height: 322 };

const settings = z.object({
  ranking: z.enum(rankings),
  kinds: z.int(),
  oneFalls: z.boolean(),
  stops: z.int(),
  stepMs: z.int().nullable(),
});
type Settings = z.infer<typeof settings>;

function markersInOrder({ ranking, kinds, oneFalls, stops }: Settings) {
  return range(stops).map((step): Marker => {
    const kind = step % kinds;
    const round = Math.floor(step / kinds);
    const rank = oneFalls && kind === 1 ? stops / kinds - round : round + 1;
    return { kind, rank: ranking === 'none' ? 1 : rank };
  });
}

function stopSizeFor(stops: number) {
  if (stops <= 8) {
    return stops <= 6 ? 98 : 86;
  }
  return stops <= 12 ? 66 : 58;
}

const NEARBY = 4;

/** Each step goes to any of a few near stops, so the trail stays readable without being guessable. */
function wander(centres: Point[], random: Random) {
  const route = [random.pick(placesOf(centres))];
  while (route.length < centres.length) {
    const here = centres[route[route.length - 1]];
    const ahead = without(placesOf(centres), ...route).sort(
      (one, other) =>
        distance(here, centres[one]) - distance(here, centres[other]),
    );
    route.push(random.pick(ahead.slice(0, NEARBY)));
  }
  return route;
}

export const takeTurnsTrail = defineExercise<Trail, Settings>({
  id: 'take_turns_trail',
  skillKey: 'flexibility',
  minAge: 3,
  view: 'order',
  feedbackMs: 1200,
  settings,
  levels: levelTable(
    ['ranking', 'kinds', 'oneFalls', 'stops', 'stepMs'],
    [
      ['none', 2, false, 4, null],
      ['none', 2, false, 5, null],
      ['none', 2, false, 6, null],
      ['size', 2, false, 6, null],
      ['size', 2, false, 8, null],
      ['dots', 2, false, 8, null],
      ['dots', 2, false, 10, null],
      ['dots', 2, false, 12, 3200],
      ['dots', 2, false, 14, 2700],
      ['dots', 2, false, 16, 2300],
      ['dots', 2, true, 10, 3000],
      ['dots', 2, true, 12, 2500],
      ['dots', 2, true, 14, 2200],
      ['dots', 2, true, 16, 2000],
      ['dots', 3, false, 15, 1400],
      ['dots', 3, false, 18, 1250],
      ['dots', 3, true, 15, 2000],
      ['dots', 3, true, 18, 1850],
      ['dots', 3, true, 18, 1600],
      ['dots', 3, true, 18, 1400],
    ],
  ),
  guessChance: level =>
    markersInOrder(level)
      .slice(1)
      .reduce((chance, marker, step, markers) => {
        const left = markers.slice(step);
        const alike = left.filter(other => isEqual(other, marker));
        return (chance * alike.length) / left.length;
      }, 1),
  ask(level, random) {
    const { ranking, stops, stepMs } = level;
    const stopSize = stopSizeFor(stops);
    const markers = markersInOrder(level);
    const centres = scatter(stops, stopSize, random, TRAIL_AREA);
    const route = wander(centres, random);
    return {
      stops: centres.map((centre, stop) => ({
        centre,
        marker: markers[route.indexOf(stop)],
      })),
      stopSize,
      ranking,
      route,
      windowMs: stepMs && stepMs * stops,
    };
  },
  phases: ({ windowMs }) => [answerPhase(windowMs)],
  ...tapInOrder<Trail>(
    ({ stops, route }) => placesOf(stops).filter(stop => stop !== route[0]),
    ({ route }) => route.slice(1),
  ),
  // Stops that look alike are equally right, so taps are judged by their markers.
  judge({ stops, route }, taps, expired) {
    const strayed = taps.some(({ target }, step) => {
      const tapped = stops[Number(target)].marker;
      const due = stops[route[step + 1]].marker;
      return tapped.kind !== due.kind || tapped.rank !== due.rank;
    });
    if (!strayed && taps.length === route.length - 1) {
      return 'right';
    }
    return strayed || expired ? 'wrong' : null;
  },
});

import { minBy, range } from 'es-toolkit';
import { z } from 'zod';
import { answerPhase, chanceOfMarking, markAll, placesOf } from '../answers';
import { defineExercise } from '../define';
import { distance, FIELD, scatter, type Point, type Size } from '../geometry';
import { levelTable } from '../levelTable';
import { bestOf } from '../search';
import { wander } from './wander';

export interface Flock {
  /** Each lamb's way, from where it starts to where it stops. */
  tracks: Point[][];
  belled: number[];
  lambSize: number;
  touchSize: number;
  roamMs: number;
}

export const BELLS = 'bells';
export const ROAM = 'roam';
/** The field, less a strip for the fence. */
export const PASTURE: Size = { width: FIELD.width, height: FIELD.height - 56 };

const settings = z.object({
  belled: z.int(),
  lambs: z.int(),
  speed: z.int(),
  roamMs: z.int(),
});

function sizesFor(lambs: number) {
  if (lambs <= 6) {
    return { lambSize: lambs <= 4 ? 76 : 64, touchSize: 96 };
  }
  return lambs <= 9
    ? { lambSize: 52, touchSize: 68 }
    : { lambSize: 44, touchSize: 60 };
}

/** Whether a child who looked away could win by tapping the lambs nearest to where the bells were. */
function endsWhereItBegan(tracks: Point[][], belled: number[]) {
  const nearest = belled.map(lamb =>
    minBy(tracks, track => distance(track[track.length - 1], tracks[lamb][0])),
  );
  return belled.every(lamb => nearest.includes(tracks[lamb]));
}

export const followTheLamb = defineExercise<Flock, z.infer<typeof settings>>({
  id: 'follow_the_lamb',
  skillKey: 'attention',
  minAge: 3,
  placementFromAge: 3,
  view: 'motion',
  feedbackMs: 1100,
  settings,
  levels: levelTable(
    ['belled', 'lambs', 'speed', 'roamMs'],
    [
      [1, 3, 50, 3000],
      [1, 4, 60, 3000],
      [1, 6, 70, 3500],
      [2, 5, 55, 3500],
      [2, 6, 65, 3500],
      [2, 8, 80, 3500],
      [3, 7, 70, 3500],
      [3, 8, 80, 4000],
      [3, 9, 90, 4000],
      [3, 10, 100, 4000],
      [4, 9, 85, 4000],
      [4, 10, 95, 4000],
      [4, 10, 110, 4500],
      [4, 11, 120, 4500],
      [4, 12, 130, 5000],
      [5, 11, 110, 5000],
      [5, 12, 120, 5500],
      [5, 12, 130, 6000],
      [5, 12, 140, 6500],
      [5, 12, 150, 7000],
    ],
  ),
  guessChance: ({ belled, lambs }) => chanceOfMarking(belled, lambs),
  ask({ belled, lambs, speed, roamMs }, random) {
    const sizes = sizesFor(lambs);
    const walk = { area: PASTURE, size: sizes.lambSize, speed, ms: roamMs };
    return bestOf(
      4,
      () => ({
        ...sizes,
        roamMs,
        // Walked backwards from the stops, so that the lambs always end well apart.
        tracks: wander(
          scatter(lambs, sizes.touchSize, random, PASTURE),
          walk,
          random,
        ).map(track => track.reverse()),
        belled: random.sample(range(lambs), belled),
      }),
      flock => Number(endsWhereItBegan(flock.tracks, flock.belled)),
    );
  },
  phases: ({ belled, roamMs }) => [
    { name: BELLS, ms: 1800 + 150 * belled.length },
    { name: ROAM, ms: roamMs },
    answerPhase(),
  ],
  ...markAll(
    ({ tracks }) => placesOf(tracks),
    ({ belled }) => belled,
  ),
});

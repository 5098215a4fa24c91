import { minBy, range } from 'es-toolkit';
import { z } from 'zod';
import type { PictureName } from '../../pictures';
import type { Random } from '../../random';
import { answerPhase, pickOne, placesOf } from '../answers';
import { defineExercise } from '../define';
import { distance, type Point } from '../geometry';
import { levelTable } from '../levelTable';
import { bestOf } from '../search';
import { eitherWay, turned } from './turning';

/** The meadow is round, so that its edge says nothing of how the map lies. Places are measured from its middle. */
export const MEADOW_RADIUS = 132;

const hidingPlaces = [
  'rock',
  'evergreen-tree',
  'mushroom',
  'sunflower',
] as const satisfies PictureName[];
const landmarkKinds = ['ger', 'well', 'yak'] as const satisfies PictureName[];

interface Feature extends Point {
  picture: (typeof hidingPlaces | typeof landmarkKinds)[number];
}

export interface TreasureMap {
  spots: Feature[];
  landmarks: Feature[];
  /** The side of the square that each of them stands in. */
  size: number;
  /** How the map lies, in degrees clockwise. */
  turn: number;
  answer: number;
}

const settings = z.object({
  spots: z.int(),
  /** How many of the spots look the same. */
  alike: z.int(),
  landmarks: z.int(),
  leastTurn: z.int(),
  mostTurn: z.int(),
});

const MIDDLE = { x: 0, y: 0 };
const NUDGES = 14;
/** From this spot count, the treasure is never next to a landmark, where it could be found without turning the map. */
const MIN_SPOTS_FOR_REMOTE_ANSWER = 12;
/** In spot sizes. It exceeds the diagonal of a spot's square. */
const REMOTE_DISTANCE = 1.8;

function latticeFor(count: number) {
  if (count <= 4) {
    return { side: 2, size: 96 };
  }
  return count <= 9 ? { side: 3, size: 60 } : { side: 5, size: 48 };
}

/** Starts from a lattice and nudges each square wherever there is room, which fills even a crowded meadow unevenly. */
function strew(count: number, random: Random) {
  const { side, size } = latticeFor(count);
  const isInside = (place: Point) =>
    distance(place, MIDDLE) <= MEADOW_RADIUS - size / 2;
  const lines = range(side).map(line => (line - (side - 1) / 2) * size);
  const places = random.sample(
    lines.flatMap(y => lines.map(x => ({ x, y }))).filter(isInside),
    count,
  );
  const nudged = (from: number) => from + random.int(-size / 3, size / 3);

  for (let nudge = 0; nudge < NUDGES * count; nudge++) {
    const from = places[nudge % count];
    const to = { x: nudged(from.x), y: nudged(from.y) };
    const isClear = (other: Point) =>
      other === from ||
      Math.abs(other.x - to.x) >= size ||
      Math.abs(other.y - to.y) >= size;
    if (isInside(to) && places.every(isClear)) {
      places[nudge % count] = to;
    }
  }
  return { places, size };
}

/** Landmarks show direction best from near the edge, and far from one another. */
const huddling = (landmarks: Point[]) =>
  Math.max(
    0,
    ...landmarks.flatMap((place, index) => [
      MEADOW_RADIUS * 0.55 - distance(place, MIDDLE),
      ...landmarks
        .slice(index + 1)
        .map(other => (MEADOW_RADIUS * 0.75 - distance(place, other)) / 2),
    ]),
  );

export const treasureMap = defineExercise<
  TreasureMap,
  z.infer<typeof settings>
>({
  id: 'treasure_map',
  skillKey: 'spatial',
  minAge: 3,
  view: 'pick',
  feedbackMs: 1300,
  settings,
  levels: levelTable(
    ['spots', 'alike', 'landmarks', 'leastTurn', 'mostTurn'],
    [
      [2, 1, 0, 0, 0],
      [3, 1, 0, 0, 0],
      [4, 2, 0, 0, 0],
      [4, 3, 0, 0, 0],
      [6, 5, 2, 0, 0],
      [9, 9, 3, 0, 0],
      [9, 9, 3, 45, 45],
      [9, 9, 3, 90, 90],
      [9, 9, 3, 90, 135],
      [10, 10, 3, 90, 180],
      [11, 11, 3, 90, 180],
      [12, 12, 3, 90, 180],
      [11, 11, 2, 90, 180],
      [12, 12, 2, 90, 180],
      [13, 13, 2, 90, 180],
      [14, 14, 2, 100, 180],
      [15, 15, 2, 100, 180],
      [16, 16, 2, 110, 180],
      [17, 17, 2, 110, 180],
      [17, 17, 1, 110, 180],
    ],
  ),
  guessChance: ({ spots }) => 1 / spots,
  ask({ spots: count, alike, landmarks, leastTurn, mostTurn }, random) {
    const { places, size } = strew(count + landmarks, random);
    const order = bestOf(
      30,
      () => random.shuffle(places),
      drawn => huddling(drawn.slice(count)),
    );
    const kinds = random.shuffle(hidingPlaces);
    const spots = random.shuffle(
      order.slice(0, count).map((place, spot) => ({
        ...place,
        picture: kinds[Math.max(0, spot + 1 - alike)],
      })),
    );
    const turn = eitherWay(random.int(leastTurn, mostTurn), random);
    const isFoundUnturned = (spot: Feature) => {
      const onMap = turned(spot, turn);
      return minBy(spots, other => distance(other, onMap)) === spot;
    };
    const isNextToLandmark = (spot: Feature) =>
      order
        .slice(count)
        .some(landmark => distance(spot, landmark) < REMOTE_DISTANCE * size);
    const isTooEasy = (spot: Feature) =>
      (turn !== 0 && isFoundUnturned(spot)) ||
      (count >= MIN_SPOTS_FOR_REMOTE_ANSWER && isNextToLandmark(spot));

    return {
      spots,
      landmarks: order
        .slice(count)
        .map((place, kind) => ({ ...place, picture: landmarkKinds[kind] })),
      size,
      turn,
      answer: bestOf(
        40,
        () => random.int(0, count - 1),
        spot => Number(isTooEasy(spots[spot])),
      ),
    };
  },
  phases: () => [answerPhase()],
  ...pickOne(
    ({ spots }) => placesOf(spots),
    ({ answer }) => answer,
  ),
});

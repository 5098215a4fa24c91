import { maxBy, sortBy, sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { PictureName } from '../../pictures';
import type { Random } from '../../random';
import { answerPhase, pickOne, placesOf } from '../answers';
import { defineExercise } from '../define';
import type { Point } from '../geometry';
import { levelTable } from '../levelTable';
import { bestOf } from '../search';
import { turned } from './turning';

/** Each looks the same from every side, so only its place tells one view from another. */
const roundThings = [
  'evergreen-tree',
  'rock',
  'red-apple',
  'soccer-ball',
  'tulip',
] as const satisfies PictureName[];

/** Stands on round ground of radius 1, where y grows towards the viewer. */
export interface Thing extends Point {
  picture: (typeof roundThings)[number] | 'lamb';
  /** The side that it looks towards, which shows only on the lamb. */
  facing: number;
}

export interface Viewpoint {
  /** Degrees clockwise round the ground, from the child's own side. */
  side: number;
  /** Left and right are swapped, which no side really shows. */
  mirrored: boolean;
}

export interface CamelView {
  things: Thing[];
  views: Viewpoint[];
  /** The camel stands at this view's side. */
  answer: number;
}

const settings = z.object({
  things: z.int(),
  /** With 2 the camel stands left or right, with 4 also opposite, and with 8 also at a corner. */
  sides: z.int(),
  views: z.int(),
  /** Whether the camel may see the lone lamb from its flank. */
  flanks: z.boolean(),
  /** Every view is also offered mirrored. */
  mirrors: z.boolean(),
  /** The other views are from next to the camel. */
  close: z.boolean(),
  /** For the camel, one thing stands partly behind another. */
  hiding: z.boolean(),
});
type Settings = z.infer<typeof settings>;

const otherSides = [90, 270, 180, 45, 135, 225, 315];
/** How far apart, from left to right, things stand when one hides most, half or little of the other. */
const MOSTLY_HIDDEN = 0.12;
const HALF_HIDDEN = 0.2;
const IN_PLAIN_SIGHT = 0.28;

/** The things as they stand for someone at that viewpoint. */
export const seenFrom = (things: Thing[], { side, mirrored }: Viewpoint) =>
  things.map((thing): Thing => {
    const { x, y } = turned(thing, -side);
    return {
      picture: thing.picture,
      x: mirrored ? -x : x,
      y,
      facing: (thing.facing - side + 360) % 360,
    };
  });

/** The camel's own comes first. */
function viewpointsFor(level: Settings, random: Random): Viewpoint[] {
  const { sides, views, mirrors, close } = level;
  const camel = random.pick(otherSides.slice(0, Math.max(2, sides - 1)));
  const others = random
    .shuffle(otherSides.slice(0, Math.max(3, sides - 1)))
    .filter(side => side !== camel && (!close || Math.abs(side - camel) <= 45));
  const hands = mirrors ? [false, true] : [false];
  return [camel, 0, ...others]
    .flatMap(side => hands.map(mirrored => ({ side, mirrored })))
    .slice(0, views);
}

function loneLamb(camel: Viewpoint, flanks: boolean, random: Random): Thing {
  const fromCamel = random.pick(flanks ? [0, 90, 180, 270] : [0, 180]);
  return {
    picture: 'lamb',
    x: 0,
    y: 0,
    facing: (camel.side + fromCamel) % 360,
  };
}

/** An uneven ring: every side sees it differently, and none sees it mirrored. */
function ringOf(count: number, random: Random): Thing[] {
  const step = 360 / count;
  const first = random.int(0, 359);
  return random.sample(roundThings, count).map((picture, place) => ({
    picture,
    facing: 0,
    ...turned(
      { x: 0, y: random.real(0.55, 0.85) },
      first + step * (place + random.real(-0.15, 0.15)),
    ),
  }));
}

/** `order` names the things from left to right, and then the nearest. */
function lineUp(things: Thing[], view: Viewpoint) {
  const row = sortBy(seenFrom(things, view), ['x']);
  return {
    order: [...row, maxBy(row, ({ y }) => y)]
      .map(thing => thing?.picture)
      .join(),
    gap: Math.min(...row.slice(1).map(({ x }, left) => x - row[left].x)),
  };
}

/** How far the camel's view is from being as open as the level asks, and from having an order of its own. */
function unclearness(things: Thing[], views: Viewpoint[], hiding: boolean) {
  const [camel, ...others] = views.map(view => lineUp(things, view));
  const [least, most] = hiding
    ? [MOSTLY_HIDDEN, HALF_HIDDEN]
    : [IN_PLAIN_SIGHT * (things.length === 2 ? 2.5 : 1), Infinity];
  const alike = others.filter(({ order }) => order === camel.order);
  return (
    10 * alike.length +
    5 * Number(camel.gap < MOSTLY_HIDDEN) +
    4 * Math.max(0, least - camel.gap, camel.gap - most) +
    sumBy(others, ({ gap }) => Math.max(0, least - gap))
  );
}

export const camelView = defineExercise<CamelView, Settings>({
  id: 'camel_view',
  skillKey: 'spatial',
  minAge: 6,
  view: 'pick',
  feedbackMs: 1500,
  settings,
  levels: levelTable(
    ['things', 'sides', 'views', 'flanks', 'mirrors', 'close', 'hiding'],
    [
      [1, 2, 3, false, false, false, false],
      [1, 4, 3, false, false, false, false],
      [1, 4, 4, false, false, false, false],
      [1, 4, 3, true, false, false, false],
      [1, 4, 4, true, false, false, false],
      [2, 4, 3, true, false, false, false],
      [2, 4, 4, true, false, false, false],
      [3, 4, 4, true, false, false, false],
      [3, 8, 4, true, false, false, false],
      [3, 8, 6, true, false, false, false],
      [3, 4, 6, true, true, false, false],
      [3, 8, 6, true, true, false, false],
      [4, 4, 6, true, true, false, false],
      [4, 8, 6, true, true, false, false],
      [4, 8, 6, true, true, true, false],
      [4, 8, 6, true, true, true, true],
      [5, 4, 6, true, true, false, false],
      [5, 8, 6, true, true, false, false],
      [5, 8, 6, true, true, true, false],
      [5, 8, 6, true, true, true, true],
    ],
  ),
  guessChance: ({ views }) => 1 / views,
  ask(level, random) {
    const viewpoints = viewpointsFor(level, random);
    const [camel] = viewpoints;
    const things =
      level.things === 1
        ? [loneLamb(camel, level.flanks, random)]
        : bestOf(
            40,
            () => ringOf(level.things, random),
            ring => unclearness(ring, viewpoints, level.hiding),
          );
    const views = random.shuffle(viewpoints);
    return { things, views, answer: views.indexOf(camel) };
  },
  phases: () => [answerPhase()],
  ...pickOne(
    ({ views }) => placesOf(views),
    ({ answer }) => answer,
  ),
});

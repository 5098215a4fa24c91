import { clamp, range, zip } from 'es-toolkit';
import { z } from 'zod';
import type { PictureName } from '../../pictures';
import type { Random } from '../../random';
import { answerPhase, pickOne } from '../answers';
import { defineStream } from '../define';
import { levelTable } from '../levelTable';
import { itemsInRuns } from '../streams';

// No rabbit, cat or monkey: a child already knows what those would choose.
const animals = [
  'camel-calf',
  'crane',
  'hedgehog',
  'herding-dog',
  'lamb',
  'marmot',
  'little-owl',
  'snow-leopard',
  'yak',
] as const satisfies PictureName[];
const foods = [
  'banana',
  'broccoli',
  'carrot',
  'cookie',
  'dumpling',
  'ear-of-corn',

  'grapes',
  'red-apple',
  'watermelon',
] as const satisfies PictureName[];

type Food = (typeof foods)[number];
export type Menu = { animal: (typeof animals)[number]; food: Food }[];

export interface Feeding {
  menu: Menu;
  keys: Food[];
  /** Whose turn it is, by place in the menu. */
  guest: number;
  waitMs: number;
  windowMs: number;
}

const settings = z.object({ pairs: z.int(), windowMs: z.int() });

const ROUND_MS = 28_000;
const LESSON_GUESTS = 4;
const GAP_MS = 300;

/** No food keeps its place from the menu, so the child must look for the picture itself. */
function keysFor(menu: Menu, random: Random) {
  const ring = random.shuffle(range(menu.length));
  return menu.map(
    (_, place) => menu[ring[(ring.indexOf(place) + 1) % ring.length]].food,
  );
}

export const feedingKey = defineStream<Feeding, z.infer<typeof settings>>({
  id: 'feeding_key',
  skillKey: 'processing_speed',
  minAge: 4,
  view: 'stream',
  feedbackMs: 450,
  settings,
  levels: levelTable(
    ['pairs', 'windowMs'],
    [
      [2, 9000],
      [2, 6000],
      [3, 6000],
      [3, 4500],
      [4, 4000],
      [4, 3300],
      [5, 3200],
      [6, 3000],
      [6, 2750],
      [6, 2500],
      [7, 2500],
      [7, 2300],
      [7, 2150],
      [8, 2150],
      [8, 2000],
      [8, 1850],
      [9, 1850],
      [9, 1700],
      [9, 1550],
      [9, 1400],
    ],
  ),
  deal({ pairs, windowMs }, random, purpose) {
    const menu = zip(
      random.sample(animals, pairs),
      random.sample(foods, pairs),
    ).map(([animal, food]) => ({ animal, food }));
    const keys = keysFor(menu, random);
    const count = 2 * clamp(Math.round(ROUND_MS / windowMs / 2), 3, 6);
    const guests =
      purpose === 'lesson'
        ? random.shuffle(range(LESSON_GUESTS).map(turn => turn % pairs))
        : range(count).map(() => random.int(0, pairs - 1));
    const studyMs = 1200 + 150 * pairs;

    return {
      questions: guests.map((guest, turn) => ({
        menu,
        keys,
        guest,
        waitMs: turn === 0 ? studyMs : GAP_MS,
        windowMs,
      })),
      items: itemsInRuns(guests.length, pairs === 2 ? 2 : 1),
    };
  },
  phases: ({ waitMs, windowMs }) => [
    { name: 'wait', ms: waitMs },
    answerPhase(windowMs),
  ],
  ...pickOne(
    ({ keys }) => keys,
    ({ menu, guest }) => menu[guest].food,
  ),
});

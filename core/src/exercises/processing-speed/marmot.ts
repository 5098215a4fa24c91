import { range } from 'es-toolkit';
import { z } from 'zod';
import type { PictureName } from '../../pictures';
import { answerPhase, pickOne, placesOf } from '../answers';
import { defineStream } from '../define';
import { levelTable } from '../levelTable';
import { itemsInRuns } from '../streams';

/** The later in the list, the more like a marmot at a glance. */
const neighbours = [
  'badger',
  'hare',
  'corsac-fox',
  'little-owl',
] as const satisfies PictureName[];

export type Burrower = 'marmot' | (typeof neighbours)[number];

export interface Burrows {
  /** Who comes out of each hole. */
  holes: (Burrower | null)[];
  waitMs: number;
  windowMs: number;
}

const settings = z.object({
  holes: z.int(),
  decoys: z.int(),
  windowMs: z.int(),
});

const SHORTEST_LESSON_WINDOW_MS = 1500;

export const marmot = defineStream<Burrows, z.infer<typeof settings>>({
  id: 'marmot',
  skillKey: 'processing_speed',
  minAge: 3,
  placementFromAge: 3,
  view: 'stream',
  feedbackMs: 500,
  settings,
  levels: levelTable(
    ['holes', 'decoys', 'windowMs'],
    [
      [2, 0, 3500],
      [3, 0, 2600],
      [4, 0, 2200],
      [4, 0, 1800],
      [4, 0, 1500],
      [4, 1, 1400],
      [6, 1, 1300],
      [6, 1, 1150],
      [6, 1, 1050],
      [6, 2, 1000],
      [9, 2, 950],
      [9, 2, 900],
      [9, 2, 850],
      [9, 3, 830],
      [9, 3, 790],
      [9, 3, 750],
      [9, 4, 730],
      [9, 4, 700],
      [9, 4, 670],
      [9, 4, 640],
    ],
  ),
  deal({ holes, decoys, windowMs }, random, purpose) {
    const run = holes === 2 ? 2 : 1;
    const count = {
      lesson: 2,
      placement: run + 2,
      practice: windowMs > 2000 ? 6 : 8,
    }[purpose];
    const animals: Burrower[] = ['marmot', ...neighbours.slice(0, decoys)];

    return {
      questions: range(count).map(() => ({
        holes: random.shuffle(range(holes).map(hole => animals[hole] ?? null)),
        waitMs: random.int(300, 1900),
        windowMs:
          purpose === 'lesson'
            ? Math.max(windowMs, SHORTEST_LESSON_WINDOW_MS)
            : windowMs,
      })),
      items: itemsInRuns(count, purpose === 'placement' ? count : run),
    };
  },
  phases: ({ waitMs, windowMs }) => [
    // A second pat on the last marmot is not a false start.
    { name: 'rest', ms: 400 },
    { name: 'wait', ms: waitMs, open: true },
    answerPhase(windowMs),
  ],
  ...pickOne(
    ({ holes }) => placesOf(holes),
    ({ holes }) => holes.indexOf('marmot'),
  ),
});

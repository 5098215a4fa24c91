import { range } from 'es-toolkit';
import { z } from 'zod';
import { answerPhase, pickOne } from '../answers';
import { defineStream } from '../define';
import type { Point } from '../geometry';
import { levelTable } from '../levelTable';
import { itemsInRuns, itemsOfRareAndCommon } from '../streams';

export const headings = ['left', 'right'] as const;
export type Heading = (typeof headings)[number];

export interface Shoal {
  middle: Heading;
  others: Heading;
  /** On each side. */
  neighbours: number;
  /** As a share of the middle fish. */
  neighbourSize: number;
  /** Where the row lies, from −1 to 1 of the room that it has each way. */
  drift: Point;
  waitMs: number;
  windowMs: number | null;
}

const settings = z.object({
  neighbours: z.int(),
  neighbourSize: z.number(),
  conflicts: z.int(),
  jump: z.number(),
  windowMs: z.int().nullable(),
});

const AGREEING = 8;
const LESSON_CONFLICTS = 2;

export const middleFish = defineStream<Shoal, z.infer<typeof settings>>({
  id: 'middle_fish',
  skillKey: 'attention',
  minAge: 4,
  view: 'stream',
  feedbackMs: 450,
  settings,
  levels: levelTable(
    ['neighbours', 'neighbourSize', 'conflicts', 'jump', 'windowMs'],
    [
      [1, 0.4, 4, 0, null],
      [1, 0.6, 4, 0, null],
      [2, 0.7, 4, 0, null],
      [2, 0.85, 4, 0, 3500],
      [2, 1, 4, 0, 2400],
      [2, 1, 6, 0, 2000],
      [2, 1, 6, 0, 1700],
      [2, 1, 8, 0, 1450],
      [2, 1, 8, 0, 1250],
      [2, 1, 8, 0.4, 1200],
      [2, 1, 8, 0.4, 1100],
      [2, 1, 8, 0.7, 1000],
      [3, 1, 8, 0.7, 1000],
      [3, 1, 8, 0.7, 950],
      [3, 1, 8, 0.7, 900],
      [3, 1, 8, 1, 880],
      [3, 1, 8, 1, 840],
      [3, 1, 8, 1, 800],
      [3, 1, 8, 1, 770],
      [3, 1, 8, 1, 740],
    ],
  ),
  deal({ conflicts, jump, ...look }, random, purpose) {
    const shoals = (count: number, conflict: boolean) =>
      random.shuffle(range(count)).map(turn => ({
        ...look,
        middle: headings[turn % 2],
        others: headings[(turn + Number(conflict)) % 2],
        drift: { x: random.real(-jump, jump), y: random.real(-jump, jump) },
        waitMs: random.int(400, 800),
      }));

    if (purpose === 'lesson') {
      const easyFirst = [false, true].flatMap(conflict =>
        shoals(LESSON_CONFLICTS, conflict),
      );
      return { questions: easyFirst, items: itemsInRuns(easyFirst.length, 2) };
    }
    const questions = random.shuffle([
      ...shoals(AGREEING, false),
      ...shoals(conflicts, true),
    ]);
    return {
      questions,
      // Neither following the neighbours nor going against them passes such a pair.
      items: itemsOfRareAndCommon(
        questions.map(({ middle, others }) => middle !== others),
        random,
      ),
    };
  },
  phases: ({ waitMs, windowMs }) => [
    { name: 'wait', ms: waitMs },
    answerPhase(windowMs),
  ],
  ...pickOne(
    () => headings,
    ({ middle }) => middle,
  ),
});

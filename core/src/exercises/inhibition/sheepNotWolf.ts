import { range, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Random } from '../../random';
import { answerPhase, pickOne } from '../answers';
import { defineStream } from '../define';
import { levelTable } from '../levelTable';
import { itemsOfRareAndCommon, windowFor } from '../streams';

export interface Visitor {
  wolf: boolean;
  /** How much fleece a wolf wears, from 0 to 2. */
  disguise: number;
  /** How many sheep came before it. */
  penned: number;
  waitMs: number;
  windowMs: number | null;
}

export const GATE = 'gate';

const settings = z.object({
  sheep: z.int(),
  windowMs: z.int(),
  disguise: z.int(),
});

const PRACTICE_WOLVES = 3;
const PLACEMENT_WOLVES = 2;

/** True for a wolf. Sheep come first, and the runs of sheep before the wolves are never all alike. */
function queueAtGate(sheep: number, wolves: number, random: Random) {
  const runs = [...range(wolves).map(() => 1), 0];
  for (let spare = sheep - wolves; spare > 1; spare--) {
    runs[random.int(0, wolves)]++;
  }
  const keepsUneven = (grown: number) =>
    uniq(range(wolves).map(run => runs[run] + (run === grown ? 1 : 0))).length >
    1;
  runs[random.pick(range(runs.length).filter(keepsUneven))]++;

  return runs.flatMap((length, run) => [
    ...range(length).map(() => false),
    ...(run < wolves ? [true] : []),
  ]);
}

export const sheepNotWolf = defineStream<Visitor, z.infer<typeof settings>>({
  id: 'sheep_not_wolf',
  skillKey: 'inhibition',
  minAge: 3,
  placementFromAge: 3,
  view: 'stream',
  feedbackMs: 420,
  settings,
  levels: levelTable(
    ['sheep', 'windowMs', 'disguise'],
    [
      [5, 3000, 0],
      [6, 2500, 0],
      [7, 2100, 0],
      [8, 1800, 0],
      [9, 1500, 0],
      [10, 1300, 0],
      [11, 1150, 0],
      [12, 1000, 0],
      [12, 920, 0],
      [13, 860, 0],
      [13, 860, 1],
      [14, 800, 1],
      [14, 760, 1],
      [15, 720, 1],
      [15, 680, 1],
      [15, 680, 2],
      [16, 640, 2],
      [16, 610, 2],
      [17, 580, 2],
      [17, 550, 2],
    ],
  ),
  deal({ sheep, windowMs, disguise }, random, purpose) {
    const visitors = (queue: boolean[]) =>
      queue.map((wolf, place) => ({
        wolf,
        disguise: wolf ? disguise : 0,
        penned: queue.slice(0, place).filter(earlier => !earlier).length,
        waitMs: place === 0 ? 800 : random.int(200, 450),
        windowMs: windowFor(purpose, windowMs),
      }));

    if (purpose === 'lesson') {
      return {
        questions: visitors([false, false, true, false]),
        items: [[1, 2]],
      };
    }
    if (purpose === 'placement') {
      const fewerSheep = Math.round(
        (sheep * PLACEMENT_WOLVES) / PRACTICE_WOLVES,
      );
      const queue = queueAtGate(fewerSheep, PLACEMENT_WOLVES, random);
      return { questions: visitors(queue), items: [range(queue.length)] };
    }
    const queue = queueAtGate(sheep, PRACTICE_WOLVES, random);
    return {
      questions: visitors(queue),
      items: itemsOfRareAndCommon(queue, random),
    };
  },
  phases: ({ waitMs, windowMs }) => [
    { name: 'wait', ms: waitMs },
    answerPhase(windowMs),
  ],
  ...pickOne(
    () => [GATE],
    ({ wolf }) => (wolf ? null : GATE),
  ),
});

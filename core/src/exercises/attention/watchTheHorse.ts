import { range } from 'es-toolkit';
import { z } from 'zod';
import type { Random } from '../../random';
import { answerPhase, pickOne, placesOf } from '../answers';
import { defineStream } from '../define';
import { levelTable } from '../levelTable';
import { itemsInRuns } from '../streams';

/** A run of even steps round the ring, ended by one leap. */
export interface Trot {
  marks: number;
  /** The mark from which each horse sets off. */
  starts: number[];
  steps: number;
  stepMs: number;
  leaper: number;
  /** How many marks the leap covers. */
  leap: number;
  /** How many times higher than a step it goes. */
  lift: number;
  windowMs: number;
}

export const TROT = 'trot';

const settings = z.object({
  horses: z.int(),
  marks: z.int(),
  leap: z.int(),
  lift: z.number(),
  stepMs: z.int(),
  mostSteps: z.int(),
  windowMs: z.int(),
});
type Settings = z.infer<typeof settings>;

const STAND_MS = 600;
const FEWEST_STEPS = 2;
const LESSON_STEPS = [3, 4, 5, 6];
const SHORTEST_WATCH_MS = 18_000;

/** The steps before each leap. No count comes twice, so there is no rhythm to learn. */
function waitsFor({ mostSteps, stepMs, windowMs }: Settings, random: Random) {
  const counts = random.shuffle(range(FEWEST_STEPS, mostSteps + 1));
  let taken = 0;
  for (let ms = 0; ms < SHORTEST_WATCH_MS; taken++) {
    ms += STAND_MS + counts[taken] * stepMs + windowMs;
  }
  return counts.slice(0, taken);
}

export const watchTheHorse = defineStream<Trot, Settings>({
  id: 'watch_the_horse',
  skillKey: 'attention',
  minAge: 3,
  view: 'motion',
  feedbackMs: 900,
  settings,
  levels: levelTable(
    ['horses', 'marks', 'leap', 'lift', 'stepMs', 'mostSteps', 'windowMs'],
    [
      [1, 14, 4, 6, 900, 11, 2700],
      [1, 14, 4, 5, 800, 11, 2400],
      [1, 16, 4, 4, 750, 13, 2100],
      [1, 16, 3, 4, 750, 14, 1900],
      [1, 18, 3, 3, 700, 16, 1700],
      [1, 20, 3, 2, 700, 17, 1600],
      [1, 20, 2, 2, 650, 19, 1600],
      [1, 22, 2, 1.5, 650, 20, 1500],
      [1, 24, 2, 1, 600, 22, 1400],
      [1, 28, 2, 1, 600, 22, 1300],
      [1, 32, 2, 1, 550, 24, 1200],
      [1, 36, 2, 1, 550, 24, 1100],
      [2, 14, 2, 1.5, 650, 20, 1500],
      [2, 16, 2, 1, 650, 20, 1400],
      [2, 18, 2, 1, 600, 22, 1300],
      [2, 20, 2, 1, 600, 22, 1250],
      [2, 22, 2, 1, 550, 24, 1200],
      [2, 24, 2, 1, 550, 24, 1100],
      [2, 28, 2, 1, 500, 27, 1050],
      [2, 32, 2, 1, 450, 30, 1000],
    ],
  ),
  deal(level, random, purpose) {
    const { horses, marks, leap, lift, stepMs, windowMs } = level;
    const waits =
      purpose === 'lesson'
        ? random.sample(LESSON_STEPS, 2)
        : waitsFor(level, random);
    let landings = range(horses).map(() => random.int(0, marks - 1));

    const questions = waits.map((steps, turn) => {
      const starts = landings;
      const leaper =
        purpose === 'lesson' ? turn % horses : random.int(0, horses - 1);
      landings = starts.map(
        (start, horse) =>
          (start + steps + (horse === leaper ? leap : 1)) % marks,
      );
      return { marks, starts, steps, stepMs, leaper, leap, lift, windowMs };
    });
    return { questions, items: itemsInRuns(questions.length, 1) };
  },
  phases: ({ steps, stepMs, windowMs }) => [
    { name: 'stand', ms: STAND_MS },
    { name: TROT, ms: steps * stepMs, open: true },
    answerPhase(windowMs),
  ],
  ...pickOne(
    ({ starts }) => placesOf(starts),
    ({ leaper }) => leaper,
  ),
});

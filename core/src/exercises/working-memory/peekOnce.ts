import { range, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { answerPhase, placesOf, tapsOn } from '../answers';
import { defineExercise } from '../define';
import { levelTable } from '../levelTable';
import { faces, toys, type Named } from '../tokens';
import { drawSnakes, type Snake } from './snakes';

export type BoxLabel = Named | Snake;

export interface PeekOnce {
  labels: BoxLabel[];
  /** The boxes place by place, before each tap. Every layout is drawn afresh, so a place says nothing about its box. */
  layouts: number[][];
}

/** From a tap until the boxes lie in their new places. */
export const PEEK_MS = 1000;

const settings = z.object({
  boxes: z.int(),
  labels: z.enum(['toys', 'faces', 'snakes']),
});

export const peekOnce = defineExercise<PeekOnce, z.infer<typeof settings>>({
  id: 'peek_once',
  skillKey: 'working_memory',
  minAge: 3,
  view: 'board',
  feedbackMs: 1100,
  moveMs: PEEK_MS,
  settings,
  levels: levelTable(
    ['boxes', 'labels'],
    [
      [2, 'toys'],
      [3, 'toys'],
      [4, 'toys'],
      [4, 'faces'],
      [5, 'toys'],
      [5, 'faces'],
      [6, 'toys'],
      [7, 'toys'],
      [7, 'faces'],
      [8, 'toys'],
      [8, 'faces'],
      [9, 'toys'],
      [9, 'faces'],
      [10, 'toys'],
      [7, 'snakes'],
      [8, 'snakes'],
      [9, 'snakes'],
      [10, 'snakes'],
      [11, 'snakes'],
      [12, 'snakes'],
    ],
  ),
  guessChance: ({ boxes }) =>
    range(boxes).reduce((chance, opened) => chance * (1 - opened / boxes), 1),
  ask: ({ boxes, labels }, random) => ({
    labels:
      labels === 'snakes'
        ? drawSnakes(boxes, random)
        : random.sample<Named>({ toys, faces }[labels], boxes),
    layouts: range(boxes).map(() => random.shuffle(range(boxes))),
  }),
  phases: () => [{ name: 'fill', ms: 1300 }, answerPhase()],
  targets: ({ layouts }, taps) => (layouts[taps.length] ?? []).map(String),
  judge({ labels }, taps) {
    if (uniqBy(taps, tap => tap.target).length < taps.length) {
      return 'wrong';
    }
    return taps.length === labels.length ? 'right' : null;
  },
  solve: ({ labels }) => tapsOn(placesOf(labels)),
});

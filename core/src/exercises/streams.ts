import { chunk, partition, range } from 'es-toolkit';
import type { Random } from '../random';
import type { Purpose } from './types';

/** Scores a stream in runs of neighbours: 1 where a question has three or more answers, 2 where it has two. */
export const itemsInRuns = (questionCount: number, run: number) =>
  chunk(range(questionCount), run);

/** Pairs each rare question with a common one, so that neither always tapping nor never tapping scores. */
export function itemsOfRareAndCommon(
  isRare: readonly boolean[],
  random: Random,
  firstScored = 0,
) {
  const [rare, common] = partition(
    range(firstScored, isRare.length),
    index => isRare[index],
  );
  const partners = random.sample(common, rare.length);
  return rare.map((index, place) => [index, partners[place]]);
}

/** Cuts a stream at random into so many runs, none of them empty, and gives their lengths. */
export function randomRuns(length: number, runs: number, random: Random) {
  const cuts = random
    .sample(range(1, length), runs - 1)
    .sort((first, second) => first - second);
  return [...cuts, length].map((end, run) => end - (cuts[run - 1] ?? 0));
}

const LESSON_WINDOW_MS = 2000;

/** A child may first meet a rule at a fast level, so a lesson leaves time to follow it. */
export const windowFor = (purpose: Purpose, windowMs: number | null) =>
  purpose === 'lesson' && windowMs !== null
    ? Math.max(windowMs, LESSON_WINDOW_MS)
    : windowMs;

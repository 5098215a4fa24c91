import { getWatchMs } from './trial/cue';
import type { SceneEntry } from './scene';

const MAX_WATCH_MS = 7000;
/** Level 1 can leave out part of an exercise's rule. */
const MIN_LEVEL = 2;

/** Lowers `level` until a question's watch phases are short, without changing the lesson. */
export function getDemonstrationLevel(
  { exercise, linesAt }: Pick<SceneEntry, 'exercise' | 'linesAt'>,
  level: number,
  seed: number,
) {
  function isTooLong(candidate: number) {
    const [question] = exercise.generate(candidate, seed, 'lesson').questions;
    return getWatchMs(exercise.phases(question)) > MAX_WATCH_MS;
  }

  let candidate = level;
  while (
    candidate > MIN_LEVEL &&
    linesAt(candidate - 1).lesson === linesAt(level).lesson &&
    isTooLong(candidate)
  ) {
    candidate--;
  }
  return candidate;
}

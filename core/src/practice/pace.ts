import { clamp } from 'es-toolkit';
import type { Exercise, Phase, Purpose, Verdict } from '../exercises';

/** Nobody reacts to a new question this fast, so an earlier touch was meant for the last one. */
export const SETTLE_MS = 200;
/** Touches closer together than this are two fingers or a bounce, and count once. */
export const TAP_GAP_MS = 120;

export const TITLE_MS = 1800;
export const STARS_MS = 2600;

export function feedbackMs(
  exercise: Exercise,
  purpose: Purpose,
  verdict: Verdict,
) {
  if (purpose === 'placement') {
    return Math.min(exercise.feedbackMs, 550);
  }
  return verdict === 'wrong' ? 500 : exercise.feedbackMs;
}

/** How long the right answer rests after `shown` of its taps. A long answer is replayed faster. */
export function shownTapMs(exercise: Exercise, taps: number, shown: number) {
  if (shown >= taps) {
    return exercise.continuous ? 650 : 1200;
  }
  return clamp(3600 / taps, 140, 600);
}

/** How long the hand takes over its next tap. It looks first, and stays within a deadline. */
export function demonstratedTapMs(phase: Phase, taps: number, made: number) {
  const unhurried = made === 0 ? 1700 : clamp(7000 / taps, 400, 950);
  return phase.ms ? Math.min(unhurried, (phase.ms * 0.6) / taps) : unhurried;
}

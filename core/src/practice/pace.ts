import { clamp } from 'es-toolkit';
import type { Exercise, Phase, Purpose, Verdict } from '../exercises';

/** Nobody reacts to a new question this fast, so an earlier touch was meant for the last one. */
export const SETTLE_MS = 200;
/** Touches closer together than this are two fingers or a bounce, and count once. */
export const TAP_GAP_MS = 120;

export const TITLE_MS = 1800;
export const STARS_MS = 2600;

const LAST_PRESCHOOL_LEVEL = 3;
/** The youngest players need longer to follow the hand. */
const getHandSlowdown = (level: number) =>
  level <= LAST_PRESCHOOL_LEVEL ? 1.5 : 1;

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
export function shownTapMs(
  exercise: Exercise,
  level: number,
  taps: number,
  shown: number,
) {
  const lastTapMs = exercise.continuous ? 650 : 1200;
  const baseMs = shown >= taps ? lastTapMs : clamp(3600 / taps, 140, 600);
  return baseMs * getHandSlowdown(level);
}

/** How long the hand takes over its next tap. It looks first, and stays within a deadline. */
export function demonstratedTapMs(
  phase: Phase,
  level: number,
  taps: number,
  made: number,
) {
  const baseMs = made === 0 ? 1700 : clamp(7000 / taps, 400, 950);
  const unhurried = baseMs * getHandSlowdown(level);
  return phase.ms ? Math.min(unhurried, (phase.ms * 0.6) / taps) : unhurried;
}

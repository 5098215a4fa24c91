import { clamp, round } from 'es-toolkit';
import { LEVEL_MAX, LEVEL_MIN } from '../skills';

export interface Standing {
  level: number;
  rollingAccuracy: number;
}

export interface Score {
  correct: number;
  total: number;
}

/** Between the two thresholds: from zero, two perfect exercises would lose two levels. */
export const STARTING_ACCURACY = 0.7;
const RAISE_FROM = 0.85;
const LOWER_BELOW = 0.6;

export const withinLevels = (level: number) =>
  clamp(level, LEVEL_MIN, LEVEL_MAX);

const stepFor = (accuracy: number) =>
  Number(accuracy >= RAISE_FROM) - Number(accuracy < LOWER_BELOW);

export function adaptLevel(
  { level, rollingAccuracy }: Standing,
  { correct, total }: Score,
): Standing {
  if (total === 0) {
    return { level, rollingAccuracy };
  }
  // Unrounded, 0.75 followed by 25% comes to 0.5999… and would lose a level.
  const accuracy = round(0.7 * rollingAccuracy + (0.3 * correct) / total, 6);
  return {
    level: withinLevels(level + stepFor(accuracy)),
    rollingAccuracy: accuracy,
  };
}

/** From one to three. `total` is 0 when the time ran out during the lesson, which is no poor result. */
export const starsFor = ({ correct, total }: Score) =>
  2 + (total === 0 ? 0 : stepFor(correct / total));

import { bySkill, createRandom } from '@unaga/core';
import { range } from 'es-toolkit';
import type { Performer } from './simulatedDevice';

/** How likely a child of this true level is to know an answer. The curve is an assumption, not data from children. */
export const chanceOfKnowing = (trueLevel: number, level: number) =>
  0.95 / (1 + Math.exp(-((trueLevel - level) / 1.5 + Math.log(3))));

const ITEM_MS = 11_000;
const GAIN_PER_EXERCISE = 0.09;

/** A child around the given level who improves a little with each exercise. */
export function learner(ability: number, seed: number): Performer {
  const random = createRandom(seed);
  const trueLevels = bySkill(() => ability + random.real(-2.5, 2.5));

  return {
    placementItem: ({ skillKey }, level) =>
      random.chance(chanceOfKnowing(trueLevels[skillKey], level) ** 2),
    timeBox({ skillKey }, level, ms) {
      trueLevels[skillKey] += GAIN_PER_EXERCISE;
      const chance = chanceOfKnowing(trueLevels[skillKey], level);
      return {
        ms,
        results: range(Math.ceil(ms / ITEM_MS)).map(() =>
          random.chance(chance),
        ),
      };
    },
  };
}

import { bandForAge } from '../bands';
import { bySkill, LEVEL_MIN, skillKeys } from '../skills';
import { withinLevels } from './adaptation';

export const ITEMS_PER_BLOCK = 6;
export const PLACEMENT_ITEMS = ITEMS_PER_BLOCK * skillKeys.length;

const startLevels = { little: 2, middle: 5, teen: 8 };

/** A test is the age it began at and whether each item was right. The rest follows from those. */
export interface PlacementAnswers {
  age: number;
  answers: readonly boolean[];
}

export function placementBlock(
  { age, answers }: PlacementAnswers,
  block: number,
) {
  const own = answers.slice(
    block * ITEMS_PER_BLOCK,
    (block + 1) * ITEMS_PER_BLOCK,
  );
  let nextLevel = startLevels[bandForAge(age)];
  let placedLevel = LEVEL_MIN;
  for (const right of own) {
    placedLevel = right ? Math.max(placedLevel, nextLevel) : placedLevel;
    nextLevel = withinLevels(nextLevel + (right ? 2 : -1));
  }
  return {
    skillKey: skillKeys[block],
    answered: own.length,
    nextLevel,
    placedLevel,
  };
}

export const currentBlock = ({ answers }: PlacementAnswers) =>
  Math.floor(answers.length / ITEMS_PER_BLOCK);

export const placementResults = (test: PlacementAnswers) =>
  bySkill(skill => placementBlock(test, skillKeys.indexOf(skill)).placedLevel);

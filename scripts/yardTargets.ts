import { leastTouchSize } from '@unaga/core';
import { explore } from '@unaga/core/exercises/explore';
import { freeTheCart } from '@unaga/core/exercises/planning/freeTheCart';
import {
  isFree,
  planOf,
  pushesIn,
  type Yard,
} from '@unaga/core/exercises/planning/yard';
import {
  getPushAreas,
  getYardLayout,
  type YardLayout,
} from '../client/src/screens/exercises/planning/pushAreas';

const phoneStages = [
  { width: 320, height: 408 },
  { width: 360, height: 480 },
  { width: 375, height: 500 },
  { width: 390, height: 600 },
  { width: 412, height: 600 },
];

function hasSmallTarget(yard: Yard, layout: YardLayout, level: number) {
  const areas = getPushAreas(yard, layout, level).filter(area => area.isLegal);
  return areas.some(
    ({ touchRect: { left, top, right, bottom } }) =>
      Math.round(Math.min(right - left, bottom - top)) <
      leastTouchSize(level, areas.length),
  );
}

/** Whether every legal push has the level's minimum touch size, in every state that a player can reach from `start`. */
export function hasFullSizeTargets(start: Yard, level: number) {
  const tightLayouts = phoneStages
    .map(stage => getYardLayout(stage, start.size, level))
    .filter(({ cellSize }) => cellSize < leastTouchSize(level, 1));
  if (tightLayouts.length === 0) {
    return true;
  }
  const { moves, spareMoves } = freeTheCart.settingsAt(level);
  return explore(start, {
    keyOf: planOf,
    stepsFrom: yard => pushesIn(yard).filter(({ state }) => !isFree(state)),
  })
    .filter(node => node.moves.length < moves + spareMoves)
    .every(({ state }) =>
      tightLayouts.every(layout => !hasSmallTarget(state, layout, level)),
    );
}

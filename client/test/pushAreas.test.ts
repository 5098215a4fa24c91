import { freeTheCart } from '@unaga/core/exercises/planning/freeTheCart';
import { planOf, yardOf } from '@unaga/core/exercises/planning/yard';
import { range } from 'es-toolkit';
import { hasFullSizeTargets } from '../../scripts/yardTargets';
import {
  getPushAreas,
  getYardLayout,
} from '../src/screens/exercises/planning/pushAreas';

const smallStage = { width: 320, height: 408 };

const getTouchRect = (rows, name, level = 1) =>
  getPushAreas(
    yardOf(rows.join('')),
    getYardLayout(smallStage, rows.length, level),
    level,
  ).find(area => area.name === name).touchRect;

it('expands adjacent targets away from each other', () => {
  const rows = ['....', 'aa..', 'bb..', '....'];
  expect(getTouchRect(rows, 'A')).toMatchObject({ top: 48, bottom: 144 });
  expect(getTouchRect(rows, 'B')).toMatchObject({ top: 144, bottom: 240 });
});

it('expands a target in the last column into the right margin', () => {
  const rect = getTouchRect(['aabc', '..bc', '....', '....'], 'C');
  expect(rect).toMatchObject({ left: 216, right: 312 });
});

it('stops expanding at the edge of the stage', () => {
  const rect = getTouchRect(['b...', 'b...', '....', '.aa.'], 'B');
  expect(rect).toMatchObject({ left: -8, right: 88 });
});

it('does not expand a target that has the minimum size', () => {
  const rect = getTouchRect(['aa..', '....', '....', '....'], 'A', 5);
  expect(rect).toEqual({ left: 0, top: 0, right: 144, bottom: 72 });
});

it('rejects a level 1 yard with a target between two others', () => {
  const yard = yardOf(['bb..', 'aa..', 'cc..', '....'].join(''));
  expect(hasFullSizeTargets(yard, 1)).toBe(false);
});

it.each([1, 2, 3, 4])('gives every push at level %i its full size', level => {
  const undersized = range(60)
    .map(seed => freeTheCart.generate(level, seed).questions[0])
    .filter(yard => !hasFullSizeTargets(yard, level));
  expect(undersized.map(planOf)).toEqual([]);
});

import { yardOf } from '@unaga/core/exercises/planning/yard';
import { getPushAreas } from '../src/screens/exercises/planning/pushAreas';

const smallPhone = { cellSize: 72, minTouchSize: 96, margin: 16 };

const getTouchRect = (rows, name, options = smallPhone) =>
  getPushAreas(yardOf(rows.join('')), options).find(area => area.name === name)
    .touchRect;

it('expands a target to at least minTouchSize', () => {
  const rect = getTouchRect(['aa..', '....', 'bb..', '....'], 'B');
  expect(rect.bottom - rect.top).toBeGreaterThanOrEqual(96);
});

it('expands adjacent targets away from each other', () => {
  const rows = ['....', 'aa..', 'bb..', '....'];
  expect(getTouchRect(rows, 'A')).toMatchObject({ top: 48, bottom: 144 });
  expect(getTouchRect(rows, 'B')).toMatchObject({ top: 144, bottom: 240 });
});

it('stops expanding at the margin', () => {
  const rect = getTouchRect(['aa..', '....', '....', '....'], 'A');
  expect(rect).toMatchObject({ left: -16, top: -16 });
});

it('does not expand a target when cellSize is at least minTouchSize', () => {
  const rect = getTouchRect(['aa..', '....', '....', '....'], 'A', {
    ...smallPhone,
    cellSize: 100,
  });
  expect(rect).toEqual({ left: 0, top: 0, right: 200, bottom: 100 });
});

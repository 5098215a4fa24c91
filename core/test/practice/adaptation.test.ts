import { adaptLevel, STARTING_ACCURACY, starsFor } from '@unaga/core';
import fc from 'fast-check';
import { anyAccuracy, anyLevel, anyScore, holds } from '../support/properties';

it.each([
  [5, 0.8, 10, 10, 6, 0.86],
  [5, 0.75, 1, 4, 5, 0.6],
  [5, 0.85, 17, 20, 6, 0.85],
  [5, 0.6, 1, 2, 4, 0.57],
  [5, STARTING_ACCURACY, 9, 9, 5, 0.79],
  [20, 1, 3, 3, 20, 1],
  [1, 0, 0, 3, 1, 0],
  [5, 0.9, 0, 0, 5, 0.9],
])(
  'takes level %d at %d with %d of %d to level %d at %d',
  (level, rollingAccuracy, correct, total, newLevel, newAccuracy) => {
    expect(adaptLevel({ level, rollingAccuracy }, { correct, total })).toEqual({
      level: newLevel,
      rollingAccuracy: newAccuracy,
    });
  },
);

it('moves at most one level, within 1 to 20, by the stored accuracy', () => {
  holds(
    fc.property(
      anyLevel,
      anyAccuracy,
      anyScore,
      (level, rollingAccuracy, score) => {
        const after = adaptLevel({ level, rollingAccuracy }, score);
        expect(after.rollingAccuracy).toBeCloseTo(
          0.7 * rollingAccuracy + 0.3 * (score.correct / score.total),
          5,
        );
        expect(after.level === level + 1).toBe(
          after.rollingAccuracy >= 0.85 && level < 20,
        );
        expect(after.level === level - 1).toBe(
          after.rollingAccuracy < 0.6 && level > 1,
        );
        expect(Math.abs(after.level - level)).toBeLessThanOrEqual(1);
      },
    ),
  );
});

it.each([
  [0, 0, 2],
  [0, 9, 1],
  [5, 9, 1],
  [6, 10, 2],
  [16, 20, 2],
  [17, 20, 3],
])('gives %d of %d %d stars', (correct, total, stars) => {
  expect(starsFor({ correct, total })).toBe(stars);
});

import { simulateBlindPlayers } from '../../../test/simulation/blind';
import { simulateChildren } from '../../../test/simulation/children';
import { picksAmongThree, realTrials } from '../../../test/simulation/trials';

// A short run of `npm run simulate`, so that a change to an exercise cannot spoil the fit unnoticed.
const trials = realTrials(2);

it('places simulated children well and keeps their practice within reach', () => {
  const { figures } = simulateChildren(trials, 120, 2);
  expect(figures.placementError).toBeLessThan(
    simulateChildren(picksAmongThree, 60, 2).figures.placementError / 2,
  );
  expect(figures.misplaced).toBeLessThanOrEqual(0.03);
  expect(figures.tooHardEarly).toBeLessThanOrEqual(0.1);
  expect(figures.inBand).toBeGreaterThanOrEqual(0.95);
  expect(figures.weeksCovered).toBe(1);
  expect(figures.blockSeconds).toBeLessThanOrEqual(120);
});

it('lets no blind player keep a level above 2', () => {
  expect(
    Math.max(...Object.values(simulateBlindPlayers(trials, [4, 12], 2))),
  ).toBeLessThanOrEqual(2);
});

import fc from 'fast-check';

/** Seeded, so that a failure can be run again. */
export const holds = (property, numRuns = 500) =>
  fc.assert(property, { seed: 20270107, numRuns });

export const anyLevel = fc.integer({ min: 1, max: 20 });
export const anyAge = fc.integer({ min: 3, max: 17 });
export const anyAccuracy = fc
  .integer({ min: 0, max: 1_000_000 })
  .map(millionths => millionths / 1_000_000);
export const anyScore = fc
  .integer({ min: 1, max: 60 })
  .chain(total =>
    fc.record({ total: fc.constant(total), correct: fc.nat(total) }),
  );

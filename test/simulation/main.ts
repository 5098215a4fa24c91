import { parseArgs } from 'node:util';
import { mapValues, range, round } from 'es-toolkit';
import { z } from 'zod';
import { simulateBlindPlayers } from './blind';
import { simulateChildren, WEEKS } from './children';
import { picksAmongThree, realTrials } from './trials';

const { values } = parseArgs({
  options: {
    seed: { type: 'string' },
    children: { type: 'string' },
    json: { type: 'boolean' },
  },
});
const options = z
  .object({
    seed: z.coerce.number().int().default(1),
    children: z.coerce.number().int().min(3).default(3000),
  })
  .safeParse(values);
if (!options.success) {
  console.error(z.prettifyError(options.error));
  process.exit(2);
}
const { seed, children } = options.data;

const trials = realTrials(seed);
const ours = simulateChildren(trials, children, seed);
const baseline = simulateChildren(picksAmongThree, children, seed);

if (values.json) {
  console.log(
    JSON.stringify({ ours: ours.figures, baseline: baseline.figures }, null, 2),
  );
} else {
  const rounded = figures =>
    mapValues(figures, figure => figure && round(figure, 3));
  console.log(
    `${children} simulated children for ${WEEKS} weeks, seed ${seed}`,
  );
  console.table(
    mapValues(ours.figures, (figure, key) =>
      rounded({ ours: figure, baseline: baseline.figures[key] }),
    ),
  );
  console.log('Each placement block');
  console.table(mapValues(ours.blocks, rounded));
  console.log('The highest level that a blind player keeps in any skill');
  console.table(simulateBlindPlayers(trials, range(3, 16), seed));
}

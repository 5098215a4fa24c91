import { createRandom } from '@unaga/core';
import { countBy, range, sumBy } from 'es-toolkit';

const SEEDS = 4096;
const DRAWS = 12;

/** Chi-square over its degrees of freedom: near 1 when all `kinds` are equally likely. */
function unevenness(outcomes, kinds) {
  const expected = outcomes.length / kinds;
  const counts = Object.values(countBy(outcomes, String));
  return (
    (sumBy(counts, count => count ** 2) / expected - outcomes.length) /
    (kinds - 1)
  );
}

describe.each([
  ['a two-way int', 2, random => random.int(0, 1)],
  ['a four-way pick', 4, random => random.pick(['a', 'b', 'c', 'd'])],
  ['a shuffle of two', 2, random => random.shuffle([0, 1]).join('')],
  ['a shuffle of three', 6, random => random.shuffle([0, 1, 2]).join('')],
  ['an even chance', 2, random => random.chance(0.5)],
])('%s', (_, kinds, draw) => {
  it.each([0, 1_234_567_890])(
    'says nothing of the same draw under the next seeds, from seed %d',
    first => {
      const runs = range(first, first + SEEDS).map(seed => {
        const random = createRandom(seed);
        return range(DRAWS).map(() => draw(random));
      });
      const worst = Math.max(
        ...[1, 2, 3, 4].flatMap(lag =>
          range(DRAWS).map(turn =>
            unevenness(
              runs.slice(lag).map((run, seed) => [runs[seed][turn], run[turn]]),
              kinds ** 2,
            ),
          ),
        ),
      );
      expect(worst).toBeLessThan(10);
    },
  );
});

it('repeats itself from the same seed', () => {
  const [one, other] = [7, 7].map(seed =>
    createRandom(seed).shuffle(range(30)),
  );
  expect(one).toEqual(other);
});

it('refuses to draw from nothing', () => {
  expect(() => createRandom(1).pick([])).toThrow(RangeError);
  expect(() => createRandom(1).sample([1], 2)).toThrow(RangeError);
});

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** Both ends included. */
  int(min: number, max: number): number;
  real(min: number, max: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  /** Distinct items, in random order. */
  sample<Item>(items: readonly Item[], count: number): Item[];
  shuffle<Item>(items: readonly Item[]): Item[];
  /** A seed for an independent generator. */
  seed(): number;
}

/**
 * One word of the generator's state, by SplitMix32. The generator is linear,
 * so without this scrambling its low bits would follow a pattern from one seed to the next.
 */
function stateWord(seed: number, place: number) {
  /* eslint-disable no-bitwise */
  let word = (seed + Math.imul(place, 0x9e3779b9)) | 0;
  word = Math.imul(word ^ (word >>> 16), 0x21f0aaad);
  word = Math.imul(word ^ (word >>> 15), 0x735a2d97);
  return word ^ (word >>> 15);
  /* eslint-enable no-bitwise */
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plusFromState(
    [1, 2, 3, 4].map(place => stateWord(seed, place)),
  );

  function int(min: number, max: number) {
    if (max < min) {
      throw new RangeError(`No number lies from ${min} to ${max}`);
    }
    return uniformInt(generator, min, max);
  }

  function sample<Item>(items: readonly Item[], count: number) {
    if (count > items.length) {
      throw new RangeError(`Cannot draw ${count} of ${items.length} items`);
    }
    const pool = [...items];
    for (let place = 0; place < count; place++) {
      const drawn = int(place, pool.length - 1);
      [pool[place], pool[drawn]] = [pool[drawn], pool[place]];
    }
    return pool.slice(0, count);
  }

  return {
    int,
    sample,
    real: (min, max) => min + uniformFloat64(generator) * (max - min),
    chance: probability => uniformFloat64(generator) < probability,
    pick: items => items[int(0, items.length - 1)],
    shuffle: items => sample(items, items.length),
    seed: () => int(0, 0x7fffffff),
  };
}

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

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

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds open with nearly the same numbers until the state is mixed.
  generator.jump();

  const int = (min: number, max: number) => uniformInt(generator, min, max);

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

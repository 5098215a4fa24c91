import { range, zip } from 'es-toolkit';
import type { Random } from '../../random';
import { inks, type Ink, type Shape } from '../figures';
import { hangingShapes } from './clearFigures';

/** A large sail, a small charm hanging from it, and bows on a left and a right tail. */
export interface Kite {
  sailShape: Shape;
  sailInk: Ink;
  charmShape: Shape;
  charmInk: Ink;
  bows: Pair<number>;
}

export type KiteFeature = keyof Kite;
export type KiteRelation =
  'sameShape' | 'sameInk' | 'sameBows' | 'bowTotal' | 'bowGap';

type Pair<Value> = [Value, Value];

const unlikeInks: Ink[][] = [
  ['blue', 'orange', 'green'],
  ['violet', 'red', 'yellow'],
];
const bowCounts = [1, 2, 3, 4];
const MOST_BOWS = 5;
/** Fewer than the kites, so that a repeated part is no sign of the odd one. */
const KINDS = 4;

/** Kites of which the first alone differs in the `odd` features. Each `noisy` feature varies too, but in groups of two or more. */
export function kitesByFeature(
  count: number,
  odd: readonly KiteFeature[],
  noisy: readonly KiteFeature[],
  random: Random,
): Kite[] {
  function valuesOf<Value>(feature: KiteFeature, values: Value[]) {
    if (noisy.includes(feature)) {
      const groups = random.int(2, Math.floor(count / 2));
      return random.shuffle(range(count).map(kite => values[kite % groups]));
    }
    return range(count).map(
      kite => values[kite === 0 && odd.includes(feature) ? 1 : 0],
    );
  }

  // Sails and charms share no value, so no kite stands out by matching itself.
  const someShapes = random.shuffle(hangingShapes);
  const someInks = random.shuffle(unlikeInks).flatMap(random.shuffle);
  const sailShapes = valuesOf('sailShape', someShapes);
  const charmShapes = valuesOf('charmShape', someShapes.slice(3));
  const sailInks = valuesOf('sailInk', someInks);
  const charmInks = valuesOf('charmInk', someInks.slice(3));
  const bows = valuesOf('bows', random.shuffle([1, 3, MOST_BOWS]));

  return range(count).map(kite => ({
    sailShape: sailShapes[kite],
    sailInk: sailInks[kite],
    charmShape: charmShapes[kite],
    charmInk: charmInks[kite],
    bows: [bows[kite], bows[kite]],
  }));
}

type Trait<Value> = (pair: Pair<Value>) => unknown;

const first: Trait<unknown> = pair => pair[0];
const second: Trait<unknown> = pair => pair[1];
const same: Trait<unknown> = ([one, other]) => one === other;
const total: Trait<number> = ([left, right]) => left + right;
const gap: Trait<number> = ([left, right]) => Math.abs(left - right);
const longer: Trait<number> = ([left, right]) => Math.sign(left - right);

const figureTraits = [first, second, same];
const bowTraits = [...figureTraits, total, gap, longer];

/** The one pair that shares its value of a trait with no other, if there is just one. */
function singledOut<Value>(pairs: Pair<Value>[], trait: Trait<Value>) {
  const values = pairs.map(trait);
  const alone = range(pairs.length).filter(
    place =>
      values.indexOf(values[place]) === values.lastIndexOf(values[place]),
  );
  return alone.length === 1 ? alone[0] : null;
}

/**
 * Kites of which the first alone breaks a relation between two parts.
 * In so many `decoys` of the other pairs of parts the kites vary too, but none stands out.
 */
export function kitesByRelation(
  count: number,
  relation: KiteRelation,
  decoys: number,
  random: Random,
): Kite[] {
  const figures = ['sameShape', 'sameInk'];
  const ruled = figures.includes(relation) ? relation : 'bows';
  const decoyed = random.sample(
    [...figures, 'bows'].filter(parts => parts !== ruled),
    decoys,
  );

  function pairsOf<Value>(
    parts: string,
    pool: readonly Value[],
    traits: Trait<Value>[],
    partnerOf = (value: Value) => value,
    strayPartners = (value: Value) => pool.filter(other => other !== value),
  ): Pair<Value>[] {
    const values = random.shuffle(pool);
    const spread = range(count).map(kite => values[kite % KINDS]);
    const singlesOutOnly = (kite: number | null) => (pairs: Pair<Value>[]) =>
      traits.every(trait => [null, kite].includes(singledOut(pairs, trait)));

    if (parts === ruled) {
      const broken = spread.flatMap((value, odd) => {
        const others = spread.filter((_, kite) => kite !== odd);
        return strayPartners(value).map(stray =>
          zip([value, ...others], [stray, ...others.map(partnerOf)]),
        );
      });
      return random.pick(broken.filter(singlesOutOnly(0)));
    }
    if (decoyed.includes(parts)) {
      const partlySwapped = [1, 2, 3].map(swapped =>
        zip(spread, [
          ...spread.slice(1, swapped),
          spread[0],
          ...spread.slice(swapped),
        ]),
      );
      return random.shuffle(
        random.pick(partlySwapped.filter(singlesOutOnly(null))),
      );
    }
    return spread.map(() => [values[0], values[0]]);
  }

  function bowPairs() {
    switch (relation) {
      case 'bowTotal':
        return pairsOf(
          'bows',
          bowCounts,
          bowTraits,
          left => MOST_BOWS - left,
          left =>
            bowCounts.filter(right => Math.abs(left + right - MOST_BOWS) === 1),
        );
      case 'bowGap':
        return pairsOf(
          'bows',
          bowCounts,
          bowTraits,
          left => left + 1,
          left => [left + 2].filter(right => right <= MOST_BOWS),
        );
      default:
        return pairsOf('bows', bowCounts, bowTraits);
    }
  }

  return zip(
    pairsOf<Shape>('sameShape', hangingShapes, figureTraits),
    pairsOf<Ink>('sameInk', inks, figureTraits),
    bowPairs(),
  ).map(([[sailShape, charmShape], [sailInk, charmInk], bows]) => ({
    sailShape,
    sailInk,
    charmShape,
    charmInk,
    bows,
  }));
}

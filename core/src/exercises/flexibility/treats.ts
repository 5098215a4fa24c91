import { range, without } from 'es-toolkit';
import type { Random } from '../../random';

type Feature = 'food' | 'ink' | 'shape' | 'count' | 'plate';

/** Which of its four looks each feature in play takes. */
export type Treat = Partial<Record<Feature, number>>;

export interface Favourite {
  feature: Feature;
  look: number;
}

export interface Serving {
  treats: Treat[];
  favourite: Favourite;
  liked: number;
  /** The dish that the favourite before this one would have picked. */
  former: number | null;
}

interface Menu {
  features: number;
  shiftsFeature: boolean;
  dishes: number;
}

const LOOKS = 4;
const biscuitFeatures: Feature[] = ['ink', 'shape', 'count', 'plate'];

/** A spell of servings for each length, each with a favourite other than the one before. */
export function serveSpells(
  lengths: number[],
  { features: count, shiftsFeature, dishes }: Menu,
  random: Random,
): Serving[][] {
  const features: Feature[] =
    count === 1 ? ['food'] : biscuitFeatures.slice(0, count);
  const looks = random.sample(range(LOOKS), dishes);

  function favouriteAfter(old?: Favourite): Favourite {
    if (old && !shiftsFeature) {
      return { ...old, look: random.pick(without(looks, old.look)) };
    }
    return {
      feature: random.pick(features.filter(one => one !== old?.feature)),
      look: random.pick(looks),
    };
  }

  /** Every look is on one dish. The liked dish lacks the old favourite, and shares only the new one with `unlike`. */
  function serve(favourite: Favourite, old?: Favourite, unlike?: Treat) {
    const liked = random.int(0, dishes - 1);
    const treats: Treat[] = range(dishes).map(() => ({}));
    for (const feature of features) {
      const isFree = (look: number) =>
        look !== unlike?.[feature] &&
        (feature !== old?.feature || look !== old.look);
      const own =
        feature === favourite.feature
          ? favourite.look
          : random.pick(looks.filter(isFree));
      const others = random.shuffle(without(looks, own));
      treats.forEach((treat, dish) => {
        treat[feature] = dish === liked ? own : others.pop();
      });
    }
    const former = old
      ? treats.findIndex(treat => treat[old.feature] === old.look)
      : null;
    return { treats, favourite, liked, former };
  }

  const spells: Serving[][] = [];
  for (const length of lengths) {
    const old = spells.at(-1)?.[0].favourite;
    const favourite = favouriteAfter(old);
    const spell = [serve(favourite, old)];
    while (spell.length < length) {
      const { treats, liked } = spell[spell.length - 1];
      spell.push(serve(favourite, old, treats[liked]));
    }
    spells.push(spell);
  }
  return spells;
}

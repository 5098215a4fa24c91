import { chunk, range, uniq, without } from 'es-toolkit';
import { z } from 'zod';
import type { Random } from '../../random';
import { answerPhase, placesOf, tapsOn } from '../answers';
import { defineExercise } from '../define';
import { levelTable } from '../levelTable';

/** Plainest first. */
export const gerFeatures = ['roof', 'animal', 'door', 'yard', 'flags'] as const;

export type GerFeature = (typeof gerFeatures)[number];

/** Which of its six looks each feature in play takes. */
export type Ger = Partial<Record<GerFeature, number>>;

export interface Camp {
  gers: Ger[];
  /** Taps already made for the child. Every two are a pair. */
  given: number[];
  windowMs: number | null;
}

export interface Likeness {
  pair: number[];
  feature: GerFeature;
  look: number;
}

const settings = z.object({
  given: z.int(),
  pairs: z.int(),
  gers: z.int(),
  features: z.int(),
  pairMs: z.int().nullable(),
});

const LOOKS = 6;

const pairsAmong = (count: number) =>
  range(count).flatMap(later => range(later).map(earlier => [earlier, later]));

const likenessesOf = (gers: Ger[]): Likeness[] =>
  pairsAmong(gers.length).flatMap(pair =>
    gerFeatures.flatMap(feature => {
      const look = gers[pair[0]][feature];
      return look !== undefined && look === gers[pair[1]][feature]
        ? [{ pair, feature, look }]
        : [];
    }),
  );

/** Where these taps leave the child. A pair is a slip if its gers share nothing, or were paired before. */
export function pairingAfter({ gers, given }: Camp, taps: readonly string[]) {
  const picks = [...given, ...taps.map(Number)];
  const held = picks.length % 2 === 1 ? picks.pop() : undefined;
  const all = likenessesOf(gers);
  const found = uniq(
    chunk(picks, 2).flatMap(made =>
      all.filter(({ pair }) => pair.every(ger => made.includes(ger))),
    ),
  );
  return {
    found,
    left: without(all, ...found),
    held,
    slipped: found.length < picks.length / 2,
  };
}

/** Each pair reuses a ger of an earlier one, which must then be seen in a new way. */
function chainOfPairs(gers: number, length: number, random: Random) {
  const free = random.shuffle(pairsAmong(gers));
  const chain = free.splice(0, 1);
  while (chain.length < length) {
    const used = chain.flat();
    const next = free.findIndex(pair => pair.some(ger => used.includes(ger)));
    chain.push(...free.splice(next, 1));
  }
  return chain;
}

const targetsOf = (taps: readonly { target: string }[]) =>
  taps.map(({ target }) => target);

export const anotherWay = defineExercise<Camp, z.infer<typeof settings>>({
  id: 'another_way',
  skillKey: 'flexibility',
  minAge: 4,
  view: 'set',
  feedbackMs: 1300,
  settings,
  levels: levelTable(
    ['given', 'pairs', 'gers', 'features', 'pairMs'],
    [
      [3, 2, 3, 2, null],
      [2, 2, 3, 2, null],
      [2, 2, 3, 3, null],
      [0, 2, 3, 2, null],
      [0, 2, 3, 3, null],
      [0, 2, 4, 3, null],
      [0, 2, 4, 4, null],
      [0, 3, 4, 4, 10000],
      [0, 3, 4, 5, 9000],
      [0, 3, 5, 5, 8500],
      [0, 4, 5, 5, 7500],
      [0, 4, 5, 5, 6300],
      [0, 4, 6, 5, 6300],
      [0, 4, 6, 5, 5600],
      [0, 5, 6, 5, 5200],
      [0, 5, 6, 5, 4700],
      [0, 5, 6, 5, 4300],
      [0, 5, 6, 5, 3900],
      [0, 5, 6, 5, 3600],
      [0, 5, 6, 5, 3300],
    ],
  ),
  guessChance: ({ given, pairs, gers }) =>
    given % 2 === 1
      ? 1 / (gers - 1)
      : range(pairs - given / 2).reduce(
          (chance, left) => (chance * (left + 1)) / pairsAmong(gers).length,
          1,
        ),
  ask({ given, pairs, gers: count, features, pairMs }, random) {
    const chain = chainOfPairs(count, pairs, random);
    const gers: Ger[] = range(count).map(() => ({}));
    random.shuffle(gerFeatures.slice(0, features)).forEach((feature, link) => {
      const looks = random.sample(range(LOOKS), count);
      const pair = chain.at(link);
      gers.forEach((ger, place) => {
        ger[feature] = looks[pair?.includes(place) ? pair[0] : place];
      });
    });

    const [first, second] = chain;
    const [shared] = first.filter(ger => second.includes(ger));
    return {
      gers,
      given: [...first, shared].slice(0, given),
      windowMs: pairMs && pairMs * pairs,
    };
  },
  phases: ({ windowMs }) => [answerPhase(windowMs)],
  targets(camp, taps) {
    const { held } = pairingAfter(camp, targetsOf(taps));
    return placesOf(camp.gers)
      .filter(ger => ger !== held)
      .map(String);
  },
  judge(camp, taps, expired) {
    const { left, slipped } = pairingAfter(camp, targetsOf(taps));
    if (!slipped && left.length === 0) {
      return 'right';
    }
    return slipped || expired ? 'wrong' : null;
  },
  solve(camp) {
    const { left, held } = pairingAfter(camp, []);
    return tapsOn(left.flatMap(({ pair }) => pair).filter(ger => ger !== held));
  },
});

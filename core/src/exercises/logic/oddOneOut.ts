import { difference } from 'es-toolkit';
import { z } from 'zod';
import type { Random } from '../../random';
import { answerPhase, pickOne, placesOf } from '../answers';
import { defineExercise } from '../define';
import { levelTable } from '../levelTable';
import {
  kitesByFeature,
  kitesByRelation,
  type Kite,
  type KiteFeature,
  type KiteRelation,
} from './kites';

export interface OddOneOut {
  kites: Kite[];
  odd: number;
  /** What the other kites have in common. */
  reasons: (KiteFeature | KiteRelation)[];
}

const settings = z.object({
  kites: z.int(),
  rule: z.enum(['whole', 'sail', 'detail', 'match', 'count', 'mixed']),
  /** How many things vary without deciding anything. */
  noise: z.int(),
});
type Settings = z.infer<typeof settings>;

const sailFeatures: KiteFeature[] = ['sailShape', 'sailInk'];
const detailFeatures: KiteFeature[] = ['charmShape', 'charmInk', 'bows'];
const matches: KiteRelation[] = ['sameShape', 'sameInk', 'sameBows'];
const counts: KiteRelation[] = ['bowTotal', 'bowGap'];
const relations = {
  match: matches,
  count: counts,
  // Counts are listed three times, so that two thirds of the questions are of the harder kind.
  mixed: [...matches, ...counts, ...counts, ...counts],
};

/** The relation that a question is about, or undefined where it is about features. */
export const findRelation = ({ reasons }: OddOneOut) =>
  relations.mixed.find(relation => reasons.includes(relation));

export const isRelation = (
  rule: Settings['rule'],
): rule is keyof typeof relations => rule in relations;

function oddKiteFirst({ kites, rule, noise }: Settings, random: Random) {
  if (isRelation(rule)) {
    const relation = random.pick(relations[rule]);
    return {
      reasons: [relation],
      kites: kitesByRelation(kites, relation, noise, random),
    };
  }
  const reasons =
    rule === 'whole'
      ? sailFeatures
      : [random.pick(rule === 'sail' ? sailFeatures : detailFeatures)];
  const boldestFirst = [sailFeatures, detailFeatures].flatMap(random.shuffle);
  const noisy = difference(boldestFirst, reasons).slice(0, noise);
  return { reasons, kites: kitesByFeature(kites, reasons, noisy, random) };
}

export const oddOneOut = defineExercise<OddOneOut, Settings>({
  id: 'odd_one_out',
  skillKey: 'logic',
  minAge: 3,
  placementFromAge: 3,
  view: 'pick',
  feedbackMs: 1400,
  settings,
  levels: levelTable(
    ['kites', 'rule', 'noise'],
    [
      [4, 'whole', 0],
      [4, 'sail', 0],
      [4, 'detail', 0],
      [5, 'detail', 0],
      [4, 'sail', 1],
      [5, 'detail', 1],
      [5, 'sail', 2],
      [5, 'detail', 2],
      [6, 'detail', 3],
      [6, 'detail', 4],
      [5, 'match', 0],
      [5, 'match', 1],
      [6, 'match', 1],
      [5, 'match', 2],
      [6, 'match', 2],
      [6, 'count', 0],
      [6, 'count', 1],
      [6, 'mixed', 1],
      [5, 'mixed', 2],
      [6, 'mixed', 2],
    ],
  ),
  guessChance: ({ kites }) => 1 / kites,
  ask(level, random) {
    const { reasons, kites: inOrder } = oddKiteFirst(level, random);
    const kites = random.shuffle(inOrder);
    return { kites, odd: kites.indexOf(inOrder[0]), reasons };
  },
  phases: () => [answerPhase()],
  ...pickOne(
    ({ kites }) => placesOf(kites),
    ({ odd }) => odd,
  ),
});

import { isEqual, range, without } from 'es-toolkit';
import { z } from 'zod';
import type { Random } from '../../random';
import { answerPhase, pickOne, placesOf } from '../answers';
import { defineStream } from '../define';
import type { Ink, Shape } from '../figures';
import { levelTable } from '../levelTable';
import { itemsInRuns, randomRuns, windowFor } from '../streams';
import type { Purpose } from '../types';

export interface SortCard {
  ink: Ink;
  shape: Shape;
  count: number;
}

export type SortRule = keyof SortCard;

/**
 * How hard the other rule pulls, weakest first: cards and baskets show only the feature that counts,
 * only the baskets do, the colour lies behind the shape, or the shape itself is coloured.
 */
export const clashes = ['none', 'cards', 'behind', 'full'] as const;

export interface Sorting {
  card: SortCard;
  baskets: SortCard[];
  rule: SortRule;
  clash: (typeof clashes)[number];
  /** Before the card comes, the baskets spell the rule out. */
  announced: boolean;
  cueMs: number;
  windowMs: number | null;
}

const settings = z.object({
  clash: z.enum(clashes),
  rules: z.int(),
  announces: z.boolean(),
  cards: z.int(),
  switches: z.int(),
  cueMs: z.int(),
  windowMs: z.int().nullable(),
});
type Settings = z.infer<typeof settings>;

const BASKETS = 3;
const PLACEMENT_CARDS = 4;
const ANNOUNCEMENT_MS = 1500;
const sortRules: SortRule[] = ['ink', 'shape', 'count'];
const basketInks: Ink[] = ['red', 'blue', 'yellow', 'green'];
// None of these is on the sign that asks for shapes.
const basketShapes: Shape[] = ['star', 'heart', 'moon', 'diamond'];

function runsFor(
  { rules, announces, cards, switches }: Settings,
  random: Random,
  purpose: Purpose,
) {
  if (purpose === 'lesson') {
    return rules === 2 ? [2, 2] : [1, 1, 1, 1];
  }
  if (purpose === 'placement') {
    return announces ? [2, 2] : randomRuns(PLACEMENT_CARDS, 3, random);
  }
  return announces
    ? range(switches + 1).map(() => cards / (switches + 1))
    : randomRuns(cards, switches + 1, random);
}

/** Every rule comes once before any comes again. */
function rulesOfRuns(runs: number, rules: SortRule[], random: Random) {
  const order = random.shuffle(rules);
  while (order.length < runs) {
    order.push(random.pick(rules.filter(rule => rule !== order.at(-1))));
  }
  return order;
}

function drawBaskets(counted: boolean, random: Random) {
  const inks = random.sample(basketInks, BASKETS);
  const shapes = random.sample(basketShapes, BASKETS);
  return range(BASKETS).map(place => ({
    ink: inks[place],
    shape: shapes[place],
    count: counted ? place + 1 : 1,
  }));
}

/** Every card of which each feature belongs to a different basket. */
const listCards = (baskets: SortCard[]): SortCard[] =>
  baskets.flatMap(inkBasket => {
    const [first, second] = without(baskets, inkBasket);
    return [
      { ink: inkBasket.ink, shape: first.shape, count: second.count },
      { ink: inkBasket.ink, shape: second.shape, count: first.count },
    ];
  });

/** The basket index for each card. A lesson visits the baskets in turn, so that it cannot teach tapping only one. */
function drawAnswers(cardCount: number, random: Random, purpose: Purpose) {
  const order = random.shuffle(range(BASKETS));
  return range(cardCount).map(index =>
    purpose === 'lesson' ? order[index % BASKETS] : random.pick(order),
  );
}

export const sortingGame = defineStream<Sorting, Settings>({
  id: 'sorting_game',
  skillKey: 'flexibility',
  minAge: 3,
  placementFromAge: 3,
  view: 'stream',
  feedbackMs: 550,
  settings,
  levels: levelTable(
    ['clash', 'rules', 'announces', 'cards', 'switches', 'cueMs', 'windowMs'],
    [
      ['none', 2, true, 6, 1, 400, null],
      ['cards', 2, true, 6, 1, 400, null],
      ['behind', 2, true, 8, 1, 400, null],
      ['full', 2, true, 8, 1, 400, null],
      ['full', 2, true, 9, 2, 400, 5000],
      ['full', 2, true, 8, 3, 400, 4000],
      ['full', 2, false, 9, 3, 800, 4000],
      ['full', 2, false, 10, 4, 700, 3000],
      ['full', 2, false, 11, 5, 600, 2600],
      ['full', 2, false, 11, 5, 500, 2250],
      ['full', 2, false, 13, 6, 400, 1950],
      ['full', 2, false, 13, 6, 300, 1700],
      ['full', 2, false, 13, 6, 250, 1500],
      ['full', 3, false, 13, 6, 400, 1800],
      ['full', 3, false, 13, 6, 350, 1650],
      ['full', 3, false, 13, 6, 300, 1500],
      ['full', 3, false, 15, 7, 250, 1400],
      ['full', 3, false, 15, 7, 250, 1300],
      ['full', 3, false, 15, 7, 200, 1250],
      ['full', 3, false, 15, 7, 200, 1200],
    ],
  ),
  deal(level, random, purpose) {
    const { clash, announces, cueMs, windowMs } = level;
    const inPlay = sortRules.slice(0, level.rules);
    const baskets = drawBaskets(inPlay.includes('count'), random);
    const runs = runsFor(level, random, purpose);

    const turns = rulesOfRuns(runs.length, inPlay, random).flatMap(
      (rule, run) => {
        // A test reaches the third rule without a lesson on it.
        const untaught = purpose === 'placement' && rule === 'count';
        const spelledOut =
          announces || run === 0 || purpose === 'lesson' || untaught;
        return range(runs[run]).map(index => ({
          baskets,
          rule,
          clash,
          announced: spelledOut && index === 0,
          cueMs,
          windowMs: windowFor(purpose, windowMs),
        }));
      },
    );
    const answers = drawAnswers(turns.length, random, purpose);
    const questions: Sorting[] = [];
    turns.forEach((turn, index) => {
      const previousCard = questions.at(-1)?.card;
      const cards = listCards(baskets).filter(
        card =>
          card[turn.rule] === baskets[answers[index]][turn.rule] &&
          // The same card again would look as if the tap had been ignored.
          !isEqual(card, previousCard),
      );
      questions.push({ ...turn, card: random.pick(cards) });
    });
    const run = purpose === 'placement' ? PLACEMENT_CARDS : 1;
    return { questions, items: itemsInRuns(questions.length, run) };
  },
  phases: ({ announced, cueMs, windowMs }) => [
    { name: 'cue', ms: announced ? ANNOUNCEMENT_MS : cueMs },
    answerPhase(windowMs),
  ],
  ...pickOne(
    ({ baskets }) => placesOf(baskets),
    ({ baskets, card, rule }) =>
      baskets.findIndex(basket => basket[rule] === card[rule]),
  ),
});

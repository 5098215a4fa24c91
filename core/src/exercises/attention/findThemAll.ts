import { isEqual, range, without } from 'es-toolkit';
import { z } from 'zod';
import { answerPhase, chanceOfMarking, markAll, placesOf } from '../answers';
import { defineExercise } from '../define';
import { inks, type Ink, type Shape } from '../figures';
import { FIELD, scatter, type Point, type Size } from '../geometry';
import { levelTable } from '../levelTable';

export interface Kite {
  shape: Shape;
  ink: Ink;
  tail: 'bow' | 'ribbons';
}

export interface KiteSky {
  model: Kite;
  kites: Kite[];
  places: Point[];
  kiteSize: number;
  windowMs: number | null;
}

/** The field, less the hill on which the model stands. */
export const SKY: Size = { width: FIELD.width, height: FIELD.height - 84 };

const kiteShapes: Shape[] = [
  'diamond',
  'circle',
  'triangle',
  'star',
  'heart',
  'square',
];
const tails = ['bow', 'ribbons'] as const;

/** How the other kites differ from the model, easiest first. */
export const searches = [
  'obvious',
  'ink',
  'twoFeatures',
  'threeFeatures',
] as const;

const settings = z.object({
  search: z.enum(searches),
  kites: z.int(),
  copies: z.int(),
  windowMs: z.int().nullable(),
});
type Settings = z.infer<typeof settings>;

/** The sky draws evenly on these groups, so in the harder searches no single feature finds the copies. */
function lookalikesOf(model: Kite, search: Settings['search']): Kite[][] {
  const otherShapes = without(kiteShapes, model.shape);
  const byInk = without(inks, model.ink).map(ink => ({ ...model, ink }));
  const byShape = otherShapes.map(shape => ({ ...model, shape }));
  const byTail = without(tails, model.tail).map(tail => ({ ...model, tail }));
  return {
    obvious: [
      byInk.map((kite, index) => ({ ...kite, shape: otherShapes[index] })),
    ],
    ink: [byInk],
    twoFeatures: [byInk, byShape],
    threeFeatures: [byInk, byShape, byTail],
  }[search];
}

function kiteSizeFor(kites: number) {
  const perSide = Math.ceil(Math.sqrt(kites));
  return Math.min(120, Math.floor(SKY.width / perSide) - 2);
}

export const copiesIn = ({ kites, model }: KiteSky) =>
  placesOf(kites).filter(kite => isEqual(kites[kite], model));

export const findThemAll = defineExercise<KiteSky, Settings>({
  id: 'find_them_all',
  skillKey: 'attention',
  minAge: 3,
  view: 'set',
  settings,
  levels: levelTable(
    ['search', 'kites', 'copies', 'windowMs'],
    [
      ['obvious', 4, 2, null],
      ['obvious', 6, 2, null],
      ['ink', 9, 3, null],
      ['ink', 12, 3, 14000],
      ['ink', 16, 4, 10000],
      ['twoFeatures', 16, 4, 11000],
      ['twoFeatures', 20, 4, 10000],
      ['twoFeatures', 24, 5, 10000],
      ['twoFeatures', 24, 5, 8500],
      ['twoFeatures', 30, 6, 9500],
      ['threeFeatures', 24, 5, 10000],
      ['threeFeatures', 24, 5, 8500],
      ['threeFeatures', 30, 6, 10000],
      ['threeFeatures', 30, 6, 9000],
      ['threeFeatures', 30, 6, 8000],
      ['threeFeatures', 36, 7, 9500],
      ['threeFeatures', 36, 7, 8500],
      ['threeFeatures', 36, 8, 8500],
      ['threeFeatures', 36, 8, 7800],
      ['threeFeatures', 36, 8, 7000],
    ],
  ),
  guessChance: ({ copies, kites }) => chanceOfMarking(copies, kites),
  ask({ search, kites, copies, windowMs }, random) {
    const model = {
      shape: random.pick(kiteShapes),
      ink: random.pick(inks),
      tail: random.pick(tails),
    };
    const groups = lookalikesOf(model, search);
    // Other kinds come about as often as the model, so it cannot be told by counting.
    const kindsPerGroup = (kites - copies) / copies / groups.length;
    const kinds = groups.map(group =>
      random.sample(
        group,
        Math.min(group.length, Math.floor(kindsPerGroup + random.real(0, 1))),
      ),
    );
    const others = range(kites - copies).map(turn =>
      random.pick(kinds[turn % kinds.length]),
    );
    const kiteSize = kiteSizeFor(kites);

    return {
      model,
      kites: random.shuffle([...range(copies).map(() => model), ...others]),
      places: scatter(kites, kiteSize, random, SKY),
      kiteSize,
      windowMs,
    };
  },
  phases: ({ windowMs }) => [
    { name: 'model', ms: 1200 },
    answerPhase(windowMs),
  ],
  ...markAll(({ kites }) => placesOf(kites), copiesIn),
});

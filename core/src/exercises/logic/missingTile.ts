import { range, without } from 'es-toolkit';
import { z } from 'zod';
import type { Random } from '../../random';
import { answerPhase, pickOne, placesOf } from '../answers';
import { defineExercise } from '../define';
import type { Ink, Shape } from '../figures';
import { levelTable } from '../levelTable';
import { clearInks, clearShapes } from './clearFigures';
import { edgeRules, edgesBy, type EdgeRule, type Marks } from './tileEdges';

export interface Tile {
  shape: Shape;
  ink: Ink;
  count: number;
  marks: Marks;
}

export type TileFeature = 'shape' | 'ink' | 'count';

export interface MissingTile {
  side: number;
  /** Row by row, without the last. */
  tiles: Tile[];
  options: Tile[];
  answer: number;
  /** The features that change from tile to tile. */
  ruled: TileFeature[];
  edge: EdgeRule | null;
}

const settings = z.object({
  side: z.int(),
  features: z.int(),
  /** Whether the number of figures may be one of the features. */
  counting: z.boolean(),
  /** How many of the features change place from row to row, rather than keep to a row or a column. */
  shifting: z.int(),
  edge: z.enum(edgeRules).nullable(),
  options: z.int(),
});
type Settings = z.infer<typeof settings>;

/**
 * By the number of options: for each feature in turn, the value that each option takes, 0 being the right one.
 * Every value is equally common, so the options alone say nothing about the answer.
 */
const optionPlans: Record<number, number[][]> = {
  3: [
    [0, 1, 2],
    [0, 1, 2],
  ],
  4: [
    [0, 0, 1, 1],
    [0, 1, 0, 1],
  ],
  6: [
    [0, 1, 2, 0, 1, 2],
    [0, 0, 0, 1, 1, 1],
  ],
  8: [
    [0, 0, 0, 0, 1, 1, 1, 1],
    [0, 0, 1, 1, 0, 0, 1, 1],
    [0, 1, 0, 1, 0, 1, 0, 1],
    [0, 1, 1, 0, 0, 1, 1, 0],
  ],
};

/** For each feature in turn, which of its values each cell takes. */
function layoutsFor({ side, shifting }: Settings, random: Random) {
  const lines = range(side);
  const layout = (valueAt: (row: number, column: number) => number) =>
    lines.flatMap(row => lines.map(column => valueAt(row, column) % side));
  const straight = random.shuffle([
    layout(row => row),
    layout((_, column) => column),
  ]);
  const shifted = [
    ...random.shuffle([
      layout((row, column) => column + row),
      layout((row, column) => column + 2 * row),
    ]),
    lines.flatMap(() => random.shuffle(lines)),
  ];
  return [...shifted.slice(0, shifting), ...straight, ...straight];
}

function ask(level: Settings, random: Random): MissingTile {
  const { side, features, edge, options: optionCount } = level;
  const cells = range(side * side);
  const last = cells.length - 1;
  const ruled = random.sample<TileFeature>(
    level.counting ? ['shape', 'ink', 'count'] : ['shape', 'ink'],
    features,
  );
  const layouts = layoutsFor(level, random);
  const telling: (keyof Tile)[] =
    features === 0 ? ['shape', 'ink'] : edge ? ['marks', ...ruled] : ruled;
  const planOf = (feature: keyof Tile): number[] | undefined =>
    optionPlans[optionCount][telling.indexOf(feature)];

  /** One feature's value on every cell, and then on every option. */
  function withOptions<Value>(
    feature: keyof Tile,
    values: { cells: Value[]; foils: Value[] },
  ) {
    const choices = [values.cells[last], ...values.foils];
    return [
      ...values.cells,
      ...range(optionCount).map(
        option => choices[planOf(feature)?.[option] ?? 0],
      ),
    ];
  }

  function paint<Value>(feature: TileFeature, pool: Value[]) {
    if (!ruled.includes(feature)) {
      const [value, ...foils] = pool;
      return withOptions(feature, { cells: cells.map(() => value), foils });
    }
    const [stranger, ...values] = random.sample(pool, side + 1);
    const painted = layouts[ruled.indexOf(feature)].map(value => values[value]);
    const foils = random.shuffle(without(values, painted[last]));
    // With two features every foil would repeat a tile, and leave the answer as the only new one.
    const needsStranger = features === 2 && feature === telling[0];
    const strangerAt = needsStranger ? side - 2 : foils.length;
    foils.splice(strangerAt, 0, stranger);
    return withOptions(feature, { cells: painted, foils });
  }

  const shape = paint('shape', random.shuffle(clearShapes));
  const ink = paint('ink', random.shuffle(clearInks));
  const count = paint('count', [1, 2, 3, 4]);
  const marks = edge && withOptions('marks', edgesBy(edge, random));
  const all = placesOf(shape).map(place => ({
    shape: shape[place],
    ink: ink[place],
    count: count[place],
    marks: marks ? marks[place] : [],
  }));
  const options = random.shuffle(all.slice(cells.length));

  return {
    side,
    tiles: all.slice(0, last),
    options,
    answer: options.indexOf(all[cells.length]),
    ruled,
    edge,
  };
}

export const missingTile = defineExercise<MissingTile, Settings>({
  id: 'missing_tile',
  skillKey: 'logic',
  minAge: 4,
  placementFromAge: 6,
  view: 'pick',
  feedbackMs: 1400,
  settings,
  levels: levelTable(
    ['side', 'features', 'counting', 'shifting', 'edge', 'options'],
    [
      [2, 0, false, 0, null, 3],
      [2, 1, false, 0, null, 3],
      [3, 1, false, 0, null, 3],
      [2, 2, false, 0, null, 3],
      [2, 2, true, 0, null, 4],
      [2, 2, true, 0, null, 6],
      [3, 2, true, 0, null, 6],
      [3, 2, true, 1, null, 6],
      [3, 2, true, 2, null, 6],
      [3, 3, true, 1, null, 8],
      [3, 3, true, 2, null, 8],
      [3, 3, true, 3, null, 8],
      [3, 1, true, 1, 'turn', 6],
      [3, 2, true, 2, 'turn', 8],
      [3, 1, true, 1, 'join', 6],
      [3, 2, true, 2, 'join', 8],
      [3, 1, true, 1, 'cancel', 6],
      [3, 2, true, 2, 'cancel', 8],
      [3, 3, true, 2, 'cancel', 8],
      [3, 3, true, 3, 'cancel', 8],
    ],
  ),
  guessChance: ({ options }) => 1 / options,
  ask,
  phases: () => [answerPhase()],
  ...pickOne(
    ({ options }) => placesOf(options),
    ({ answer }) => answer,
  ),
});

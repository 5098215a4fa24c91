import { isEqual, range, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Random } from '../../random';
import { answerPhase, tapInOrder } from '../answers';
import { defineExercise } from '../define';
import { levelTable } from '../levelTable';
import { bestOf } from '../search';
import { eitherWay } from './turning';

/** A split tile is named by its dark corner. They are listed clockwise. */
const splitTiles = [
  'topLeft',
  'topRight',
  'bottomRight',
  'bottomLeft',
] as const;
const plainTiles = ['dark', 'light'] as const;

/** A tile's name is its look, so two tiles that look alike are the same answer. */
export type Tile =
  (typeof splitTiles)[number] | (typeof plainTiles)[number] | 'knot';

export interface FeltRug {
  columns: number;
  /** Row by row, from the tasselled edge. */
  design: Tile[];
  /** How many tiles already lie in place. */
  given: number;
  tiles: Tile[];
  /** Whether seams divide the model into its tiles. */
  seams: boolean;
  /** How the model lies, in degrees clockwise. */
  turn: number;
}

const settings = z.object({
  columns: z.int(),
  rows: z.int(),
  given: z.int(),
  tiles: z.int(),
  splits: z.int(),
  seams: z.boolean(),
  turn: z.int(),
});
type Settings = z.infer<typeof settings>;

const cornerOf = (tile: Tile) => splitTiles.findIndex(split => split === tile);

const repeated = (tile: Tile, corners: number[]) =>
  splitTiles[corners[cornerOf(tile)]] ?? tile;

/** Repeats half of a square design in the other half, as a rug maker would. */
function balanced(design: Tile[], { columns, turn }: Settings, random: Random) {
  const last = columns - 1;
  const at = (column: number, row: number) => row * columns + column;
  const repeats: { twin: typeof at; corners: number[] }[] = [
    { twin: (x, y) => at(last - x, y), corners: [1, 0, 3, 2] },
    { twin: (x, y) => at(x, last - y), corners: [3, 2, 1, 0] },
    { twin: (x, y) => at(y, x), corners: [0, 3, 2, 1] },
    { twin: (x, y) => at(last - x, last - y), corners: [2, 3, 0, 1] },
  ];
  // The last one is a half turn, which would make a turned model as easy as an upright one.
  const { twin, corners } = random.pick(turn ? repeats.slice(0, -1) : repeats);
  return design.map((tile, cell) => {
    const source = twin(cell % columns, Math.floor(cell / columns));
    return source < cell ? repeated(design[source], corners) : tile;
  });
}

const upsideDown = (design: Tile[]) =>
  design.map(tile => repeated(tile, [2, 3, 0, 1])).reverse();

function tilesFor({ tiles, splits }: Settings, random: Random): Tile[] {
  if (tiles > 3) {
    return [
      'dark',
      'topLeft',
      'topRight',
      'bottomLeft',
      'bottomRight',
      'light',
    ];
  }
  return random.shuffle<Tile>(
    splits > 0
      ? [random.pick(plainTiles), ...random.sample(splitTiles, 2)]
      : [...plainTiles, 'knot'],
  );
}

function designFrom(tiles: Tile[], level: Settings, random: Random) {
  const { columns, rows, splits, turn } = level;
  const split = tiles.filter(tile => cornerOf(tile) >= 0);
  const whole = tiles.filter(tile => cornerOf(tile) < 0);
  const isDull = (design: Tile[]) =>
    uniq(design).length < Math.min(columns, 3) ||
    (turn > 0 && isEqual(design, upsideDown(design)));

  return bestOf(
    30,
    () => {
      const design = random
        .shuffle(range(columns * rows))
        .map(lot => random.pick(lot < splits ? split : whole));
      return rows > 2 ? balanced(design, level, random) : design;
    },
    design =>
      isDull(design)
        ? design.length
        : Math.abs(design.filter(tile => split.includes(tile)).length - splits),
  );
}

export const feltRug = defineExercise<FeltRug, Settings>({
  id: 'felt_rug',
  skillKey: 'spatial',
  minAge: 3,
  view: 'board',
  feedbackMs: 1400,
  settings,
  levels: levelTable(
    ['columns', 'rows', 'given', 'tiles', 'splits', 'seams', 'turn'],
    [
      [2, 1, 1, 3, 0, true, 0],
      [2, 1, 0, 3, 0, true, 0],
      [2, 2, 0, 3, 0, true, 0],
      [2, 2, 0, 3, 2, true, 0],
      [2, 2, 0, 6, 3, true, 0],
      [2, 2, 0, 6, 4, false, 0],
      [3, 2, 0, 6, 4, false, 0],
      [3, 3, 0, 6, 8, true, 0],
      [3, 3, 0, 6, 4, false, 0],
      [3, 3, 0, 6, 6, false, 0],
      [3, 3, 0, 6, 9, false, 0],
      [4, 4, 0, 6, 10, false, 0],
      [4, 4, 0, 6, 16, false, 0],
      [3, 3, 0, 6, 8, false, 45],
      [3, 3, 0, 6, 8, false, 90],
      [4, 4, 0, 6, 8, false, 90],
      [4, 4, 0, 6, 12, false, 90],
      [4, 4, 0, 6, 16, false, 90],
      [4, 4, 0, 6, 12, false, 180],
      [4, 4, 0, 6, 16, false, 180],
    ],
  ),
  guessChance: ({ columns, rows, given, tiles }) =>
    tiles ** (given - columns * rows),
  ask(level, random) {
    const { columns, given, seams, turn } = level;
    const tiles = tilesFor(level, random);
    return {
      columns,
      design: designFrom(tiles, level, random),
      given,
      tiles,
      seams,
      turn: eitherWay(turn, random),
    };
  },
  phases: () => [answerPhase()],
  ...tapInOrder(
    ({ tiles }) => tiles,
    ({ design, given }) => design.slice(given),
    { repeats: true },
  ),
});

import { range, sumBy, uniq } from 'es-toolkit';
import type { Random } from '../../random';
import { cellsBeside } from '../cells';
import { explore } from '../explore';
import type { Point } from '../geometry';

/** Squares of a board of 4 × 4, numbered row by row. The small board keeps a piece compact enough to draw large. */
export type Polyomino = number[];

const SIDE = 4;
const LAST = SIDE - 1;
const board = range(SIDE * SIDE);
const columnOf = (cell: number) => cell % SIDE;
const rowOf = (cell: number) => Math.floor(cell / SIDE);

export const mirrored = (cells: Polyomino) =>
  cells.map(cell => rowOf(cell) * SIDE + LAST - columnOf(cell));

const quarterTurned = (cells: Polyomino) =>
  cells.map(cell => columnOf(cell) * SIDE + LAST - rowOf(cell));

/** The same number wherever on the board the shape lies. */
function imprintOf(cells: Polyomino) {
  const corner =
    Math.min(...cells.map(rowOf)) * SIDE + Math.min(...cells.map(columnOf));
  return sumBy(cells, cell => 2 ** (cell - corner));
}

/** The different imprints that turning and flipping give: eight for a shape with no symmetry. */
function posesOf(cells: Polyomino) {
  const poses = [cells, mirrored(cells)];
  for (let pose = 0; pose < 6; pose++) {
    poses.push(quarterTurned(poses[pose]));
  }
  return uniq(poses.map(imprintOf));
}

/** The corners along the edge, clockwise. Empty unless the squares make one solid piece without a hole. */
function edgeOf(cells: Polyomino): Point[] {
  const stride = SIDE + 1;
  const sides = cells.flatMap(cell => {
    const corner = rowOf(cell) * stride + columnOf(cell);
    const corners = [corner, corner + 1, corner + stride + 1, corner + stride];
    const joined = [
      cells.includes(cell - SIDE),
      columnOf(cell) < LAST && cells.includes(cell + 1),
      cells.includes(cell + SIDE),
      columnOf(cell) > 0 && cells.includes(cell - 1),
    ];
    return corners
      .map((from, side) => [from, corners[(side + 1) % 4]] as const)
      .filter((_, side) => !joined[side]);
  });
  const onward = new Map(sides);
  const walked = new Set([sides[0][0]]);
  for (const corner of walked) {
    walked.add(onward.get(corner) ?? corner);
  }
  return walked.size < sides.length
    ? []
    : [...walked].map(corner => ({
        x: corner % stride,
        y: Math.floor(corner / stride),
      }));
}

/** The edge in squares, measured from the middle of the piece. */
export function outlineOf(cells: Polyomino): Point[] {
  const middleOf = (places: number[]) =>
    (Math.min(...places) + Math.max(...places) + 1) / 2;
  const middle = {
    x: middleOf(cells.map(columnOf)),
    y: middleOf(cells.map(rowOf)),
  };
  return edgeOf(cells).map(({ x, y }) => ({
    x: x - middle.x,
    y: y - middle.y,
  }));
}

const touching = cellsBeside(SIDE, SIDE);

const freeBeside = (cells: Polyomino) =>
  uniq(cells.flatMap(cell => touching[cell])).filter(
    cell => !cells.includes(cell),
  );

function grow(size: number, random: Random) {
  const cells = [random.pick(board)];
  while (cells.length < size) {
    cells.push(random.pick(freeBeside(cells)));
  }
  return cells;
}

/** The wanted shape that is fewest moved squares away from `start`. */
function nearest(
  start: Polyomino,
  isWanted: (cells: Polyomino) => boolean,
  random: Random,
) {
  const isSolid = (cells: Polyomino) => edgeOf(cells).length > 0;
  const isGoal = (cells: Polyomino) => isSolid(cells) && isWanted(cells);
  const movesFrom = (from: Polyomino) =>
    freeBeside(from).flatMap(to =>
      from.map(moved => ({
        move: to,
        state: from.map(cell => (cell === moved ? to : cell)),
      })),
    );
  const reached = explore(start, {
    keyOf: cells => sumBy(cells, cell => 2 ** cell),
    stepsFrom: from =>
      from === start || isSolid(from) ? random.shuffle(movesFrom(from)) : [],
    isGoal,
  });
  const { state } = reached[reached.length - 1];
  if (!isGoal(state)) {
    throw new RangeError(`Too few shapes have ${start.length} squares`);
  }
  return state;
}

interface Wish {
  count: number;
  size: number;
  /** No symmetry, so that neither a mirror image nor a half turn looks like the shape itself. */
  lopsided: boolean;
  /** Each grows out of the one before, by moving a square. */
  close: boolean;
}

/** Shapes of which none can be turned or flipped into another. */
export function unlikeShapes(
  { count, size, lopsided, close }: Wish,
  random: Random,
) {
  const shapes: Polyomino[] = [];
  function isWanted(cells: Polyomino) {
    const poses = posesOf(cells);
    return (
      (!lopsided || poses.length === 8) &&
      !shapes.some(shape => poses.includes(imprintOf(shape)))
    );
  }
  while (shapes.length < count) {
    const start = (close && shapes.at(-1)) || grow(size, random);
    shapes.push(nearest(start, isWanted, random));
  }
  return shapes;
}

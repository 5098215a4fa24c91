/* eslint-disable no-bitwise */
import { range } from 'es-toolkit';
import type { Random } from '../../random';

/** How a gap's value is found. */
export const depths = {
  lastInLine: 1,
  rowAndColumn: 2,
  /** No other gap of its row, or of its column, can take the value. */
  onlyPlace: 3,
  /** Other gaps of its row and column must be worked out first. */
  chained: 4,
};

/** Row by row, with each value once in every row and column. */
export function latinSquare(side: number, random: Random) {
  const [rows, columns, values] = range(3).map(() =>
    random.shuffle(range(side)),
  );
  return rows.flatMap(row =>
    columns.map(column => values[(row + column) % side]),
  );
}

interface Digging {
  side: number;
  blanks: number;
  depth: number;
  /** How many steps are to be of that depth. They are sought where the square is emptiest. */
  deepSteps: number;
}

/**
 * Empties cells one by one, each only if it follows from those still filled, and returns them last first.
 * Filled in that order they need no guess, so the square is the only solution. It may stop short of `blanks`.
 */
export function digGaps(
  square: readonly number[],
  { side, blanks, depth, deepSteps }: Digging,
  random: Random,
) {
  // A set of values is a bit mask, since a large square tries thousands of cells.
  const lines = range(2 * side).map(() => ({ gaps: [] as number[], lacks: 0 }));
  const linesOf = square.map((_, cell) => [
    lines[Math.floor(cell / side)],
    lines[side + (cell % side)],
  ]);
  const bits = square.map(value => 1 << value);
  const fitting = (cell: number) =>
    linesOf[cell][0].lacks & linesOf[cell][1].lacks;

  function depthIfDug(cell: number) {
    const [row, column] = linesOf[cell];
    if (row.lacks === 0 || column.lacks === 0) {
      return depths.lastInLine;
    }
    const rivals = fitting(cell);
    if (rivals === 0) {
      return depths.rowAndColumn;
    }
    const isBarred = (gap: number) =>
      ((linesOf[gap][0].lacks | linesOf[gap][1].lacks) & bits[cell]) === 0;
    if (row.gaps.every(isBarred) || column.gaps.every(isBarred)) {
      return depths.onlyPlace;
    }
    const unplaced = [...row.gaps, ...column.gaps]
      .filter(gap => isBarred(gap) && fitting(gap) === bits[gap])
      .reduce((rest, gap) => rest & ~bits[gap], rivals);
    return unplaced === 0 ? depths.chained : Infinity;
  }

  const filled = random.shuffle(range(square.length));
  const steps: { cell: number; depth: number }[] = [];
  const easy = Math.min(depth, depths.rowAndColumn);

  for (let left = blanks; left > 0; left--) {
    const cell =
      filled.find(other =>
        left <= deepSteps
          ? depthIfDug(other) === depth
          : depthIfDug(other) <= easy,
      ) ?? filled.find(other => depthIfDug(other) <= depth);
    if (cell === undefined) {
      break;
    }
    steps.unshift({ cell, depth: depthIfDug(cell) });
    for (const line of linesOf[cell]) {
      line.gaps.push(cell);
      line.lacks |= bits[cell];
    }
    filled.splice(filled.indexOf(cell), 1);
  }
  return steps;
}

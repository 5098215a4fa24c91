import { range } from 'es-toolkit';
import type { Point } from './geometry';

// The cells of a grid are numbered row by row.

export const cellPoint = (cell: number, columns: number): Point => ({
  x: cell % columns,
  y: Math.floor(cell / columns),
});

/** For each cell, those that share a side with it, in order. */
export const cellsBeside = (columns: number, rows: number) =>
  range(columns * rows).map(cell =>
    [
      cell - columns,
      cell % columns > 0 ? cell - 1 : -1,
      cell % columns < columns - 1 ? cell + 1 : -1,
      cell + columns,
    ].filter(other => other >= 0 && other < columns * rows),
  );

import type { Point, Size } from '@unaga/core';
import { range } from 'es-toolkit';

/** How many things stand in each row, by their number. */
const formations: Record<number, number[]> = {
  2: [1, 1],
  3: [1, 2],
  4: [2, 2],
  5: [2, 1, 2],
  6: [2, 2, 2],
  7: [2, 3, 2],
  8: [3, 2, 3],
  9: [3, 3, 3],
  10: [3, 4, 3],
  11: [4, 3, 4],
  12: [4, 4, 4],
};
const HEADROOM = 8;

/** Squares in a balanced formation, each standing on the floor of its row. */
export function standInRows(count: number, area: Point & Size) {
  const formation = formations[count];
  const height = area.height / formation.length;
  const pitch = area.width / Math.max(...formation);
  const size = Math.min(pitch, height - HEADROOM);
  const centres = formation.flatMap((inRow, row) =>
    range(inRow).map(place => ({
      x: area.x + area.width / 2 + (place - (inRow - 1) / 2) * pitch,
      y: area.y + (row + 1) * height - size / 2,
    })),
  );
  return { rows: formation.length, size, centres };
}

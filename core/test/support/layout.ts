import type { Point, Size } from '@unaga/core';

/** Whether squares of side `size` on these centres all lie in the area and off one another. */
export const fitsApart = (centres: Point[], size: number, area: Size) =>
  centres.every(
    ({ x, y }, index) =>
      Math.min(x, y, area.width - x, area.height - y) >= size / 2 &&
      centres
        .slice(index + 1)
        .every(
          other =>
            Math.max(Math.abs(other.x - x), Math.abs(other.y - y)) >= size,
        ),
  );

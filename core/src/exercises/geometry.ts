import { range } from 'es-toolkit';
import type { Random } from '../random';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Free placements use these units: dp on the smallest phone, scaled up on larger ones. */
export const FIELD: Size = { width: 304, height: 392 };

export const distance = (from: Point, to: Point) =>
  Math.hypot(from.x - to.x, from.y - to.y);

/** The point so many turns clockwise from the top of a circle. */
export const onCircle = (
  centre: Point,
  radius: number,
  turns: number,
): Point => ({
  x: centre.x + radius * Math.sin(2 * Math.PI * turns),
  y: centre.y - radius * Math.cos(2 * Math.PI * turns),
});

/** The point so far along a line, from 0 at its start to 1 at its end. */
export const pointBetween = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

const sideOf = (from: Point, to: Point, point: Point) =>
  Math.sign(
    (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x),
  );

/** Segments that only share an end do not cross. */
export const segmentsCross = (a: Point, b: Point, c: Point, d: Point) =>
  sideOf(a, b, c) * sideOf(a, b, d) < 0 &&
  sideOf(c, d, a) * sideOf(c, d, b) < 0;

/** Centres of squares of side `size` that lie irregularly in the area and never overlap. */
export function scatter(
  count: number,
  size: number,
  random: Random,
  area = FIELD,
): Point[] {
  const columns = Math.min(
    Math.floor(area.width / size),
    Math.max(
      Math.round(Math.sqrt((count * area.width) / area.height)),
      Math.ceil(count / Math.floor(area.height / size)),
    ),
  );
  const rows = Math.ceil(count / columns);
  const within = (cell: number, length: number) =>
    Math.round(
      cell * length + random.real(size / 2 + 0.5, length - size / 2 - 0.5),
    );

  return random.sample(range(columns * rows), count).map(cell => ({
    x: within(cell % columns, area.width / columns),
    y: within(Math.floor(cell / columns), area.height / rows),
  }));
}

import type { Random } from '../../random';
import type { Point } from '../geometry';

/** Subtracts from zero, since a negative zero would not survive JSON. */
export const eitherWay = (degrees: number, random: Random) =>
  random.pick([degrees, 0 - degrees]);

/** Clockwise on a screen, about the origin. */
export function turned({ x, y }: Point, degrees: number): Point {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

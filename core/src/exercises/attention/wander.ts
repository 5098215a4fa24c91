import { clamp } from 'es-toolkit';
import type { Random } from '../../random';
import type { Point, Size } from '../geometry';

/** A track holds a point for each of these. */
export const TRACK_STEP_MS = 100;

interface Walk {
  area: Size;
  /** How wide a walker is. */
  size: number;
  /** Field units a second. */
  speed: number;
  ms: number;
}

interface Walker extends Point {
  heading: number;
}

/** In body widths: where walkers begin to veer from one another, and the closest they ever come. */
const NOTICE = 1.35;
const CLOSEST = 0.8;
const LARGEST_WHIM = 0.22;

function squaredGap(one: Point, other: Point) {
  const across = one.x - other.x;
  const down = one.y - other.y;
  return across * across + down * down;
}

/** Smooth random tracks from the given points. Walkers never hide one another, so each can be followed by eye. */
export function wander(
  starts: readonly Point[],
  { area, size, speed, ms }: Walk,
  random: Random,
): Point[][] {
  const stride = (speed * TRACK_STEP_MS) / 1000;
  const reach = size * NOTICE;
  const closest = size * CLOSEST;
  const inward = (place: number, length: number) =>
    (2 * (clamp(place, size * 0.8, length - size * 0.8) - place)) / size;
  const inside = (place: number, length: number) =>
    clamp(place, size / 2, length - size / 2);

  // Setting off across the middle mixes the walkers even on a short walk.
  const walkers = starts.map(({ x, y }) => ({
    x,
    y,
    heading:
      Math.atan2(area.height / 2 - y, area.width / 2 - x) + random.real(-1, 1),
  }));

  function advance(walker: Walker) {
    const near = walkers.filter(
      other => other !== walker && squaredGap(walker, other) < reach * reach,
    );
    const whim = walker.heading + random.real(-LARGEST_WHIM, LARGEST_WHIM);
    let towardsX = Math.cos(whim) + inward(walker.x, area.width);
    let towardsY = Math.sin(whim) + inward(walker.y, area.height);
    for (const other of near) {
      const gap = Math.sqrt(squaredGap(walker, other));
      const push = (2.5 * (1 - gap / reach)) / gap;
      towardsX += (walker.x - other.x) * push;
      towardsY += (walker.y - other.y) * push;
    }
    walker.heading = Math.atan2(towardsY, towardsX);
    const next = {
      x: inside(walker.x + Math.cos(walker.heading) * stride, area.width),
      y: inside(walker.y + Math.sin(walker.heading) * stride, area.height),
    };
    if (near.every(other => squaredGap(next, other) >= closest * closest)) {
      walker.x = next.x;
      walker.y = next.y;
    }
    return { x: walker.x, y: walker.y };
  }

  const tracks = starts.map(start => [start]);
  for (let time = 0; time < ms; time += TRACK_STEP_MS) {
    walkers.forEach((walker, index) => tracks[index].push(advance(walker)));
  }
  return tracks;
}

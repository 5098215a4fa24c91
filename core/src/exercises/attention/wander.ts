import { clamp } from 'es-toolkit';
import type { Random } from '../../random';
import { distance, type Point, type Size } from '../geometry';

/** A track holds a point for each of these. */
export const TRACK_STEP_MS = 125;

interface Walk {
  area: Size;
  /** How wide a walker is. */
  size: number;
  /** Field units a second. */
  speed: number;
  ms: number;
}

interface Walker extends Point {
  /** Of length 1. */
  heading: Point;
  /** Radians a step. */
  curve: number;
}

/** In body widths: where walkers begin to veer from one another, and the closest they ever come. */
const NOTICE = 1.35;
const CLOSEST = 0.8;
const SHARPEST_CURVE = 0.15;
const CURVE_MS = 1000;

/** Smooth random tracks from the given points. Walkers never hide one another, so each can be followed by eye. */
export function wander(
  starts: readonly Point[],
  { area, size, speed, ms }: Walk,
  random: Random,
): Point[][] {
  const stride = (speed * TRACK_STEP_MS) / 1000;
  const reach = size * NOTICE;
  const closest = size * CLOSEST;
  const margin = size * 0.8;
  function inward(place: number, length: number) {
    if (place < margin) {
      return (2 * (margin - place)) / size;
    }
    return place > length - margin ? (2 * (length - margin - place)) / size : 0;
  }

  // Setting off across the middle mixes the walkers even on a short walk.
  const walkers = starts.map(({ x, y }): Walker => {
    const angle =
      Math.atan2(area.height / 2 - y, area.width / 2 - x) + random.real(-1, 1);
    return {
      x,
      y,
      curve: 0,
      heading: { x: Math.cos(angle), y: Math.sin(angle) },
    };
  });

  function neighboursOf(walker: Walker) {
    const { x, y } = walker;
    const near: Walker[] = [];
    // A plain loop, since this runs for every pair at every step and phones have no JIT.
    for (let index = 0; index < walkers.length; index++) {
      const other = walkers[index];
      const across = other.x - x;
      if (across < reach && across > -reach && other !== walker) {
        const down = other.y - y;
        if (across * across + down * down < reach * reach) {
          near.push(other);
        }
      }
    }
    return near;
  }

  function advance(walker: Walker): Point {
    const { x, y, heading, curve } = walker;
    const near = neighboursOf(walker);
    let towardsX = heading.x - curve * heading.y + inward(x, area.width);
    let towardsY = heading.y + curve * heading.x + inward(y, area.height);
    for (const other of near) {
      const gap = distance(walker, other);
      const push = (2.5 * (1 - gap / reach)) / gap;
      towardsX += (x - other.x) * push;
      towardsY += (y - other.y) * push;
    }
    const length = Math.sqrt(towardsX * towardsX + towardsY * towardsY);
    heading.x = towardsX / length;
    heading.y = towardsY / length;
    // A blocked walker turns aside until it finds a way.
    for (let quarter = 0; quarter < 4; quarter++) {
      const next = {
        x: clamp(x + heading.x * stride, size / 2, area.width - size / 2),
        y: clamp(y + heading.y * stride, size / 2, area.height - size / 2),
      };
      if (near.every(other => distance(next, other) >= closest)) {
        walker.x = next.x;
        walker.y = next.y;
        return next;
      }
      [heading.x, heading.y] = [-heading.y, heading.x];
    }
    return { x, y };
  }

  const tracks = starts.map(start => [start]);
  for (let time = 0; time < ms; time += TRACK_STEP_MS) {
    walkers.forEach((walker, index) => {
      if (time % CURVE_MS === 0) {
        walker.curve = random.real(-SHARPEST_CURVE, SHARPEST_CURVE);
      }
      tracks[index].push(advance(walker));
    });
  }
  return tracks;
}

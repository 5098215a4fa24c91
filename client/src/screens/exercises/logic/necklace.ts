import type { Point, Size } from '@unaga/core';
import { range } from 'es-toolkit';
import { lineThrough } from '../parts/paths';

interface Necklace {
  /** The room that one bead has. */
  step: number;
  /** Where a bead lies; a fraction is a point of the thread between beads. */
  pointAt(place: number): Point;
  pathBetween(from: number, to: number): string;
}

/** The knot and the needle take as much of the loop as so many beads. */
const ENDS = 1.7;
/** How far the thread lies from the mat's edge, in beads. */
const INSET = 0.68;
const FEWEST_ACROSS = 4.4;

/** Lays beads evenly round a mat with half-round ends, from the left, along the bottom, to the right. */
export function necklaceOn({ width, height }: Size, beads: number): Necklace {
  const straight = width - height;
  const step = Math.min(
    (Math.PI * height + 2 * straight) / (beads + ENDS + 2 * Math.PI * INSET),
    height / FEWEST_ACROSS,
  );
  const radius = height / 2 - INSET * step;

  function pointAt(place: number) {
    const fromMiddle = (place - (beads - 1) / 2) * step;
    const bottom = Math.min(Math.abs(fromMiddle), straight / 2);
    const angle = Math.min((Math.abs(fromMiddle) - bottom) / radius, Math.PI);
    const top = Math.abs(fromMiddle) - bottom - angle * radius;
    return {
      x:
        width / 2 +
        Math.sign(fromMiddle) * (bottom + radius * Math.sin(angle) - top),
      y: height / 2 + radius * Math.cos(angle),
    };
  }

  function pathBetween(from: number, to: number) {
    const points = [...range(from * 5, to * 5).map(fifth => fifth / 5), to].map(
      pointAt,
    );
    return lineThrough(points);
  }

  return { step, pointAt, pathBetween };
}

import type { Point, Size } from '@unaga/core';
import { range } from 'es-toolkit';

export const lineThrough = (points: readonly Point[]) =>
  `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;

export const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;

/** The crossed laths of a ger's wall. */
export const lattice = ({ width, height }: Size, gap: number) =>
  range(-height, width, gap)
    .map(x => `M${x} 0l${height} ${height}m0 ${-height}l${-height} ${height}`)
    .join('');

import { once, range } from 'es-toolkit';
import type { Random } from '../../random';
import { cellPoint } from '../cells';
import { distance } from '../geometry';

/** A pose with no name, head first: one line through points of a square of nine, counted along its rows. */
export type Snake = number[];

export const SNAKE_SIDE = 3;
const STROKES = 4;
const MOST_SHARED_STROKES = 2;

const points = range(SNAKE_SIDE ** 2);

const areNeighbours = (one: number, other: number) =>
  distance(cellPoint(one, SNAKE_SIDE), cellPoint(other, SNAKE_SIDE)) < 2;

const lengthen = (line: Snake) =>
  points
    .filter(point => !line.includes(point) && areNeighbours(point, line[0]))
    .map(point => [point, ...line]);

const everySnake = once(() =>
  range(STROKES)
    .reduce(
      lines => lines.flatMap(lengthen),
      points.map(point => [point]),
    )
    .filter(line => line[0] < line[STROKES]),
);

function sharedStrokes(one: Snake, other: Snake) {
  const along = one.map(point => other.indexOf(point));
  return range(STROKES).filter(
    stroke =>
      Math.min(along[stroke], along[stroke + 1]) >= 0 &&
      Math.abs(along[stroke] - along[stroke + 1]) === 1,
  ).length;
}

/** Any two differ in at least half their strokes. A snake rules out only a few of the hundreds, so the draw always ends. */
export function drawSnakes(count: number, random: Random) {
  const untried = [...everySnake()];
  const snakes: Snake[] = [];
  while (snakes.length < count) {
    const [next] = untried.splice(random.int(0, untried.length - 1), 1);
    if (
      snakes.every(snake => sharedStrokes(snake, next) <= MOST_SHARED_STROKES)
    ) {
      snakes.push(next);
    }
  }
  return snakes;
}

import { memoize, range } from 'es-toolkit';
import type { Random } from '../../random';
import { cellsBeside } from '../cells';

/** Cells are numbered row by row. */
export interface Maze {
  columns: number;
  rows: number;
  /** For each cell, the neighbours that a path joins it to. */
  paths: number[][];
  start: number;
  home: number;
}

/** Where a trail can go on without touching itself. */
export function exitsOf({ paths, home }: Maze, trail: readonly number[]) {
  const here = trail[trail.length - 1];
  return here === home ? [] : paths[here].filter(cell => !trail.includes(cell));
}

/** Takes an exit, and walks on until there is a choice to make or nowhere to go. */
export function walkOn(maze: Maze, trail: readonly number[], exit: number) {
  const longer = [...trail];
  for (let exits = [exit]; exits.length === 1; exits = exitsOf(maze, longer)) {
    longer.push(exits[0]);
  }
  return longer;
}

type Plan = Record<'columns' | 'rows' | 'loops', number>;

const neighboursIn = memoize(({ columns, rows }: Plan) =>
  cellsBeside(columns, rows),
);

/** How often digging goes on from its newest cell. Less makes more forks and shorter dead ends. */
const WINDING = 0.6;

/** Home is at the end of a path and the start is at a fork. Each loop adds ways between them. */
export function drawMaze(plan: Plan, random: Random): Maze {
  const { columns, rows, loops } = plan;
  const cells = range(columns * rows);
  const paths = cells.map((): number[] => []);
  const neighbours = neighboursIn(plan);
  const isUndug = (cell: number) => paths[cell].length === 0;
  function join(one: number, other: number) {
    paths[one].push(other);
    paths[other].push(one);
  }

  const start = random.pick(cells.filter(cell => neighbours[cell].length < 4));
  const digging = random.sample(neighbours[start], 2);
  digging.forEach(cell => join(start, cell));
  while (digging.length > 0) {
    const newest = digging.length - 1;
    const place = random.chance(WINDING) ? newest : random.int(0, newest);
    const undug = neighbours[digging[place]].filter(isUndug);
    if (undug.length === 0) {
      digging.splice(place, 1);
    } else {
      const cell = random.pick(undug);
      join(digging[place], cell);
      digging.push(cell);
    }
  }

  const [home, ...deadEnds] = random.shuffle(
    cells.filter(cell => paths[cell].length === 1),
  );
  let loopsLeft = loops;
  function addLoopAt(cell: number) {
    if (loopsLeft === 0 || cell === home) {
      return;
    }
    const walled = neighbours[cell].filter(
      other => other !== home && !paths[cell].includes(other),
    );
    if (walled.length > 0) {
      join(cell, random.pick(walled));
      loopsLeft--;
    }
  }
  deadEnds.forEach(addLoopAt);
  if (loopsLeft > 0) {
    random.shuffle(cells).forEach(addLoopAt);
  }
  // In the order of digging, a screen reader would tend to name the way home first.
  paths.forEach(joined => joined.sort((one, other) => one - other));
  return { columns, rows, paths, start, home };
}

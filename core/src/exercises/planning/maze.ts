import { range } from 'es-toolkit';
import type { Random } from '../../random';
import type { Point } from '../geometry';

/** Cells are numbered row by row. */
export interface Maze {
  columns: number;
  rows: number;
  /** For each cell, the neighbours that a path joins it to. */
  paths: number[][];
  start: number;
  home: number;
}

export const cellPoint = (cell: number, columns: number): Point => ({
  x: cell % columns,
  y: Math.floor(cell / columns),
});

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

export interface Route {
  trail: number[];
  /** For each cell, whether the trail crosses it. */
  walked: boolean[];
  /** The exit taken at each fork. */
  choices: number[];
}

/** Every trail from the start to home. */
export function routesOf({ paths, start, home }: Maze) {
  const routes: Route[] = [];
  const trail: number[] = [];
  const choices: number[] = [];
  const walked = paths.map(() => false);
  const isUnwalked = (cell: number) => !walked[cell];

  function enter(cell: number, steps: number, forks: number) {
    trail[steps] = cell;
    walked[cell] = true;
    if (cell === home) {
      routes.push({
        trail: trail.slice(0, steps + 1),
        walked: [...walked],
        choices: choices.slice(0, forks),
      });
    }
    const exits = paths[cell].filter(isUnwalked);
    for (let place = 0; place < exits.length; place++) {
      choices[forks] = exits[place];
      enter(exits[place], steps + 1, exits.length > 1 ? forks + 1 : forks);
    }
    walked[cell] = false;
  }

  enter(start, 0, 0);
  return routes;
}

/** How often digging goes on from its newest cell. Less makes more forks and shorter dead ends. */
const WINDING = 0.6;

/** Home is at the end of a path and the start is at a fork. Each loop adds ways between them. */
export function drawMaze(
  { columns, rows, loops }: Record<'columns' | 'rows' | 'loops', number>,
  random: Random,
): Maze {
  const cells = range(columns * rows);
  const paths = cells.map((): number[] => []);
  const neighbours = cells.map(cell =>
    [
      cell - columns,
      cell % columns > 0 ? cell - 1 : -1,
      cell % columns < columns - 1 ? cell + 1 : -1,
      cell + columns,
    ].filter(other => other >= 0 && other < cells.length),
  );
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
    const undug = neighbours[digging[place]].filter(
      cell => paths[cell].length === 0,
    );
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
  for (const cell of loops > 0 ? [...deadEnds, ...random.shuffle(cells)] : []) {
    const walled = neighbours[cell].filter(
      other => other !== home && !paths[cell].includes(other),
    );
    if (loopsLeft > 0 && cell !== home && walled.length > 0) {
      join(cell, random.pick(walled));
      loopsLeft--;
    }
  }
  // In the order of digging, a screen reader would tend to name the way home first.
  paths.forEach(joined => joined.sort((one, other) => one - other));
  return { columns, rows, paths, start, home };
}

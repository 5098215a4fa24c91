import { difference, minBy, range, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Random } from '../../random';
import { cellPoint } from '../cells';
import { defineExercise } from '../define';
import { explore } from '../explore';
import { distance } from '../geometry';
import { levelTable } from '../levelTable';
import { bestOf } from '../search';
import { playOnBoard } from './board';
import { drawMaze, exitsOf, walkOn, type Maze } from './maze';
import { routesOf, type Route } from './routes';

export interface WayHome extends Maze {
  /** All must be picked up on the way, and no cell is walked twice, so their order has to be planned. */
  keys: number[];
  /** The cell to step into at each fork. */
  solution: number[];
}

const settings = z.object({
  keys: z.int(),
  columns: z.int(),
  rows: z.int(),
  forks: z.int(),
  loops: z.int(),
  /** Heading straight for the nearest key, and then for home, must fail, and dead ends run deep. */
  misleading: z.boolean(),
});
type Settings = z.infer<typeof settings>;

/** How many routes may pass all the keys. */
const MOST_WAYS = 3;
/** From this key count, always walking to the nearest key must fail. */
const MIN_KEYS_TO_DEFEAT_GREEDY = 3;
const KEY_PLACEMENT_TRIES = 4;

export const trailAfter = (maze: WayHome, taps: readonly string[]) =>
  taps.reduce((trail, exit) => walkOn(maze, trail, Number(exit)), [maze.start]);

const getsIn = ({ home, keys }: WayHome, trail: readonly number[]) =>
  trail.at(-1) === home && keys.every(key => trail.includes(key));

function beeline(maze: WayHome, trail = [maze.start]): number[] {
  const keysLeft = difference(maze.keys, trail);
  const aims = (keysLeft.length > 0 ? keysLeft : [maze.home]).map(cell =>
    cellPoint(cell, maze.columns),
  );
  const exit = minBy(exitsOf(maze, trail), cell =>
    Math.min(...aims.map(aim => distance(aim, cellPoint(cell, maze.columns)))),
  );
  return exit === undefined ? trail : beeline(maze, walkOn(maze, trail, exit));
}

/** Follows the shortest open path to the nearest key, again and again, and then home. */
function walkGreedily(maze: WayHome, trail = [maze.start]): number[] {
  const keysLeft = difference(maze.keys, trail);
  const goals = keysLeft.length > 0 ? keysLeft : [maze.home];
  const reached = explore(trail[trail.length - 1], {
    keyOf: cell => cell,
    stepsFrom: cell =>
      maze.paths[cell]
        .filter(next => !trail.includes(next))
        .map(next => ({ move: next, state: next })),
    isGoal: cell => goals.includes(cell),
  });
  const { state, moves } = reached[reached.length - 1];
  const extended = [...trail, ...moves];
  return keysLeft.includes(state) ? walkGreedily(maze, extended) : extended;
}

const isSolvedWithoutPlanning = (maze: WayHome) =>
  getsIn(maze, beeline(maze)) ||
  (maze.keys.length >= MIN_KEYS_TO_DEFEAT_GREEDY &&
    getsIn(maze, walkGreedily(maze)));

const crossing = (routes: Route[], cell: number) =>
  routes.filter(route => route.trail.includes(cell));

/** Puts a key in each equal stretch of a route, where it rules out the most other routes. */
function placeKeys(
  { trail }: Route,
  routes: Route[],
  count: number,
  random: Random,
) {
  const inner = trail.slice(2, -2);
  const edge = (key: number) => Math.floor((key * inner.length) / count);
  const keys: number[] = [];
  let ways = routes;

  for (const stretch of range(count)) {
    const rivals = ways;
    const key = minBy(
      // Leaving out the stretch's last cell keeps two keys from lying in a row.
      random.shuffle(
        inner.slice(edge(stretch), edge(stretch + 1)).slice(0, -1),
      ),
      cell => crossing(rivals, cell).length,
    );
    if (key !== undefined) {
      keys.push(key);
      ways = crossing(rivals, key);
    }
  }
  return { keys, ways: ways.length };
}

/** The forks with a dead end of one cell, which needs no looking ahead. */
const obviousForksOf = ({ paths, home }: Maze) =>
  uniq(
    paths.filter((joined, cell) => joined.length === 1 && cell !== home).flat(),
  );

function drawQuestion(level: Settings, random: Random) {
  const maze = drawMaze(level, random);
  const routes = routesOf(maze);
  const obvious = obviousForksOf(maze);
  // One obvious fork is let pass, but not at the start.
  const isPlain = ({ trail }: Route) =>
    obvious.includes(maze.start) ||
    obvious.filter(fork => trail.includes(fork)).length > 1;
  const misfits = routes.map(
    route =>
      2 * Math.abs(route.choices.length - level.forks) ||
      Number(level.misleading && isPlain(route)),
  );
  const misfit = Math.min(...misfits);
  // The longest has the fewest rivals through its cells, so keys single it out best.
  const fittingRoutes = routes
    .filter((_, index) => misfits[index] === misfit)
    .sort((one, other) => other.trail.length - one.trail.length);

  function createCandidate(route: Route) {
    const { keys, ways } = placeKeys(route, routes, level.keys, random);
    const question = { ...maze, keys, solution: route.choices };
    const tooEasy =
      ways > MOST_WAYS ||
      (level.keys > 0 && ways === routes.length) ||
      (misfit === 0 && level.misleading && isSolvedWithoutPlanning(question));
    return {
      question,
      fault: misfit + 2 * (level.keys - keys.length) + Number(tooEasy),
    };
  }

  // A new maze costs far more than new keys, so a maze that fits gets several tries.
  let tryIndex = 0;
  return bestOf(
    misfit === 0 && level.keys > 0 ? KEY_PLACEMENT_TRIES : 1,
    () => createCandidate(fittingRoutes[tryIndex++ % fittingRoutes.length]),
    ({ fault }) => fault,
  );
}

export const wayHome = defineExercise<WayHome, Settings>({
  id: 'way_home',
  skillKey: 'planning',
  minAge: 3,
  view: 'board',
  feedbackMs: 1500,
  settings,
  levels: levelTable(
    ['keys', 'columns', 'rows', 'forks', 'loops', 'misleading'],
    [
      [0, 3, 3, 1, 0, false],
      [0, 3, 3, 2, 0, false],
      [0, 3, 4, 2, 0, false],
      [0, 3, 4, 2, 0, true],
      [0, 5, 5, 3, 0, true],
      [0, 5, 6, 4, 0, true],
      [1, 5, 5, 4, 2, true],
      [1, 5, 7, 5, 3, true],
      [2, 5, 6, 5, 3, true],
      [2, 5, 7, 6, 4, true],
      [2, 6, 8, 7, 4, true],
      [3, 6, 7, 8, 5, true],
      [3, 6, 8, 9, 5, true],
      [3, 6, 8, 10, 6, true],
      [4, 6, 8, 10, 6, true],
      [4, 6, 8, 11, 7, true],
      [5, 6, 8, 11, 7, true],
      [5, 6, 8, 12, 8, true],
      [6, 6, 8, 13, 9, true],
      [7, 6, 8, 13, 9, true],
    ],
  ),
  guessChance: ({ forks, loops }) => (loops > 0 ? MOST_WAYS : 1) / 2 ** forks,
  ask: (level, random) =>
    bestOf(
      400,
      () => drawQuestion(level, random),
      ({ fault }) => fault,
    ).question,
  ...playOnBoard({
    stateAfter: trailAfter,
    options: (trail, maze) => exitsOf(maze, trail),
    verdict(trail, maze) {
      if (exitsOf(maze, trail).length > 0) {
        return null;
      }
      return getsIn(maze, trail) ? 'right' : 'wrong';
    },
  }),
});

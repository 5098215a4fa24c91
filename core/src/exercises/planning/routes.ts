import type { Maze } from './maze';

export interface Route {
  trail: number[];
  /** The exit taken at each fork. */
  choices: number[];
}

/** The paths without their blind alleys, up which no way home can pass. */
function thoroughfaresOf({ paths, start, home }: Maze) {
  const open = [...paths];
  function wallUp(cell: number) {
    if (open[cell].length === 1 && cell !== start && cell !== home) {
      const [mouth] = open[cell];
      open[cell] = [];
      open[mouth] = open[mouth].filter(other => other !== cell);
      wallUp(mouth);
    }
  }
  paths.forEach((_, cell) => wallUp(cell));
  return open;
}

/** Every trail from the start to home. For speed it searches from junction to junction, and not cell by cell. */
export function routesOf(maze: Maze) {
  const { paths, start, home } = maze;
  const open = thoroughfaresOf(maze);
  const isJunction = (cell: number) =>
    open[cell].length !== 2 || cell === start;

  function corridorFrom(junction: number, exit: number) {
    const trail = [exit];
    const choices: number[] = [];
    let end = exit;
    let from = junction;
    while (!isJunction(end)) {
      const next = open[end][open[end][0] === from ? 1 : 0];
      trail.push(next);
      if (paths[end].length > 2) {
        choices.push(next);
      }
      from = end;
      end = next;
    }
    return {
      trail,
      choices,
      withExit: [exit, ...choices],
      end,
      beforeEnd: from,
    };
  }
  const corridors = open.map((exits, cell) => {
    const all = isJunction(cell)
      ? exits.map(exit => corridorFrom(cell, exit))
      : [];
    // Only one corridor leads home, so whoever passes it by never gets there.
    const homeward = all.find(({ end }) => end === home);
    return homeward ? [homeward] : all;
  });

  const routes: Route[] = [];
  const passed = Array<boolean>(paths.length).fill(false);
  const trails = [[start]];
  const turns: number[][] = [];
  const none: number[] = [];

  // Plain loops, since this runs thousands of times a maze and phones have no JIT.
  function enter(here: number, from: number) {
    if (here === home) {
      routes.push({
        trail: none.concat(...trails),
        choices: none.concat(...turns),
      });
      return;
    }
    const joined = paths[here];
    let exits = 0;
    for (let place = 0; place < joined.length; place++) {
      exits += joined[place] === from || passed[joined[place]] ? 0 : 1;
    }
    passed[here] = true;
    const onward = corridors[here];
    for (let place = 0; place < onward.length; place++) {
      const ahead = onward[place];
      if (!passed[ahead.end]) {
        trails.push(ahead.trail);
        turns.push(exits > 1 ? ahead.withExit : ahead.choices);
        enter(ahead.end, ahead.beforeEnd);
        trails.pop();
        turns.pop();
      }
    }
    passed[here] = false;
  }
  enter(start, start);
  return routes;
}

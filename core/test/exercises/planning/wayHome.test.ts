import { tapsOn } from '@unaga/core/exercises/answers';
import { wayHome } from '@unaga/core/exercises/planning/wayHome';
import { minBy, sumBy } from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

/** Every walk to its end, with the taps that make it and the chance that random taps do. `choose` narrows the exits. */
function walksOf(maze, choose = exits => exits) {
  const walks = [];
  function step(trail, taps, chance) {
    const here = trail.at(-1);
    const exits = maze.paths[here].filter(cell => !trail.includes(cell));
    if (here === maze.home || exits.length === 0) {
      const wins =
        here === maze.home && maze.keys.every(key => trail.includes(key));
      walks.push({ taps, chance, wins, reachesHome: here === maze.home });
      return;
    }
    for (const exit of choose(exits, trail)) {
      step(
        [...trail, exit],
        exits.length > 1 ? [...taps, exit] : taps,
        chance / exits.length,
      );
    }
  }
  step([maze.start], [], 1);
  return walks;
}

const gap = ({ columns }, one, other) =>
  Math.hypot(
    (one % columns) - (other % columns),
    Math.floor(one / columns) - Math.floor(other / columns),
  );

const cases = everyQuestion(wayHome, 20).map(found => ({
  ...found,
  walks: walksOf(found.question),
}));

it('grows harder with each level', () => {
  expectRisingDemand(
    wayHome,
    ({ keys, forks, loops, columns, rows, misleading }) => [
      keys,
      forks,
      loops,
      columns * rows,
      Number(misleading),
    ],
  );
});

it('joins only neighbouring cells, and both ways', () => {
  const faulty = cases.filter(({ question }) =>
    question.paths.some((joined, cell) =>
      joined.some(
        other =>
          gap(question, cell, other) !== 1 ||
          !question.paths[other].includes(cell),
      ),
    ),
  );
  expect(faulty).toEqual([]);
});

it('has a way home with as many keys and forks as the level asks', () => {
  for (const { question, settings, walks } of cases) {
    expect(new Set(question.keys).size).toBe(settings.keys);
    expect(
      walks.filter(walk => walk.wins).map(walk => walk.taps.length),
    ).toContain(settings.forks);
  }
});

it('accepts every walk that brings all the keys home, and no other', () => {
  const misjudged = cases.flatMap(({ question, walks }) =>
    walks
      .filter((walk, index) => walk.wins || index < 12)
      .filter(
        ({ taps, wins }) =>
          wayHome.judge(question, tapsOn(taps), false) !==
          (wins ? 'right' : 'wrong'),
      ),
  );
  expect(misjudged).toEqual([]);
});

it('makes the keys matter: some way home misses one', () => {
  for (const { walks } of cases.filter(({ settings }) => settings.keys > 0)) {
    expect(walks.some(walk => walk.reachesHome && !walk.wins)).toBe(true);
  }
});

it('lets random turns home at most 1 time in 4, from two forks on', () => {
  for (const { walks } of cases.filter(({ settings }) => settings.forks > 1)) {
    expect(
      sumBy(walks, walk => (walk.wins ? walk.chance : 0)),
    ).toBeLessThanOrEqual(1 / 4);
  }
});

it('defeats heading straight for the nearest key or for home, from level 4', () => {
  for (const { question } of cases.filter(({ level }) => level >= 4)) {
    const [walk] = walksOf(question, (exits, trail) => {
      const keys = question.keys.filter(key => !trail.includes(key));
      const aims = keys.length > 0 ? keys : [question.home];
      return [
        minBy(exits, exit =>
          Math.min(...aims.map(aim => gap(question, exit, aim))),
        ),
      ];
    });
    expect(walk.wins).toBe(false);
  }
});

it('puts no one-cell dead end at the start, from level 4', () => {
  for (const { question } of cases.filter(({ level }) => level >= 4)) {
    const { paths, start } = question;
    expect(paths[start].filter(cell => paths[cell].length === 1)).toEqual([]);
  }
});

/** The number of steps from `start` to the nearest of `goals`, avoiding `blocked`. */
function countSteps({ paths }, start, goals, blocked) {
  const steps = new Map([[start, 0]]);
  for (const [cell, count] of steps) {
    if (goals.includes(cell)) {
      return count;
    }
    paths[cell]
      .filter(next => !steps.has(next) && !blocked.includes(next))
      .forEach(next => steps.set(next, count + 1));
  }
  return paths.length;
}

it('defeats taking the shortest path to the nearest key, from level 12', () => {
  for (const { question } of cases.filter(({ level }) => level >= 12)) {
    const [walk] = walksOf(question, (exits, trail) => {
      const keys = question.keys.filter(key => !trail.includes(key));
      const goals = keys.length > 0 ? keys : [question.home];
      return [minBy(exits, exit => countSteps(question, exit, goals, trail))];
    });
    expect(walk.wins).toBe(false);
  }
});

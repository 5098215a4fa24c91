import { tapsOn } from '@unaga/core/exercises/answers';
import { towers } from '@unaga/core/exercises/planning/towers';
import { range, sumBy, uniq, windowed } from 'es-toolkit';
import {
  everyQuestion,
  everyTrial,
  expectRisingDemand,
  levels,
  trialsAt,
} from '../../support/trials';

const cases = everyQuestion(towers, 15);
const shortCases = cases.filter(({ settings }) => settings.moves <= 4);
const pegPairs = ['01', '02', '10', '12', '20', '21'];
const keyOf = pegs => pegs.join('|');

const movesFrom = (pegs, heights) =>
  pegPairs
    .filter(
      ([from, to]) => pegs[from].length > 0 && pegs[to].length < heights[to],
    )
    .map(([from, to]) => ({
      taps: [from, to],
      pegs: pegs
        .with(from, pegs[from].slice(0, -1))
        .with(to, [...pegs[to], pegs[from].at(-1)]),
    }));

function fewestMoves({ start, goal, heights }) {
  const found = new Map([[keyOf(start), { pegs: start, moves: 0 }]]);
  for (const [key, { pegs, moves }] of found) {
    if (key === keyOf(goal)) {
      return moves;
    }
    for (const next of movesFrom(pegs, heights)) {
      if (!found.has(keyOf(next.pegs))) {
        found.set(keyOf(next.pegs), { pegs: next.pegs, moves: moves + 1 });
      }
    }
  }
}

/** Every way to spend the moves, with the chance that random moves take it. */
const everyGame = ({ start, heights, moves }) =>
  range(moves).reduce(
    games =>
      games.flatMap(game =>
        movesFrom(game.pegs, heights).map((move, _, all) => ({
          pegs: move.pegs,
          taps: [...game.taps, ...move.taps],
          chance: game.chance / all.length,
        })),
      ),
    [{ pegs: start, taps: [], chance: 1 }],
  );

it('grows harder with each level', () => {
  expectRisingDemand(towers, ({ moves, detours, balls }) => [
    moves,
    detours,
    balls,
  ]);
});

it('allows exactly the moves of the shortest way', () => {
  for (const { question, settings } of cases) {
    expect([fewestMoves(question), question.moves]).toEqual([
      settings.moves,
      settings.moves,
    ]);
  }
});

it('needs as many detours as the level asks', () => {
  for (const { question, settings } of cases) {
    const settled = sumBy(range(3), peg =>
      [...question.start[peg], 'top'].findIndex(
        (ink, place) => ink !== question.goal[peg][place],
      ),
    );
    expect(settings.moves - (settings.balls - settled)).toBe(settings.detours);
  }
});

it('accepts every way to the picture, and nothing else', () => {
  const misjudged = shortCases.flatMap(({ question }) =>
    everyGame(question).filter(
      ({ pegs, taps }) =>
        towers.judge(question, tapsOn(taps), false) !==
        (keyOf(pegs) === keyOf(question.goal) ? 'right' : 'wrong'),
    ),
  );
  expect(misjudged).toEqual([]);
});

it('deals no placement item that random moves pass more than 1 time in 16', () => {
  const luckOf = question =>
    sumBy(everyGame(question), ({ pegs, chance }) =>
      keyOf(pegs) === keyOf(question.goal) ? chance : 0,
    );
  for (const { questions } of everyTrial(towers, 'placement', 10).filter(
    ({ settings }) => settings.moves <= 4,
  )) {
    expect(
      questions.reduce((luck, question) => luck * luckOf(question), 1),
    ).toBeLessThanOrEqual(1 / 16);
  }
});

describe('a lifted ball', () => {
  const question = {
    heights: [3, 2, 1],
    start: [['red'], [], ['blue']],
    goal: [[], ['red'], ['blue']],
    moves: 1,
    solution: [0, 1],
  };

  it('comes from a peg that has one, and cannot land on a full peg', () => {
    expect(towers.targets(question, [])).toEqual(['0', '2']);
    expect(towers.targets(question, tapsOn([0]))).toEqual(['0', '1']);
  });

  it('can be put back without using a move', () => {
    expect(towers.judge(question, tapsOn([2, 2, 0, 1]), false)).toBe('right');
  });
});

/** A key for each of `count` consecutive puzzles, equal where only the colours differ. */
const getPuzzleKeys = (level, count) =>
  trialsAt(towers, level, count).map(({ questions: [{ start, goal }] }) =>
    [...start, ...goal]
      .map(peg => peg.map(ink => goal.flat().indexOf(ink)))
      .join('/'),
  );

it('has at least 10 different puzzles at each level from 2', () => {
  expect(
    levels.slice(1).filter(level => uniq(getPuzzleKeys(level, 60)).length < 10),
  ).toEqual([]);
});

it.each([1, 2, 3])('never repeats the previous puzzle at level %i', level => {
  const pairs = windowed(getPuzzleKeys(level, 30), 2);
  expect(pairs.filter(([previous, next]) => previous === next)).toEqual([]);
});

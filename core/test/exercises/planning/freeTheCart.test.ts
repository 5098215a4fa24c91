import { tapsOn } from '@unaga/core/exercises/answers';
import {
  freeTheCart,
  shelfOf,
} from '@unaga/core/exercises/planning/freeTheCart';
import { planOf, yardOf } from '@unaga/core/exercises/planning/yard';
import { yardBank } from '@unaga/core/exercises/planning/yardBank';
import { sumBy, uniq } from 'es-toolkit';
import {
  everyQuestion,
  expectRisingDemand,
  levels,
} from '../../support/trials';

const cases = everyQuestion(freeTheCart, 10);

/** Slides the letters of a plan a cell at a time, knowing nothing of the exercise's own pieces. */
function pushesOf(plan, size, letters) {
  return letters.flatMap(letter => {
    const upright = plan[plan.indexOf(letter) + 1] !== letter;
    return [-1, 1].flatMap(way => {
      const step = way * (upright ? size : 1);
      const ends = [plan.indexOf(letter), plan.lastIndexOf(letter)];
      let [tail, head] = way > 0 ? ends : ends.reverse();
      const atFence = () =>
        !upright && head % size === (way > 0 ? size - 1 : 0);
      if (plan[head + step] !== '.' || atFence()) {
        return [];
      }
      const cells = plan.split('');
      for (
        ;
        cells[head + step] === '.' && !atFence();
        head += step, tail += step
      ) {
        cells[head + step] = letter;
        cells[tail] = '.';
      }
      return {
        tap: way > 0 ? letter.toUpperCase() : letter,
        plan: cells.join(''),
      };
    });
  });
}

function rulesOf(start) {
  const size = Math.sqrt(start.length);
  const letters = uniq([...start.replaceAll('.', '')]);
  return {
    pushes: plan => pushesOf(plan, size, letters),
    atGate: plan => plan.lastIndexOf('a') % size === size - 1,
  };
}

function fewestPushes(start) {
  const { pushes, atGate } = rulesOf(start);
  const found = new Map([[start, 0]]);
  for (const [plan, count] of found) {
    if (atGate(plan)) {
      return count;
    }
    for (const next of pushes(plan)) {
      found.set(next.plan, found.get(next.plan) ?? count + 1);
    }
  }
}

function everyGame(question) {
  const { pushes, atGate } = rulesOf(planOf(question));
  const play = (plan, taps, chance) =>
    atGate(plan) || taps.length === question.moves
      ? [{ taps, chance, wins: atGate(plan) }]
      : pushes(plan).flatMap((next, _, all) =>
          play(next.plan, [...taps, next.tap], chance / all.length),
        );
  return play(planOf(question), [], 1);
}

it('grows harder with each level', () => {
  expectRisingDemand(freeTheCart, ({ moves, size, logs }) => [
    moves,
    size,
    logs,
  ]);
});

it('has a shelf of different yards for each level, of its size and with its logs', () => {
  for (const settings of levels.map(freeTheCart.settingsAt)) {
    const plans = yardBank[shelfOf(settings)].map(entry => entry.split(' ')[0]);
    expect(uniq(plans)).toHaveLength(40);
    expect(
      uniq(
        plans
          .map(yardOf)
          .map(({ size, pieces }) => `${size} ${pieces.length - 1}`),
      ),
    ).toEqual([`${settings.size} ${settings.logs}`]);
  }
});

it('takes exactly as many pushes as the level asks', () => {
  for (const { question, settings } of cases) {
    expect(fewestPushes(planOf(question))).toBe(settings.moves);
  }
});

describe('in yards small enough to try every game', () => {
  const small = cases
    .filter(({ question }) => question.moves <= 5)
    .map(({ question }) => ({ question, games: everyGame(question) }));

  it('accepts every way out within the moves, and nothing else', () => {
    const misjudged = small.flatMap(({ question, games }) =>
      games.filter(
        ({ taps, wins }) =>
          freeTheCart.judge(question, tapsOn(taps), false) !==
          (wins ? 'right' : 'wrong'),
      ),
    );
    expect(misjudged).toEqual([]);
  });

  it('lets random pushes out at most 1 time in 5', () => {
    for (const { games } of small) {
      expect(sumBy(games, game => (game.wins ? game.chance : 0))).toBeLessThan(
        1 / 5 + 1e-9,
      );
    }
  });
});

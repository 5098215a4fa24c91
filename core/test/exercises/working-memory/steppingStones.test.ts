import { FIELD } from '@unaga/core';
import { tapsOn } from '@unaga/core/exercises/answers';
import { steppingStones } from '@unaga/core/exercises/working-memory/steppingStones';
import { windowed } from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const cases = everyQuestion(steppingStones, 200);

it('grows harder with each level', () => {
  expectRisingDemand(steppingStones, ({ span, stones, crossings, hopMs }) => [
    span,
    stones,
    crossings,
    -hopMs,
  ]);
});

it('visits as many stones as the level asks, none twice', () => {
  for (const { question, settings } of cases) {
    expect([question.path.length, new Set(question.path).size]).toEqual([
      settings.span,
      settings.span,
    ]);
  }
});

/** Solves for where two hops meet, as a share of each one's length. */
function hopsMeet([a, b], [c, d]) {
  const turn = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
  return [
    ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / turn,
    ((c.x - a.x) * (b.y - a.y) - (c.y - a.y) * (b.x - a.x)) / turn,
  ].every(share => share > 0 && share < 1);
}

it('crosses its own path exactly as often as the level asks', () => {
  const faulty = cases.filter(({ question: { stones, path }, settings }) => {
    const hops = windowed(
      path.map(stone => stones[stone]),
      2,
    );
    const crossings = hops.flatMap((hop, turn) =>
      hops.slice(turn + 2).filter(later => hopsMeet(hop, later)),
    );
    return crossings.length !== settings.crossings;
  });
  expect(faulty).toEqual([]);
});

it('keeps the stones inside the field and off one another', () => {
  const faulty = cases.filter(({ question: { stones, stoneSize } }) =>
    stones.some(
      ({ x, y }, index) =>
        Math.min(x, y, FIELD.width - x, FIELD.height - y) < stoneSize / 2 ||
        stones
          .slice(index + 1)
          .some(
            other =>
              Math.max(Math.abs(other.x - x), Math.abs(other.y - y)) <
              stoneSize,
          ),
    ),
  );
  expect(faulty).toEqual([]);
});

it('refuses the right stones in another order', () => {
  for (const { question } of cases.filter(
    ({ settings }) => settings.span > 1,
  )) {
    expect(
      steppingStones.judge(question, tapsOn(question.path.toReversed()), false),
    ).toBe('wrong');
  }
});

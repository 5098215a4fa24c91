import { FIELD } from '@unaga/core';
import { tapsOn } from '@unaga/core/exercises/answers';
import { steppingStones } from '@unaga/core/exercises/working-memory/steppingStones';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const cases = everyQuestion(steppingStones);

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

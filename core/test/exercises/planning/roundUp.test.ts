import { tapsOn } from '@unaga/core/exercises/answers';
import {
  PASTURE,
  ropeAfter,
  roundUp,
} from '@unaga/core/exercises/planning/roundUp';
import { minBy, range } from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const { hypot } = Math;
const gap = (one, other) => hypot(one.x - other.x, one.y - other.y);

/** Tries every order, giving one up only once the rope has run out. `choose` narrows the next stops. */
function toursWithinRope({ post, stops, rope }, choose = next => next) {
  const tours = [];
  function visit(here, order, ahead, length) {
    if (ahead.length === 0) {
      tours.push({ order, length });
      return;
    }
    const allowed = ahead.filter(stop => !ahead.includes(stops[stop].after));
    for (const stop of choose(allowed, here)) {
      const longer = length + gap(here, stops[stop]);
      if (
        ahead.every(other => longer + gap(stops[stop], stops[other]) <= rope)
      ) {
        visit(
          stops[stop],
          [...order, stop],
          ahead.filter(other => other !== stop),
          longer,
        );
      }
    }
  }
  visit(post, [], range(stops.length), 0);
  return tours;
}

const cases = everyQuestion(roundUp, 15).map(found => ({
  ...found,
  tours: toursWithinRope(found.question),
}));

it('grows harder with each level', () => {
  expectRisingDemand(roundUp, ({ treats, misleading, stops, slack }) => [
    treats,
    Number(misleading),
    stops,
    -slack,
  ]);
});

it('cuts the rope to the shortest tour and the level’s slack', () => {
  for (const { question, settings, tours } of cases) {
    const shortest = minBy(tours, tour => tour.length).length;
    expect(question.stops).toHaveLength(settings.stops);
    expect(
      Math.abs(question.rope - shortest * (1 + settings.slack)),
    ).toBeLessThanOrEqual(1);
  }
});

it('accepts every order that the rope is long enough for', () => {
  const refused = cases.flatMap(({ question, tours }) =>
    tours.filter(
      ({ order }) => roundUp.judge(question, tapsOn(order), false) !== 'right',
    ),
  );
  expect(refused).toEqual([]);
});

it('makes the first choice matter', () => {
  for (const { settings, tours } of cases) {
    expect(new Set(tours.map(tour => tour.order[0])).size).toBeLessThanOrEqual(
      Math.max(1, settings.stops / 3),
    );
  }
});

it('defeats always going to the nearest, from level 8', () => {
  for (const { question } of cases.filter(({ level }) => level >= 8)) {
    expect(
      toursWithinRope(question, (next, here) => [
        minBy(next, stop => gap(here, question.stops[stop])),
      ]),
    ).toEqual([]);
  }
});

it('keeps the post and the stops in the pasture and off one another', () => {
  const faulty = cases.filter(({ question: { post, stops, stopSize } }) =>
    [post, ...stops].some(
      ({ x, y }, index) =>
        Math.min(x, y, PASTURE.width - x, PASTURE.height - y) < stopSize / 2 ||
        stops.slice(index).some(other => gap({ x, y }, other) < stopSize),
    ),
  );
  expect(faulty).toEqual([]);
});

describe('a wrong order', () => {
  const question = {
    post: { x: 0, y: 0 },
    stops: [
      { x: 100, y: 0, picture: 'red-apple' },
      { x: 200, y: 0, picture: 'horse', after: 0 },
      { x: 300, y: 0, picture: 'yak' },
    ],
    rope: 350,
  };

  it('ends where the rope runs out', () => {
    expect(roundUp.judge(question, tapsOn([2]), false)).toBeNull();
    expect(roundUp.judge(question, tapsOn([2, 0]), false)).toBe('wrong');
    expect(ropeAfter(question, ['2', '0']).bends.at(-1)).toEqual({
      x: 250,
      y: 0,
    });
  });

  it('ends at an animal whose treat was left behind', () => {
    expect(roundUp.judge(question, tapsOn([1]), false)).toBe('wrong');
  });
});

import { tapsOn } from '@unaga/core/exercises/answers';
import {
  rankings,
  takeTurnsTrail,
  TRAIL_AREA,
} from '@unaga/core/exercises/flexibility/takeTurnsTrail';
import { distance } from '@unaga/core/exercises/geometry';
import { meanBy, minBy } from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const cases = everyQuestion(takeTurnsTrail, 15);

/** The rule as a child is told it. */
function isDue({ kind, rank }, step, { ranking, kinds, oneFalls, stops }) {
  const round = Math.floor(step / kinds);
  const wanted = oneFalls && kind === 1 ? stops / kinds - round : round + 1;
  return kind === step % kinds && (ranking === 'none' || rank === wanted);
}

/** Tries every tap after every right beginning, and gives the finished walks and the misjudged ones. */
function explore(question, settings, walk = []) {
  return takeTurnsTrail.targets(question, tapsOn(walk)).flatMap(stop => {
    const longer = [...walk, stop];
    const verdict = takeTurnsTrail.judge(question, tapsOn(longer), false);
    if (!isDue(question.stops[stop].marker, longer.length, settings)) {
      return verdict === 'wrong' ? [] : ['misjudged'];
    }
    if (longer.length === settings.stops - 1) {
      return [verdict];
    }
    return verdict ? ['misjudged'] : explore(question, settings, longer);
  });
}

it('grows harder with each level', () => {
  expectRisingDemand(takeTurnsTrail, level => [
    rankings.indexOf(level.ranking),
    level.kinds,
    Number(level.oneFalls),
    level.stops,
    -(level.stepMs ?? Infinity),
  ]);
});

it('accepts every walk that keeps the rule, and stops any other at its first stray tap', () => {
  // Where all dogs and all bones are alike there are 2·1, 2·2 and 3·2·2 walks.
  const walksAt = { 1: 2, 2: 4, 3: 12 };
  for (const { question, settings, level } of cases) {
    expect(explore(question, settings)).toEqual(
      Array(walksAt[level] ?? 1).fill('right'),
    );
  }
});

it('keeps the stops inside their area and off one another', () => {
  const { width, height } = TRAIL_AREA;
  const faulty = cases.filter(({ question: { stops, stopSize } }) =>
    stops.some(
      ({ centre: { x, y } }, place) =>
        Math.min(x, y, width - x, height - y) < stopSize / 2 ||
        stops
          .slice(place + 1)
          .some(
            ({ centre }) =>
              Math.abs(centre.x - x) < stopSize &&
              Math.abs(centre.y - y) < stopSize,
          ),
    ),
  );
  expect(faulty).toEqual([]);
});

it('is not solved by always going to the nearest stop', () => {
  const passed = cases
    .filter(({ level }) => level > 1)
    .map(({ question }) => {
      const { stops, route } = question;
      const walk = [];
      while (!takeTurnsTrail.judge(question, tapsOn(walk), false)) {
        const here = stops[walk.at(-1) ?? route[0]].centre;
        walk.push(
          minBy(takeTurnsTrail.targets(question, tapsOn(walk)), stop =>
            distance(here, stops[stop].centre),
          ),
        );
      }
      return takeTurnsTrail.judge(question, tapsOn(walk), false) === 'right';
    });
  expect(meanBy(passed, Number)).toBeLessThan(0.05);
});

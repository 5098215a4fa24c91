import { tapsOn } from '@unaga/core/exercises/answers';
import {
  followTheLamb,
  PASTURE,
} from '@unaga/core/exercises/attention/followTheLamb';
import { distance } from '@unaga/core/exercises/geometry';
import { meanBy, minBy, range, sumBy, uniq } from 'es-toolkit';
import { fitsApart } from '../../support/layout';
import {
  everyQuestion,
  expectRisingDemand,
  trialsAt,
} from '../../support/trials';

const cases = everyQuestion(followTheLamb, 10);
const pairsOf = items =>
  items.flatMap((one, index) =>
    items.slice(index + 1).map(other => [one, other]),
  );
const lengthOf = track =>
  sumBy(range(1, track.length), step => distance(track[step - 1], track[step]));
const verdictOn = (question, lambs) =>
  followTheLamb.judge(question, tapsOn(lambs), false);

it('grows harder with each level', () => {
  expectRisingDemand(followTheLamb, ({ belled, lambs, speed, roamMs }) => [
    belled,
    lambs,
    speed,
    roamMs,
  ]);
});

it('stops every lamb a whole touch area from the others', () => {
  const crowded = cases.filter(
    ({ question: { tracks, touchSize } }) =>
      !fitsApart(
        tracks.map(track => track.at(-1)),
        touchSize,
        PASTURE,
      ),
  );
  expect(crowded).toHaveLength(0);
});

it('never lets a lamb hide another or leave the pasture', () => {
  const faulty = cases.filter(
    ({ question: { tracks, lambSize } }) =>
      pairsOf(tracks).some(([one, other]) =>
        one.some(
          ({ x, y }, step) =>
            (x - other[step].x) ** 2 + (y - other[step].y) ** 2 <
            (lambSize * 0.75) ** 2,
        ),
      ) ||
      tracks
        .flat()
        .some(({ x, y }) =>
          [x, y, PASTURE.width - x, PASTURE.height - y].some(
            room => room < lambSize / 2,
          ),
        ),
  );
  expect(faulty).toHaveLength(0);
});

it('keeps the flock walking at the speed of its level', () => {
  for (const { question, settings } of cases) {
    const speed = meanBy(question.tracks, lengthOf) / (settings.roamMs / 1000);
    expect(speed / settings.speed).toBeGreaterThan(0.85);
    expect(speed / settings.speed).toBeLessThan(1.01);
  }
});

it('takes the belled lambs in any order, and no other lamb', () => {
  for (const { question, settings } of cases) {
    const stray = range(settings.lambs).find(
      lamb => !question.belled.includes(lamb),
    );
    expect(uniq(question.belled)).toHaveLength(settings.belled);
    expect(verdictOn(question, question.belled.toReversed())).toBe('right');
    expect(verdictOn(question, [stray])).toBe('wrong');
  }
});

describe('a child who looks away from one lamb in four', () => {
  const questions = trialsAt(followTheLamb, 2, 400).map(
    trial => trial.questions[0],
  );
  const middle = { x: PASTURE.width / 2, y: PASTURE.height / 2 };

  it.each([
    ['nearest to where the bell was', (stop, bell) => distance(stop, bell)],
    ['farthest from where the bell was', (stop, bell) => -distance(stop, bell)],
    ['nearest to the middle', stop => distance(stop, middle)],
  ])('cannot win by tapping the one %s', (_, rank) => {
    const wins = meanBy(questions, ({ tracks, belled: [lamb] }) =>
      Number(
        minBy(tracks, track => rank(track.at(-1), tracks[lamb][0])) ===
          tracks[lamb],
      ),
    );
    expect(wins).toBeLessThan(1 / 3);
  });
});

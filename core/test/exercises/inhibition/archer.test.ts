import { archer, BOW } from '@unaga/core/exercises/inhibition/archer';
import { range, sumBy, takeWhile, uniq } from 'es-toolkit';
import { everyTrial, expectRisingDemand } from '../../support/trials';

const trials = everyTrial(archer, 'practice', 30);
const lessons = everyTrial(archer, 'lesson', 1);

/** When a phase begins, counted from the moment the target sets off. */
const startOf = (shot, name) =>
  sumBy(
    takeWhile(archer.phases(shot).slice(1), phase => phase.name !== name),
    ({ ms }) => ms,
  );

const verdictsOf = shot => ({
  ...Object.fromEntries(
    archer
      .phases(shot)
      .filter(({ open }) => open)
      .map(({ name }) => [
        name,
        archer.judge(shot, [{ target: BOW, phase: name }], false),
      ]),
  ),
  held: archer.judge(shot, [], true),
});

it('grows harder with each level', () => {
  expectRisingDemand(archer, ({ warningMs }) => [-warningMs]);
  expectRisingDemand(archer, ({ zoneMs }) => [-zoneMs]);
});

it('stops a quarter of the shots, anywhere after the first two', () => {
  const stops = trials.map(({ questions }) =>
    range(questions.length).filter(shot => questions[shot].bird),
  );
  expect(
    uniq(stops.map((shots, at) => shots.length / trials[at].questions.length)),
  ).toEqual([0.25]);
  expect(new Set(stops.flat())).toEqual(new Set(range(2, 12)));
});

it('centres the hit on the line, and brings the bird its warning time before', () => {
  for (const { questions, settings } of lessons) {
    const { travelMs, warningMs, zoneMs } = settings;
    const stop = questions.find(({ bird }) => bird);
    expect(startOf(stop, 'warning')).toBe(travelMs - warningMs);
    for (const shot of questions) {
      expect([startOf(shot, 'answer'), startOf(shot, 'late')]).toEqual([
        travelMs - zoneMs / 2,
        travelMs + zoneMs / 2,
      ]);
    }
  }
});

it('fails an early shot, a late one and none, so that waiting cannot win', () => {
  expect(verdictsOf(lessons[7].questions[0])).toEqual({
    approach: 'wrong',
    answer: 'right',
    late: 'wrong',
    held: 'wrong',
  });
});

it('fails every shot when a bird comes', () => {
  expect(verdictsOf(lessons[7].questions[2])).toEqual({
    approach: 'wrong',
    warning: 'wrong',
    answer: 'wrong',
    late: 'wrong',
    held: 'right',
  });
});

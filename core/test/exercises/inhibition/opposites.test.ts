import { tapsOn } from '@unaga/core/exercises/answers';
import { opposites } from '@unaga/core/exercises/inhibition/opposites';
import { meanBy, uniq, windowed } from 'es-toolkit';
import { everyTrial, expectRisingDemand } from '../../support/trials';

const trials = everyTrial(opposites, 'practice', 30);
const knownPairs = [
  'crescent-moon sun',
  'fire snowflake',
  'rocket snail',
  'elephant lady-beetle',
];

it('grows harder with each level', () => {
  expectRisingDemand(opposites, ({ pairs, holdMs, windowMs }) => [
    pairs,
    -holdMs,
    -(windowMs ?? Infinity),
  ]);
});

it('always offers the matching picture, and accepts only the opposite one', () => {
  const faulty = trials
    .flatMap(({ questions }) => questions)
    .filter(question => {
      const offered = opposites.targets(question, []);
      const accepted = offered.filter(
        key => opposites.judge(question, tapsOn([key]), false) === 'right',
      );
      return (
        !offered.includes(question.shown) ||
        !knownPairs.includes([question.shown, ...accepted].sort().join(' '))
      );
    });
  expect(faulty).toEqual([]);
});

it('keeps the keys in place through a stream', () => {
  const moved = trials.filter(
    ({ questions }) =>
      uniq(questions.map(({ options }) => options.join())).length > 1,
  );
  expect(moved).toEqual([]);
});

it('rewards neither repeating the last key nor taking turns between two', () => {
  const steps = trials
    .filter(({ settings }) => settings.pairs === 1)
    .flatMap(({ questions }) => windowed(questions, 2));
  expect(
    meanBy(steps, ([before, now]) => Number(before.answer === now.answer)),
  ).toBeCloseTo(0.5, 1);
});

it('takes no tap during the forced wait', () => {
  const [question] = opposites.generate(2, 1).questions;
  expect(opposites.phases(question).slice(1)).toEqual([
    { name: 'hold', ms: 2000 },
    { name: 'answer', open: true },
  ]);
});

it('shows every pair in a lesson', () => {
  for (const { questions, settings } of everyTrial(opposites, 'lesson', 3)) {
    const shown = questions.map(question =>
      [question.shown, question.answer].sort().join(' '),
    );
    expect(new Set(shown)).toEqual(
      new Set(knownPairs.slice(0, settings.pairs)),
    );
  }
});

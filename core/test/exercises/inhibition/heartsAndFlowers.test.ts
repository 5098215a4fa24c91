import { tapsOn } from '@unaga/core/exercises/answers';
import {
  heartsAndFlowers,
  mixes,
} from '@unaga/core/exercises/inhibition/heartsAndFlowers';
import { countBy, meanBy, uniq, windowed } from 'es-toolkit';
import { everyTrial, expectRisingDemand } from '../../support/trials';

const trials = everyTrial(heartsAndFlowers, 'practice', 30);
const mixed = trials.filter(({ settings }) => settings.mix === 'mixed');

const caseOf = ({ token, bank }) => `${token} ${bank}`;
const accepted = question =>
  ['left', 'right']
    .filter(
      side =>
        heartsAndFlowers.judge(question, tapsOn([side]), false) === 'right',
    )
    .join();

it('grows harder with each level', () => {
  expectRisingDemand(heartsAndFlowers, ({ mix, windowMs }) => [
    mixes.indexOf(mix),
    -(windowMs ?? Infinity),
  ]);
});

it('wants the same side for a heart and the other for a flower', () => {
  const rulings = trials.flatMap(({ questions }) =>
    questions.map(question => `${caseOf(question)}: ${accepted(question)}`),
  );
  expect(uniq(rulings).sort()).toEqual([
    'flower left: right',
    'flower right: left',
    'heart left: left',
    'heart right: right',
  ]);
});

it('deals every token and side equally often, in a lesson too', () => {
  const faulty = [
    ...trials,
    ...everyTrial(heartsAndFlowers, 'lesson', 5),
  ].filter(({ questions, settings }) => {
    const counts = Object.values(countBy(questions, caseOf));
    const cases = ['hearts', 'flowers'].includes(settings.mix) ? 2 : 4;
    return counts.length !== cases || uniq(counts).length > 1;
  });
  expect(faulty).toEqual([]);
});

it('switches rule at half the steps of a mixed stream', () => {
  const leads = mixed.map(({ questions }) => {
    const { same, other } = countBy(windowed(questions, 2), ([before, now]) =>
      before.token === now.token ? 'same' : 'other',
    );
    return Math.abs(same - other);
  });
  expect(Math.max(...leads)).toBeLessThanOrEqual(1);
});

it('passes under a third of the items of a child who always follows the token', () => {
  const passed = mixed.flatMap(({ questions, items }) =>
    items.map(item =>
      item.every(index => accepted(questions[index]) === questions[index].bank),
    ),
  );
  expect(meanBy(passed, Number)).toBeLessThan(1 / 3);
});

it('slows a lesson at a fast level, and leaves an untimed one untimed', () => {
  expect(
    [2, 4, 20].map(
      level =>
        heartsAndFlowers.generate(level, 1, 'lesson').questions[0].windowMs,
    ),
  ).toEqual([null, 3500, 2000]);
});

import { itemResults } from '@unaga/core';
import { tapsOn } from '@unaga/core/exercises/answers';
import { middleFish } from '@unaga/core/exercises/attention/middleFish';
import { countBy, meanBy } from 'es-toolkit';
import { everyTrial, expectRisingDemand } from '../../support/trials';

const trials = everyTrial(middleFish, 'practice', 20);
const kindsIn = questions =>
  countBy(questions, ({ middle, others }) => `${middle} among ${others}`);
const opposite = { left: 'right', right: 'left' };

const passRate = choose =>
  meanBy(
    trials.flatMap(trial =>
      itemResults(
        trial,
        trial.questions.map((shoal, turn) =>
          middleFish.judge(
            shoal,
            tapsOn([choose(shoal, trial.questions.at(turn - 1))]),
            false,
          ),
        ),
      ),
    ),
    Number,
  );

it('grows harder with each level', () => {
  expectRisingDemand(
    middleFish,
    ({ neighbours, neighbourSize, conflicts, jump, windowMs }) => [
      neighbours,
      neighbourSize,
      conflicts,
      jump,
      -(windowMs ?? Infinity),
    ],
  );
});

it('balances the sides, among agreeing rows and conflicting ones alike', () => {
  for (const { questions, settings } of trials) {
    expect(kindsIn(questions)).toEqual({
      'left among left': 4,
      'right among right': 4,
      'left among right': settings.conflicts / 2,
      'right among left': settings.conflicts / 2,
    });
  }
});

it('shows all four kinds of row in a lesson', () => {
  for (const { questions } of everyTrial(middleFish, 'lesson', 5)) {
    expect(Object.values(kindsIn(questions))).toEqual([1, 1, 1, 1]);
  }
});

it('passes a child who follows the middle fish', () => {
  expect(passRate(({ middle }) => middle)).toBe(1);
});

it('gives nothing for following the neighbours or going against them', () => {
  expect(passRate(({ others }) => others)).toBe(0);
  expect(passRate(({ others }) => opposite[others])).toBe(0);
});

it('cannot be passed by repeating or reversing the last answer', () => {
  expect(passRate((_, last) => last.middle)).toBeLessThan(1 / 3);
  expect(passRate((_, last) => opposite[last.middle])).toBeLessThan(1 / 3);
});

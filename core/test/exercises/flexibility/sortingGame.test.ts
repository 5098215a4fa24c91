import { tapsOn } from '@unaga/core/exercises/answers';
import {
  clashes,
  sortingGame,
} from '@unaga/core/exercises/flexibility/sortingGame';
import { isEqual, meanBy, uniq, windowed } from 'es-toolkit';
import { everyTrial, expectRisingDemand } from '../../support/trials';

const practice = everyTrial(sortingGame, 'practice', 30);
const placement = everyTrial(sortingGame, 'placement', 30);

const basketBy = (rule, { baskets, card }) =>
  baskets.findIndex(basket => basket[rule] === card[rule]);
const switchesOf = questions =>
  windowed(questions, 2)
    .filter(([before, now]) => before.rule !== now.rule)
    .map(([, now]) => now);

it('grows harder with each level', () => {
  expectRisingDemand(sortingGame, level => [
    clashes.indexOf(level.clash),
    level.rules,
    Number(!level.announces),
    level.switches,
    -(level.windowMs ?? Infinity),
  ]);
});

it('sends a card to another basket by each rule, and accepts only the rule on the sign', () => {
  const faulty = [...practice, ...placement].flatMap(
    ({ questions, settings }) =>
      questions.filter(question => {
        const rules = ['ink', 'shape', 'count'].slice(0, settings.rules);
        const accepted = rules.filter(
          rule =>
            sortingGame.judge(
              question,
              tapsOn([basketBy(rule, question)]),
              false,
            ) === 'right',
        );
        return (
          rules.some(rule => basketBy(rule, question) < 0) ||
          accepted.join() !== question.rule
        );
      }),
  );
  expect(faulty).toEqual([]);
});

it('switches as often as the level says, and announces each switch where it should', () => {
  for (const { questions, settings } of practice) {
    expect(switchesOf(questions).map(({ announced }) => announced)).toEqual(
      Array(settings.switches).fill(settings.announces),
    );
  }
});

it('uses every rule in a placement item and a lesson, so that keeping to one never passes', () => {
  for (const { questions, settings } of [
    ...placement,
    ...everyTrial(sortingGame, 'lesson', 10),
  ]) {
    expect(uniq(questions.map(({ rule }) => rule))).toHaveLength(
      settings.rules,
    );
  }
});

it('spells out counting in a test, where no lesson has taught it', () => {
  for (const { questions } of placement.filter(
    ({ settings }) => settings.rules === 3,
  )) {
    expect(questions.find(({ rule }) => rule === 'count').announced).toBe(true);
  }
});

it('gives the last basket no better odds than another', () => {
  const steps = practice.flatMap(({ questions }) =>
    windowed(
      questions.map(question => basketBy(question.rule, question)),
      2,
    ),
  );
  expect(meanBy(steps, ([before, now]) => Number(before === now))).toBeCloseTo(
    1 / 3,
    1,
  );
});

it('never deals the same card twice in a row', () => {
  const repeats = [...practice, ...placement]
    .flatMap(({ questions }) => windowed(questions, 2))
    .filter(([previous, next]) => isEqual(previous.card, next.card));
  expect(repeats).toEqual([]);
});

it('uses every basket in a lesson', () => {
  for (const { questions } of everyTrial(sortingGame, 'lesson', 10)) {
    const answers = questions.map(question =>
      basketBy(question.rule, question),
    );
    expect(uniq(answers)).toHaveLength(3);
  }
});

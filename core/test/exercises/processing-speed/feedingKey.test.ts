import { tapsOn } from '@unaga/core/exercises/answers';
import { feedingKey } from '@unaga/core/exercises/processing-speed/feedingKey';
import { mean, uniq, uniqBy } from 'es-toolkit';
import { everyTrial, expectRisingDemand } from '../../support/trials';

const trials = everyTrial(feedingKey, 'practice', 15);

it('grows harder with each level', () => {
  expectRisingDemand(feedingKey, ({ pairs, windowMs }) => [pairs, -windowMs]);
});

it('keeps one board through a round, and draws a new one for the next', () => {
  const boards = trials.map(({ questions }) =>
    uniq(questions.map(({ menu, keys }) => JSON.stringify([menu, keys]))),
  );
  expect(boards.flat()).toHaveLength(trials.length);
  expect(uniq(boards.flat()).length).toBeGreaterThan(trials.length * 0.98);
});

it('gives each animal a food of its own, with a key that is not in its place on the board', () => {
  for (const { questions, settings } of trials) {
    const [{ menu, keys }] = questions;
    const foods = menu.map(pair => pair.food);
    expect(uniqBy(menu, pair => pair.animal)).toHaveLength(settings.pairs);
    expect(uniq(keys).toSorted()).toEqual(foods.toSorted());
    expect(keys.filter((key, place) => key === foods[place])).toEqual([]);
  }
});

it('takes only the food that the board shows, and only in time', () => {
  for (const question of trials.flatMap(trial => trial.questions)) {
    const taken = question.keys.filter(
      key => feedingKey.judge(question, tapsOn([key]), false) === 'right',
    );
    expect([taken, feedingKey.judge(question, [], true)]).toEqual([
      [question.menu[question.guest].food],
      'wrong',
    ]);
  }
});

it('repeats the last answer as often as chance would', () => {
  const leads = trials.flatMap(({ questions, settings }) =>
    questions
      .slice(1)
      .map(
        ({ guest }, before) =>
          Number(guest === questions[before].guest) - 1 / settings.pairs,
      ),
  );
  expect(mean(leads)).toBeCloseTo(0, 1);
});

import { tapsOn } from '@unaga/core/exercises/answers';
import {
  hints,
  secretFavourite,
} from '@unaga/core/exercises/flexibility/secretFavourite';
import { meanBy, uniq, windowed } from 'es-toolkit';
import { everyTrial, expectRisingDemand } from '../../support/trials';

const trials = everyTrial(secretFavourite, 'practice', 25);

const traitsOf = treat => Object.entries(treat).map(String);
const likedDish = meal =>
  meal.treats.findIndex(
    (_, dish) => secretFavourite.judge(meal, tapsOn([dish]), false) === 'right',
  );

/** For each meal, the dishes that a child could pick who forgets nothing and sees only the screen. */
function reasonedPicks(meals) {
  let guesses = [];
  return meals.map(meal => {
    const { treats, hinted, favourite } = meal;
    if (hinted) {
      guesses = traitsOf({ [favourite.feature]: favourite.look });
    }
    const picks = guesses.map(guess =>
      treats.findIndex(treat => traitsOf(treat).includes(guess)),
    );
    const liked = traitsOf(treats[likedDish(meal)]);
    const standing = guesses.filter(guess => liked.includes(guess));
    guesses = standing.length > 0 ? standing : liked;
    return uniq(picks);
  });
}

it('grows harder with each level', () => {
  expectRisingDemand(secretFavourite, level => [
    hints.indexOf(level.hint),
    level.features,
    Number(level.shiftsFeature),
    -level.reminders,
    level.dishes,
    -(level.windowMs ?? Infinity),
  ]);
});

it('scores a meal only when the answer can be known, also straight after another stream', () => {
  const unfair = windowed(trials, 2).filter(([before, trial]) => {
    const picks = reasonedPicks([
      ...before.questions,
      ...trial.questions,
    ]).slice(before.questions.length);
    return trial.items
      .flat()
      .some(
        meal => picks[meal].join() !== String(likedDish(trial.questions[meal])),
      );
  });
  expect(unfair.slice(0, 1)).toEqual([]);
});

it('changes its mind in every stream, so that no one favourite scores throughout', () => {
  const steady = trials.filter(({ questions, items }) => {
    const [first, ...later] = items
      .flat()
      .map(index => questions[index])
      .map(meal => traitsOf(meal.treats[likedDish(meal)]));
    return first.some(trait => later.every(liked => liked.includes(trait)));
  });
  expect(steady.slice(0, 1)).toEqual([]);
});

it('lets no dish stand out: no two share anything', () => {
  const faulty = trials
    .flatMap(({ questions }) => questions)
    .map(({ treats }) => treats.flatMap(traitsOf))
    .filter(traits => uniq(traits).length < traits.length);
  expect(faulty).toEqual([]);
});

it('gives the last place no better odds than another', () => {
  const steps = trials
    .filter(({ settings }) => settings.dishes === 3)
    .flatMap(({ questions }) => windowed(questions.map(likedDish), 2));
  expect(meanBy(steps, ([before, now]) => Number(before === now))).toBeCloseTo(
    1 / 3,
    1,
  );
});

it('lets an exploring child try each dish once, and a scored one only one dish', () => {
  const { questions, items } = secretFavourite.generate(8, 1);
  const verdictsOf = meal => {
    const liked = likedDish(meal);
    const [one, other] = [0, 1, 2].filter(dish => dish !== liked);
    return [[one], [one, other], [one, one]].map(dishes =>
      secretFavourite.judge(meal, tapsOn(dishes), false),
    );
  };
  expect(verdictsOf(questions[0])).toEqual([null, null, 'wrong']);
  expect(verdictsOf(questions[items[0][0]])[0]).toBe('wrong');
});

it('demonstrates one refusal in each lesson on a secret', () => {
  for (const { questions, settings } of everyTrial(
    secretFavourite,
    'lesson',
    3,
  )) {
    expect(
      questions.filter(meal => secretFavourite.solve(meal).length === 2),
    ).toHaveLength(settings.hint === 'never' ? 1 : 0);
  }
});

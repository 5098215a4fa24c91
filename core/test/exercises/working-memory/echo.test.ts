import { tapsOn } from '@unaga/core/exercises/answers';
import { DRUM, echo } from '@unaga/core/exercises/working-memory/echo';
import { range, sumBy } from 'es-toolkit';
import { everyTrial, expectRisingDemand } from '../../support/trials';

const practice = everyTrial(echo, 'practice', 100);
const lessons = everyTrial(echo, 'lesson', 10);

/** Judged from the pictures alone, as the child sees them. */
const repeats = ({ questions }, turn, distance) =>
  distance > 0 &&
  questions[turn].picture === questions[turn - distance]?.picture;
const echoesIn = trial =>
  range(trial.questions.length).filter(turn =>
    repeats(trial, turn, trial.settings.back),
  );

it('grows harder with each level', () => {
  expectRisingDemand(echo, ({ back, hint, lures, windowMs }) => [
    back,
    -hint,
    lures,
    -windowMs,
  ]);
});

it('wants a tap on every repeat from so far back, and on nothing else', () => {
  const faulty = [...practice, ...lessons].filter(trial => {
    const echoes = echoesIn(trial);
    return trial.questions.some((question, turn) => {
      const [tapped, held] = echoes.includes(turn)
        ? ['right', 'wrong']
        : ['wrong', 'right'];
      return (
        echo.judge(question, tapsOn([DRUM]), false) !== tapped ||
        echo.judge(question, [], true) !== held
      );
    });
  });
  expect(faulty).toEqual([]);
});

it('makes about three in ten an echo, never one more by accident', () => {
  const shares = practice.map(
    trial =>
      echoesIn(trial).length / (trial.questions.length - trial.settings.back),
  );
  expect(Math.min(...shares)).toBeGreaterThan(0.28);
  expect(Math.max(...shares)).toBeLessThan(0.31);
});

it('sets exactly as many lures as the level asks', () => {
  const faulty = practice.filter(trial => {
    const { back, lures } = trial.settings;
    const nearMisses = range(trial.questions.length).filter(
      turn =>
        !repeats(trial, turn, back) &&
        (repeats(trial, turn, back - 1) || repeats(trial, turn, back + 1)),
    );
    return nearMisses.length !== lures;
  });
  expect(faulty).toEqual([]);
});

it('scores each echo with one other picture, and none of the opening ones', () => {
  const faulty = [...practice, ...lessons].filter(trial => {
    const echoes = echoesIn(trial);
    return (
      trial.items.length !== echoes.length ||
      trial.items.some(
        item =>
          item.length !== 2 ||
          Math.min(...item) < trial.settings.back ||
          item.filter(turn => echoes.includes(turn)).length !== 1,
      )
    );
  });
  expect(faulty).toEqual([]);
});

it('lets the pictures show through the clouds in every lesson', () => {
  const hints = lessons.flatMap(({ questions }) =>
    questions.map(({ hint }) => hint),
  );
  expect(Math.min(...hints)).toBeGreaterThan(0.4);
});

it('lasts from 15 to 35 seconds', () => {
  const lengths = practice.map(({ questions }) =>
    sumBy(
      questions,
      question =>
        sumBy(echo.phases(question), phase => phase.ms) + echo.feedbackMs,
    ),
  );
  expect(Math.min(...lengths)).toBeGreaterThanOrEqual(15_000);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(35_000);
});

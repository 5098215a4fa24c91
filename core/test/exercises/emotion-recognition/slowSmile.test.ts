import { tapsOn } from '@unaga/core/exercises/answers';
import { slowSmile } from '@unaga/core/exercises/emotion-recognition/slowSmile';
import { sumBy, uniqBy } from 'es-toolkit';
import {
  everyQuestion,
  everyTrial,
  expectRisingDemand,
} from '../../support/trials';
import { expectNoBetterThanChance, setsDisgustAgainstAnger } from './tricks';

const cases = everyQuestion(slowSmile, 25);

it('grows harder with each level', () => {
  expectRisingDemand(slowSmile, ({ options, cutOff, growMs }) => [
    options,
    -cutOff,
    -growMs,
  ]);
});

it('gives one try: the first tap decides, and so does waiting too long', () => {
  const faulty = cases.filter(
    ({ question }) =>
      slowSmile.judge(question, [], true) !== 'wrong' ||
      question.options.some(
        feeling =>
          slowSmile.judge(question, tapsOn([feeling]), false) !==
          (feeling === question.portrait.feeling ? 'right' : 'wrong'),
      ),
  );
  expect(faulty).toEqual([]);
});

it('takes no tap on the calm face, and leaves time after the feeling has grown', () => {
  const faulty = cases.filter(({ question }) => {
    const [calm, growing] = slowSmile.phases(question);
    return calm.open || growing.ms < question.growMs + 1000;
  });
  expect(faulty).toEqual([]);
});

it('lasts 15 to 35 seconds for a child who answers as each feeling stops growing', () => {
  const seconds = everyTrial(slowSmile, 'practice', 1).map(
    ({ questions }) =>
      sumBy(
        questions,
        question =>
          slowSmile.phases(question)[0].ms +
          question.growMs +
          slowSmile.feedbackMs,
      ) / 1000,
  );
  expect(seconds.filter(length => length < 15 || length > 35)).toEqual([]);
});

it('shows another feeling on each face of a lesson', () => {
  for (const { questions } of everyTrial(slowSmile, 'lesson', 10)) {
    expect(uniqBy(questions, ({ portrait }) => portrait.feeling)).toEqual(
      questions,
    );
  }
});

it('keeps disgust and anger apart before level 10', () => {
  expect(
    cases.filter(
      ({ question, level }) =>
        level < 10 && setsDisgustAgainstAnger(question.options),
    ),
  ).toEqual([]);
});

it.each([
  ['the last answer', (_, last) => last],
  [
    'anything but the last answer',
    ({ options }, last) => options.find(feeling => feeling !== last),
  ],
  [
    'by the person',
    ({ portrait, options }) => options[portrait.person.length % options.length],
  ],
])('gives nothing to a child who always picks %s', (_, trick) => {
  expectNoBetterThanChance(slowSmile, cases, trick);
});

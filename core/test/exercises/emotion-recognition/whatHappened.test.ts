import { tapsOn } from '@unaga/core/exercises/answers';
import { whatHappened } from '@unaga/core/exercises/emotion-recognition/whatHappened';
import { meanBy, uniq } from 'es-toolkit';
import {
  everyQuestion,
  everyTrial,
  expectRisingDemand,
} from '../../support/trials';
import { expectNoBetterThanChance, setsDisgustAgainstAnger } from './tricks';

const cases = everyQuestion(whatHappened, 200);

/** Everything that a child could fairly feel about each incident. */
const fairFeelings = {
  gift: ['happy', 'surprised'],
  treat: ['happy', 'surprised'],
  chick: ['happy', 'surprised'],
  trophy: ['happy', 'surprised'],
  lostBalloon: ['sad', 'angry'],
  brokenCar: ['sad', 'angry'],
  wiltedFlower: ['sad'],
  droppedIceCream: ['sad', 'angry'],
  snatchedToy: ['angry', 'sad'],
  toppledTower: ['angry', 'sad'],
  wolf: ['scared', 'surprised'],
  storm: ['scared', 'surprised'],
  snake: ['scared', 'surprised'],
  wormyApple: ['disgusted', 'angry'],
  smellySocks: ['disgusted', 'angry'],
  flyInMilk: ['disgusted', 'angry'],
};

function feelingAbout({ content }, { story, hero }) {
  const { toy } = story.wishes.find(({ person }) => person === hero);
  return (
    { snake: 'scared', rottenApple: 'disgusted', [toy]: 'happy' }[content] ??
    'sad'
  );
}

const seenBy = (story, isWho) =>
  story.peeks.filter(({ onlookers }) =>
    onlookers.some(({ person, sees }) => sees && isWho(person)),
  );

function feelingsFromPictures(question) {
  const { story, hero, options } = question;
  return story.incident
    ? options.filter(option => fairFeelings[story.incident].includes(option))
    : [feelingAbout(seenBy(story, person => person === hero).at(-1), question)];
}

it('grows harder with each level', () => {
  expectRisingDemand(
    whatHappened,
    ({ peeks, people, options, masked, staging, windowMs }) => [
      peeks,
      people,
      ['two', 'three', 'anyThree', 'four'].indexOf(options),
      Number(masked),
      ['blindfold', 'leaving', 'moving'].indexOf(staging),
      -(windowMs ?? Infinity),
    ],
  );
});

it('accepts just what follows from the pictured wish, knowledge and outcome', () => {
  const misjudged = cases.filter(
    ({ question }) =>
      String(
        question.options.filter(
          option =>
            whatHappened.judge(question, tapsOn([option]), false) === 'right',
        ),
      ) !== String(feelingsFromPictures(question)),
  );
  expect(misjudged).toEqual([]);
});

it('shows a mistaken belief in every lesson about one', () => {
  const lessons = everyTrial(whatHappened, 'lesson', 10).filter(
    ({ settings }) => settings.peeks > 1,
  );
  for (const {
    questions: [question],
  } of lessons) {
    expect(feelingAbout(question.story.peeks.at(-1), question)).not.toBe(
      question.answer,
    );
    expect(feelingsFromPictures(question)).toEqual([question.answer]);
  }
});

it('tells every incident', () => {
  const told = cases.flatMap(({ question }) => question.story.incident ?? []);
  expect(uniq(told).sort()).toEqual(Object.keys(fairFeelings).sort());
});

it('never sets disgust against anger', () => {
  expect(
    cases.filter(({ question }) => setsDisgustAgainstAnger(question.options)),
  ).toEqual([]);
});

it.each([
  ['what is really in the chest', ({ story }) => story.peeks.at(-1)],
  ['what was in it first', ({ story }) => story.peeks[0]],
  [
    'what the other child saw',
    ({ story, hero }) =>
      seenBy(story, person => person !== hero).at(-1) ?? story.peeks[0],
  ],
])('makes going by %s no better than any opening', (_, opening) => {
  const beliefs = cases.filter(({ settings }) => settings.peeks > 1);
  expect(
    meanBy(beliefs, ({ question }) =>
      Number(feelingAbout(opening(question), question) === question.answer),
    ),
  ).toBeLessThan(meanBy(beliefs, ({ settings }) => 1 / settings.peeks) + 0.04);
});

it.each([
  ['the smile', () => 'happy'],
  ['the mask', ({ mask, options }) => mask ?? options[0]],
  [
    'anything but the mask',
    ({ mask, options }) => options.find(option => option !== mask),
  ],
  ['the rarest option', ({ options }) => options.toSorted()[0]],
  ['the last answer', (_, last) => last],
])('gives nothing to a child who always picks %s', (_, trick) => {
  expectNoBetterThanChance(whatHappened, cases, trick);
});

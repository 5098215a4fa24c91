import { tapsOn } from '@unaga/core/exercises/answers';
import { sameFeeling } from '@unaga/core/exercises/emotion-recognition/sameFeeling';
import { uniq } from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';
import { expectNoBetterThanChance, setsDisgustAgainstAnger } from './tricks';

const cases = everyQuestion(sameFeeling, 150);
const feelingsOf = ({ options }) => options.map(({ feeling }) => feeling);

it('grows harder with each level', () => {
  expectRisingDemand(
    sameFeeling,
    ({ options, crowd, eyesOnly, modelStrength }) => [
      options,
      Number(crowd),
      Number(eyesOnly),
      -modelStrength,
    ],
  );
});

it('accepts the one face that feels as the model does, and no other', () => {
  for (const { question } of cases) {
    expect(
      feelingsOf(question).filter(
        feeling =>
          sameFeeling.judge(question, tapsOn([feeling]), false) === 'right',
      ),
    ).toEqual([question.model.feeling]);
  }
});

it('never offers the model in person, and shows all options equally strongly', () => {
  const faulty = cases.filter(
    ({ question: { model, options } }) =>
      options.some(({ person }) => person === model.person) ||
      uniq(options.map(({ strength }) => strength)).length > 1,
  );
  expect(faulty).toEqual([]);
});

it('keeps disgust and anger apart before level 10', () => {
  expect(
    cases.filter(
      ({ question, level }) =>
        level < 10 && setsDisgustAgainstAnger(feelingsOf(question)),
    ),
  ).toEqual([]);
});

const isChild = ({ person }) => /^(girl|boy)/.test(person);

it.each([
  ['the smile', () => 'happy'],
  [
    'someone of the model’s age',
    ({ model, options }) =>
      (options.find(option => isChild(option) === isChild(model)) ?? options[0])
        .feeling,
  ],
  [
    'a favourite person',
    ({ options }) =>
      options.toSorted((one, other) =>
        one.person.localeCompare(other.person),
      )[0].feeling,
  ],
  ['the last answer', (_, last) => last],
])('gives nothing to a child who always picks %s', (_, trick) => {
  expectNoBetterThanChance(sameFeeling, cases, trick);
});

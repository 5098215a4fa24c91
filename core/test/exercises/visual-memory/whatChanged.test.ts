import { tapsOn } from '@unaga/core/exercises/answers';
import {
  CURTAIN_MS,
  whatChanged,
} from '@unaga/core/exercises/visual-memory/whatChanged';
import { isEqual, maxBy, meanBy, minBy, range, sumBy, uniq } from 'es-toolkit';
import {
  everyQuestion,
  expectRisingDemand,
  levels,
  trialsAt,
} from '../../support/trials';

const cases = everyQuestion(whatChanged);

const featuresOf = token =>
  typeof token === 'string' ? { toy: token } : token;

const differencesIn = ({ before, after }) =>
  before.flatMap((token, place) =>
    Object.entries(featuresOf(token))
      .filter(([feature, value]) => featuresOf(after[place])[feature] !== value)
      .map(([feature]) => ({ place, feature })),
  );

it('grows harder with each level', () => {
  expectRisingDemand(whatChanged, ({ features, things, lookMs }) => [
    features,
    things,
    -lookMs,
  ]);
});

it('changes one feature of one thing, and accepts that thing alone', () => {
  const faulty = cases.filter(({ question, settings }) => {
    const accepted = range(settings.things).filter(
      place => whatChanged.judge(question, tapsOn([place]), false) === 'right',
    );
    const changed = differencesIn(question).map(({ place }) => place);
    return changed.length !== 1 || !isEqual(accepted, changed);
  });
  expect(faulty).toEqual([]);
});

it.each([
  [2, ['toy']],
  [8, ['ink']],
  [13, ['ink', 'shape']],
  [20, ['emblem', 'ink', 'shape']],
])('at level %i changes %j', (level, features) => {
  const changed = cases
    .filter(one => one.level === level)
    .map(({ question }) => differencesIn(question)[0].feature);
  expect(uniq(changed).sort()).toEqual(features);
});

it('keeps the curtain fully shut for at least 0.9 s', () => {
  const shutMs = cases.map(
    ({ question }) => whatChanged.phases(question).at(-2).ms - CURTAIN_MS,
  );
  expect(Math.min(...shutMs)).toBeGreaterThanOrEqual(900);
});

it('gives nothing away to a child who sees only one of the two views', () => {
  const typicality = (tokens, place) =>
    sumBy(
      Object.entries(featuresOf(tokens[place])),
      ([feature, value]) =>
        tokens.filter(token => featuresOf(token)[feature] === value).length,
    );

  for (const level of levels) {
    const { things } = whatChanged.settingsAt(level);
    const questions = trialsAt(whatChanged, level, 400).map(
      trial => trial.questions[0],
    );
    for (const view of ['before', 'after']) {
      for (const extreme of [minBy, maxBy]) {
        const hitRate = meanBy(questions, question =>
          Number(
            extreme(range(things), place =>
              typicality(question[view], place),
            ) === question.changed,
          ),
        );
        expect(hitRate).toBeLessThan(1 / things + 0.07);
      }
    }
  }
});

import { tapsOn } from '@unaga/core/exercises/answers';
import { whoLivesWhere } from '@unaga/core/exercises/visual-memory/whoLivesWhere';
import { isEqual, uniqBy } from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const cases = everyQuestion(whoLivesWhere, 200);

const verdictOn = (question, doors) =>
  whoLivesWhere.judge(question, tapsOn(doors), false);

it('grows harder with each level', () => {
  expectRisingDemand(
    whoLivesWhere,
    ({ likeness, residents, doors, lookMs }) => [
      ['pictures', 'figures', 'alike'].indexOf(likeness),
      residents,
      doors,
      -lookMs,
    ],
  );
});

it('gives each resident a look and a door of its own, and shows it once', () => {
  const faulty = cases.filter(
    ({ question: { residents, visits }, settings }) => {
      const homes = residents.map(({ door }) => door);
      return (
        uniqBy(residents, ({ token }) => JSON.stringify(token)).length !==
          settings.residents ||
        new Set(homes).size !== settings.residents ||
        Math.max(...homes) >= settings.doors ||
        !isEqual(visits.flat().toSorted(), homes.toSorted())
      );
    },
  );
  expect(faulty).toEqual([]);
});

it('asks in a new order, so retracing the visits either way fails', () => {
  const retraceable = cases.filter(
    ({ question }) =>
      question.visits.length > 1 &&
      [question.visits, question.visits.toReversed()].some(
        order => verdictOn(question, order.flat()) !== 'wrong',
      ),
  );
  expect(retraceable).toEqual([]);
});

it('shows two residents together, and more one by one', () => {
  const faulty = cases.filter(
    ({ question, settings: { residents } }) =>
      question.visits.length !== (residents > 2 ? residents : 1),
  );
  expect(faulty).toEqual([]);
});

it('makes alike residents share both their shapes and their inks', () => {
  const faulty = cases.filter(
    ({ question: { residents }, settings }) =>
      settings.likeness === 'alike' &&
      ['shape', 'ink'].some(
        feature =>
          uniqBy(residents, ({ token }) => token[feature]).length >
          residents.length / 2,
      ),
  );
  expect(faulty).toEqual([]);
});

import { tapsOn } from '@unaga/core/exercises/answers';
import {
  findThemAll,
  searches,
  SKY,
} from '@unaga/core/exercises/attention/findThemAll';
import { groupBy, maxBy, meanBy, minBy, partition, range } from 'es-toolkit';
import { fitsApart } from '../../support/layout';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const cases = everyQuestion(findThemAll, 20);
const features = ['shape', 'ink', 'tail'];
const differences = (kite, model) =>
  features.filter(feature => kite[feature] !== model[feature]);

it('grows harder with each level', () => {
  expectRisingDemand(findThemAll, ({ search, kites, copies, windowMs }) => [
    searches.indexOf(search),
    kites,
    copies,
    -(windowMs ?? Infinity),
  ]);
});

it('keeps the kites in the sky and off one another', () => {
  expect(
    cases.filter(
      ({ question }) => !fitsApart(question.places, question.kiteSize, SKY),
    ),
  ).toEqual([]);
});

it('flies exactly as many copies as the level asks, and wants them all in any order', () => {
  for (const { question, settings } of cases) {
    const [copies, others] = partition(
      range(settings.kites),
      kite => differences(question.kites[kite], question.model).length === 0,
    );
    expect([
      copies.length,
      findThemAll.judge(question, tapsOn(copies.toReversed()), false),
      findThemAll.judge(question, tapsOn(copies.slice(1)), true),
      findThemAll.judge(question, tapsOn([copies[0], others[0]]), false),
    ]).toEqual([settings.copies, 'right', 'wrong', 'wrong']);
  }
});

it.each([
  ['obvious', ['shape,ink']],
  ['ink', ['ink']],
  ['twoFeatures', ['shape', 'ink']],
  ['threeFeatures', features],
])('in the %s search, other kites differ by %j', (search, expected) => {
  for (const { question } of cases.filter(
    ({ settings }) => settings.search === search,
  )) {
    expect(
      new Set(
        question.kites.map(kite => differences(kite, question.model).join()),
      ),
    ).toEqual(new Set(['', ...expected]));
  }
});

it.each([
  ['commonest', maxBy],
  ['rarest', minBy],
])('cannot be passed by tapping the %s kind', (_, extreme) => {
  const wins = meanBy(cases, ({ question: { kites, model } }) => {
    const kinds = Object.values(groupBy(kites, kite => JSON.stringify(kite)));
    const [kite] = extreme(kinds, kind => kind.length);
    return Number(differences(kite, model).length === 0);
  });
  expect(wins).toBeLessThan(0.4);
});

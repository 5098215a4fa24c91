import { oddOneOut } from '@unaga/core/exercises/logic/oddOneOut';
import { maxBy, meanBy, minBy, range, sum, sumBy, uniq } from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const cases = everyQuestion(oddOneOut, 100);
const rules = ['whole', 'sail', 'detail', 'match', 'count', 'mixed'];
const relational = ({ rule }) => rules.indexOf(rule) >= rules.indexOf('match');

const features = {
  sailShape: kite => kite.sailShape,
  sailInk: kite => kite.sailInk,
  charmShape: kite => kite.charmShape,
  charmInk: kite => kite.charmInk,
  bows: kite => kite.bows[0],
  rightBows: kite => kite.bows[1],
};
const traits = {
  ...features,
  sameShape: kite => kite.sailShape === kite.charmShape,
  sameInk: kite => kite.sailInk === kite.charmInk,
  sameBows: ({ bows: [left, right] }) => left === right,
  bowTotal: ({ bows }) => sum(bows),
  bowGap: ({ bows: [left, right] }) => Math.abs(left - right),
  longerTail: ({ bows: [left, right] }) => Math.sign(left - right),
};

const aloneBy = (trait, kites) =>
  kites.filter(
    kite => kites.filter(other => trait(other) === trait(kite)).length === 1,
  );

it('grows harder with each level', () => {
  expectRisingDemand(oddOneOut, level => {
    const rule = rules.indexOf(level.rule);
    return [relational(level) ? rule : 0, level.noise, rule, level.kites];
  });
});

it('makes every kite but the answer agree on each reason that it gives', () => {
  const faulty = cases.filter(({ question: { kites, odd, reasons } }) =>
    reasons.some(reason => {
      const values = kites.map(traits[reason]);
      const others = uniq(values.toSpliced(odd, 1));
      return others.length > 1 || others[0] === values[odd];
    }),
  );
  expect(faulty).toEqual([]);
});

it('singles out no other kite, by a feature or by a relation', () => {
  const faulty = cases.filter(({ question: { kites, odd } }) =>
    Object.values(traits).some(trait => {
      const alone = aloneBy(trait, kites);
      return alone.length === 1 && alone[0] !== kites[odd];
    }),
  );
  expect(faulty).toEqual([]);
});

it('varies as many idle features as the level asks, leaving each other kite a partner', () => {
  for (const { question, settings } of cases) {
    if (!relational(settings)) {
      const { kites, odd, reasons } = question;
      const varying = Object.keys(kites[0]).filter(
        name => uniq(kites.map(features[name])).length > 1,
      );
      const alone = Object.values(traits).flatMap(trait =>
        aloneBy(trait, kites),
      );
      expect([varying.length - reasons.length, uniq(alone)]).toEqual([
        settings.noise,
        [kites[odd]],
      ]);
    }
  }
});

const likeness = kites => place =>
  sumBy(
    Object.values(features),
    feature =>
      kites.filter(other => feature(other) === feature(kites[place])).length,
  );
const bowCount = kites => place => sum(kites[place].bows);

it.each([
  ['least typical', minBy, likeness],
  ['most typical', maxBy, likeness],
  ['fullest', maxBy, bowCount],
  ['barest', minBy, bowCount],
])('does not give a relation away by the %s kite', (_, choose, measure) => {
  const hits = meanBy(
    cases.filter(({ settings }) => relational(settings)),
    ({ question: { kites, odd } }) =>
      Number(choose(range(kites.length), measure(kites)) === odd),
  );
  expect(hits).toBeLessThan(1 / 3);
});

import { createRandom } from '@unaga/core';
import { tapsOn } from '@unaga/core/exercises/answers';
import { anotherWay } from '@unaga/core/exercises/flexibility/anotherWay';
import { partition, range, uniq } from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const cases = everyQuestion(anotherWay, 20).map(one => {
  const { gers } = one.question;
  const [alike, unlike] = partition(
    gers.flatMap((ger, later) =>
      range(later).map(earlier => ({
        pair: [earlier, later],
        shared: Object.keys(ger).filter(key => ger[key] === gers[earlier][key]),
      })),
    ),
    ({ shared }) => shared.length > 0,
  );
  return { ...one, alike, unlike };
});
const unaided = cases.filter(({ settings }) => settings.given === 0);

const verdictOf = (question, gers) =>
  anotherWay.judge(question, tapsOn(gers), false);

it('grows harder with each level', () => {
  expectRisingDemand(anotherWay, ({ given, pairs, gers, features, pairMs }) => [
    -given,
    pairs,
    gers,
    features,
    -(pairMs ?? Infinity),
  ]);
});

it('hides exactly the level’s pairs, each alike in one way of its own', () => {
  for (const { alike, settings } of cases) {
    const ways = alike.flatMap(({ shared }) => shared);
    expect([alike.length, ways.length, uniq(ways).length]).toEqual(
      Array(3).fill(settings.pairs),
    );
  }
});

it('makes every pair share a ger with another', () => {
  const faulty = cases.filter(({ alike }) =>
    alike.some(one =>
      alike.every(
        other =>
          other === one || !other.pair.some(ger => one.pair.includes(ger)),
      ),
    ),
  );
  expect(faulty).toEqual([]);
});

it('accepts the pairs in any order, each either way round', () => {
  const random = createRandom(1);
  const verdicts = unaided.map(({ question, alike }) =>
    verdictOf(
      question,
      random.shuffle(alike).flatMap(({ pair }) => random.shuffle(pair)),
    ),
  );
  expect(uniq(verdicts)).toEqual(['right']);
});

it('refuses two gers that share nothing, and a pair made twice', () => {
  const verdicts = unaided.flatMap(
    ({ question, alike: [{ pair }], unlike }) => [
      verdictOf(question, [...pair, ...pair.toReversed()]),
      ...unlike.map(strangers => verdictOf(question, strangers.pair)),
    ],
  );
  expect(uniq(verdicts)).toEqual(['wrong']);
});

it('gives the youngest a true pair, and wants the other one', () => {
  for (const { question, alike } of cases.filter(
    ({ settings }) => settings.given > 0,
  )) {
    const [first, second, held] = question.given;
    const verdicts = partition(
      alike.map(({ pair }) => pair),
      pair => pair.includes(first) && pair.includes(second),
    ).map(([pair]) =>
      verdictOf(
        question,
        pair.filter(ger => ger !== held),
      ),
    );
    expect(verdicts).toEqual(['wrong', 'right']);
  }
});

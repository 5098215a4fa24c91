import { tapsOn } from '@unaga/core/exercises/answers';
import { whoIsInTheGer } from '@unaga/core/exercises/working-memory/whoIsInTheGer';
import { isEqual, meanBy, range, uniq } from 'es-toolkit';
import {
  everyQuestion,
  expectRisingDemand,
  levels,
} from '../../support/trials';

/** Follows the walks as a child would. */
function watch({ gers, walks }) {
  const whereabouts = new Map();
  const guestsOf = ger =>
    [...whereabouts.keys()].filter(guest => whereabouts.get(guest) === ger);
  const seen = { impossible: 0, exits: 0, returns: 0, fullest: 0 };

  for (const { guest, ger, enters } of walks) {
    const from = whereabouts.get(guest) ?? 'outside';
    seen.impossible += Number(from !== (enters ? 'outside' : ger));
    seen.exits += Number(!enters);
    seen.returns += Number(enters && whereabouts.has(guest));
    whereabouts.set(guest, enters ? ger : 'outside');
    seen.fullest = Math.max(seen.fullest, guestsOf(ger).length);
  }
  return {
    ...seen,
    homes: range(gers).map(guestsOf),
    gone: guestsOf('outside'),
  };
}

const cases = everyQuestion(whoIsInTheGer, 200).map(one => ({
  ...one,
  seen: watch(one.question),
}));

const verdictOn = (question, guests) =>
  whoIsInTheGer.judge(question, tapsOn(guests), false);

it('grows harder with each level', () => {
  expectRisingDemand(
    whoIsInTheGer,
    ({ gers, staying, exits, returns, walkMs }) => [
      gers,
      staying,
      exits,
      returns,
      -walkMs,
    ],
  );
});

it('shows only possible walks, with the load, exits and returns that the level asks', () => {
  const faulty = cases.filter(
    ({ seen, settings: { staying, exits, returns } }) =>
      !isEqual(
        [seen.impossible, seen.exits, seen.returns],
        [0, exits, returns],
      ) ||
      seen.fullest > staying + 1 ||
      seen.homes.some(home => home.length !== staying),
  );
  expect(faulty).toEqual([]);
});

it('accepts those inside in any order, and nobody else', () => {
  const faulty = cases.filter(({ question, seen }) => {
    const inside = seen.homes[question.asked];
    return (
      [inside, inside.toReversed()].some(
        order => verdictOn(question, order) !== 'right',
      ) ||
      question.options.some(
        guest =>
          !inside.includes(guest) && verdictOn(question, [guest]) !== 'wrong',
      )
    );
  });
  expect(faulty).toEqual([]);
});

it('offers everyone who was seen, and from level 2 someone who left', () => {
  const faulty = cases.filter(
    ({ question: { options }, seen, level, settings }) =>
      uniq(options).length !== settings.options ||
      [...seen.homes.flat(), ...seen.gone].some(
        guest => !options.includes(guest),
      ) ||
      (level > 1 && seen.gone.length === 0),
  );
  expect(faulty).toEqual([]);
});

it('mostly fails a child who keeps only the first or the last to go in, from level 3', () => {
  for (const level of levels.slice(2)) {
    const { staying } = whoIsInTheGer.settingsAt(level);
    for (const ends of [[0, staying], [-staying]]) {
      const passRate = meanBy(
        cases.filter(one => one.level === level),
        ({ question }) => {
          const entrants = question.walks
            .filter(({ enters, ger }) => enters && ger === question.asked)
            .map(({ guest }) => guest);
          return Number(
            verdictOn(question, uniq(entrants.slice(...ends))) === 'right',
          );
        },
      );
      expect(passRate).toBeLessThan(level < 5 ? 0.5 : 0.4);
    }
  }
});

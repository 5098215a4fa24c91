import { tapsOn } from '@unaga/core/exercises/answers';
import { beadString } from '@unaga/core/exercises/logic/beadString';
import {
  groupBy,
  isEqual,
  maxBy,
  meanBy,
  range,
  uniq,
  uniqWith,
} from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const cases = everyQuestion(beadString, 150);
const features = ['shape', 'ink', 'small'];

/** Every pattern that the values could be: a cycle seen twice, or runs that grow by one. */
function readings(values, length) {
  const [a, b] = uniq(values);
  const cycles = range(1, Math.floor(values.length / 2) + 1).map(cycle => ({
    cycle,
    whole: range(length).map(place => values[place % cycle]),
  }));
  const growths = [
    run => [a, ...Array(run).fill(b)],
    run => [...Array(run).fill(a), b],
  ].map(repeat => ({
    cycle: 'growing',
    whole: range(1, 9).flatMap(repeat).slice(0, length),
  }));
  // One longer run does not yet show growth.
  return [...cycles, ...(values.length >= 9 ? growths : [])].filter(
    ({ whole }) => values.every((value, place) => value === whole[place]),
  );
}

const readingsOf = ({ beads, answers }, feature) =>
  readings(
    beads.map(bead => bead[feature]),
    beads.length + answers.length,
  );
const wanted = ({ options, answers }) => answers.map(answer => options[answer]);

it('grows harder with each level', () => {
  expectRisingDemand(beadString, ({ cycles, gaps, rivals }) => [
    cycles.length,
    ...cycles.map(cycle => (cycle === 'growing' ? 9 : cycle)),
    gaps,
    Number(rivals),
  ]);
});

it('has one continuation, whichever way the string is read', () => {
  const faulty = cases.filter(({ question }) =>
    features.some(feature => {
      const found = readingsOf(question, feature);
      const string = [...question.beads, ...wanted(question)].map(
        bead => bead[feature],
      );
      return (
        found.length === 0 || found.some(({ whole }) => !isEqual(whole, string))
      );
    }),
  );
  expect(faulty).toEqual([]);
});

it("shows each of the level's cycles twice, and no shorter one", () => {
  const faulty = cases.filter(({ question, settings }) => {
    const shortest = features
      .map(feature => readingsOf(question, feature)[0].cycle)
      .filter(cycle => cycle !== 1);
    return !isEqual(new Set(shortest), new Set(settings.cycles));
  });
  expect(faulty).toEqual([]);
});

it('offers no bead twice, so that no right bead is refused', () => {
  const faulty = cases.filter(
    ({ question: { options } }) =>
      uniqWith(options, isEqual).length < options.length,
  );
  expect(faulty).toEqual([]);
});

it('ends at the first wrong bead', () => {
  const [question] = beadString.generate(20, 1).questions;
  const [first, second] = question.answers;
  const stray = (second + 1) % question.options.length;
  expect(beadString.judge(question, tapsOn([first, stray]), false)).toBe(
    'wrong',
  );
});

const commonest = beads =>
  maxBy(beads, bead => beads.filter(other => isEqual(other, bead)).length);

it.each([
  ['repeats the last bead', beads => beads.at(-1)],
  ['copies the start of the string', (beads, gap) => beads[gap]],
  ['threads the commonest bead', commonest],
])('holds no level from the second for a child who %s', (_, choose) => {
  const byLevel = groupBy(
    cases.filter(({ level }) => level > 1),
    ({ level }) => level,
  );
  for (const alike of Object.values(byLevel)) {
    const hits = meanBy(alike, ({ question }) =>
      Number(
        wanted(question).every((bead, gap) =>
          isEqual(bead, choose(question.beads, gap)),
        ),
      ),
    );
    expect(hits).toBeLessThan(0.62);
  }
});

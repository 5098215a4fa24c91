import { missingTile } from '@unaga/core/exercises/logic/missingTile';
import {
  chunk,
  groupBy,
  isEqual,
  maxBy,
  meanBy,
  sumBy,
  union,
  uniq,
  unzip,
  xor,
} from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const cases = everyQuestion(missingTile, 100);
const features = ['shape', 'ink', 'count', 'marks'];

const sameSet = (one, other) => xor(one, other).length === 0;
const steady = lines => lines.every(line => uniq(line).length === 1);
const sameThree = lines =>
  lines.every(line => uniq(line).length === 3 && sameSet(line, lines[0]));
const turned = (marks, by) => marks.map(mark => (mark + by) % 8);
const turns =
  by =>
  ([a, b, c]) =>
    sameSet(turned(a, by), b) && sameSet(turned(b, by), c);
const edgeLaws = [
  turns(2),
  turns(6),
  ([a, b, c]) => sameSet(union(a, b), c),
  ([a, b, c]) => sameSet(xor(a, b), c),
];

/** Whether each feature obeys some law, read across or down, whatever law the level meant. */
function completes({ tiles, side }, option) {
  return features.every(feature => {
    const rows = chunk(
      [...tiles, option].map(tile => tile[feature]),
      side,
    );
    return [rows, unzip(rows)].some(lines =>
      feature === 'marks'
        ? side === 2 || edgeLaws.some(law => lines.every(law))
        : steady(lines) || sameThree(lines),
    );
  });
}

const likeness = (tile, others) =>
  sumBy(
    others,
    other =>
      features.filter(feature => isEqual(tile[feature], other[feature])).length,
  );

it('grows harder with each level', () => {
  expectRisingDemand(missingTile, level => [
    [null, 'turn', 'join', 'cancel'].indexOf(level.edge),
    level.features,
    level.side,
    level.shifting,
    level.options,
  ]);
});

it('offers exactly one tile that completes the pattern', () => {
  const faulty = cases.filter(({ question }) =>
    question.options.some(
      (option, place) =>
        completes(question, option) !== (place === question.answer),
    ),
  );
  expect(faulty).toEqual([]);
});

it('varies as many features as the level asks, and offers no tile twice', () => {
  for (const { question, settings } of cases) {
    const { tiles, options } = question;
    const varying = features.filter(feature =>
      tiles.some(tile => !isEqual(tile[feature], tiles[0][feature])),
    );
    expect([
      varying.length,
      uniq(options.map(option => JSON.stringify(option))).length,
    ]).toEqual([settings.features + (settings.edge ? 1 : 0), settings.options]);
  }
});

it('makes no option more or less typical than another', () => {
  const faulty = cases.filter(
    ({ question: { options } }) =>
      uniq(options.map(option => likeness(option, options))).length > 1,
  );
  expect(faulty).toEqual([]);
});

it('cannot be solved without the edges, where they have a rule', () => {
  const faulty = cases.filter(
    ({ question: { edge, options, answer } }) =>
      edge &&
      options.filter(option =>
        isEqual({ ...option, marks: [] }, { ...options[answer], marks: [] }),
      ).length < 2,
  );
  expect(faulty).toEqual([]);
});

it.each([
  ['the fullest', option => option.count + option.marks.length],
  ['the barest', option => -option.count - option.marks.length],
  ['a new one', (option, tiles) => -tiles.some(tile => isEqual(tile, option))],
  ['most like the last', (option, tiles) => likeness(option, tiles.slice(-1))],
  ['most like them all', likeness],
])('holds no level from the fifth for a child who picks %s', (_, appeal) => {
  const byLevel = groupBy(
    cases.filter(({ level }) => level >= 5),
    ({ level }) => level,
  );
  for (const alike of Object.values(byLevel)) {
    const hits = meanBy(alike, ({ question: { options, tiles, answer } }) =>
      Number(
        maxBy(options, option => appeal(option, tiles)) === options[answer],
      ),
    );
    expect(hits).toBeLessThan(0.5);
  }
});

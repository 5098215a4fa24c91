import { tapsOn } from '@unaga/core/exercises/answers';
import { makeAFace } from '@unaga/core/exercises/emotion-recognition/makeAFace';
import { countBy, uniq } from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';
import { setsDisgustAgainstAnger } from './tricks';

const cases = everyQuestion(makeAFace);
const WIDE_EYED = ['scared', 'surprised'];

const everyBuild = rows =>
  rows.reduce(
    (builds, row) =>
      builds.flatMap(build => row.map(piece => [...build, piece])),
    [[]],
  );

const appearance = (part, { feeling, strength }) =>
  part === 'eyes' && WIDE_EYED.includes(feeling)
    ? 'wide'
    : `${feeling} ${strength}`;

const verdictOn = (question, pieces) =>
  makeAFace.judge(question, tapsOn(pieces.map(({ id }) => id)), false);

it('grows harder with each level', () => {
  expectRisingDemand(makeAFace, ({ parts, choices, model, lookMs }) => [
    parts,
    choices,
    ['plain', 'blend', 'shades'].indexOf(model),
    -(lookMs ?? Infinity),
  ]);
});

it('accepts every build that looks like the model, from either end, and no other', () => {
  const misjudged = everyQuestion(makeAFace, 12).flatMap(({ question }) =>
    everyBuild(question.rows).filter(build => {
      const alike = build.every(
        piece =>
          appearance(piece.part, piece) ===
          appearance(piece.part, question.model[piece.part]),
      );
      return [build, build.toReversed()].some(
        order => verdictOn(question, order) !== (alike ? 'right' : 'wrong'),
      );
    }),
  );
  expect(misjudged).toEqual([]);
});

it('closes a row once a piece of it is placed', () => {
  const [question] = makeAFace.generate(8, 1).questions;
  const [brows, eyes, mouths] = question.rows.map(row =>
    row.map(({ id }) => id),
  );
  expect(makeAFace.targets(question, tapsOn([eyes[1]]))).toEqual([
    ...brows,
    ...mouths,
  ]);
});

it('offers no piece twice, and the same feelings in each row of one strength', () => {
  const faulty = cases.filter(({ question: { rows } }) => {
    const plainRows = rows.filter(row =>
      row.every(({ strength }) => strength === 1),
    );
    return (
      rows.some(
        row =>
          uniq(row.map(({ feeling, strength }) => feeling + strength)).length <
          row.length,
      ) ||
      uniq(
        plainRows.map(row => String(row.map(({ feeling }) => feeling).sort())),
      ).length !== 1
    );
  });
  expect(faulty).toEqual([]);
});

it('mixes two feelings from level 11, and favours no mouth in doing so', () => {
  const isMixed = ({ question: { model } }) =>
    model.eyes.feeling !== model.mouth.feeling;
  expect(cases.filter(one => isMixed(one) !== one.level >= 11)).toEqual([]);

  const mixed = cases.filter(isMixed);
  const mouths = countBy(mixed, ({ question }) => question.model.mouth.feeling);
  expect(Math.max(...Object.values(mouths)) / mixed.length).toBeLessThan(0.23);
});

it('keeps disgust and anger apart before level 10', () => {
  expect(
    cases.filter(
      ({ question, level }) =>
        level < 10 &&
        setsDisgustAgainstAnger(
          question.rows.flat().map(({ feeling }) => feeling),
        ),
    ),
  ).toEqual([]);
});

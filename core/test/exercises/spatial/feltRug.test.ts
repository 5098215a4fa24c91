import { tapsOn } from '@unaga/core/exercises/answers';
import { feltRug } from '@unaga/core/exercises/spatial/feltRug';
import { uniq } from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const cases = everyQuestion(feltRug, 40);
const verdictOn = (question, tiles) =>
  feltRug.judge(question, tapsOn(tiles.slice(question.given)), false);

const nextCorner = {
  topLeft: 'topRight',
  topRight: 'bottomRight',
  bottomRight: 'bottomLeft',
  bottomLeft: 'topLeft',
};

const quarterTurned = (design, side) =>
  design.map((_, cell) => {
    const tile =
      design[(side - 1 - (cell % side)) * side + Math.floor(cell / side)];
    return nextCorner[tile] ?? tile;
  });

it('grows harder with each level', () => {
  expectRisingDemand(
    feltRug,
    ({ turn, columns, rows, given, seams, splits }) => [
      turn,
      columns * rows - given,
      Number(!seams),
      splits,
    ],
  );
});

it('offers each look once, so a tile that looks right is right', () => {
  for (const { question } of cases) {
    expect(uniq([...question.tiles, ...question.design])).toEqual(
      question.tiles,
    );
  }
});

it('refuses a rug that differs in any one tile', () => {
  const lenient = cases.filter(({ question }) =>
    question.design.some(
      (wanted, cell) =>
        cell >= question.given &&
        question.tiles.some(
          tile =>
            verdictOn(question, question.design.with(cell, tile)) !==
            (tile === wanted ? 'right' : 'wrong'),
        ),
    ),
  );
  expect(lenient).toEqual([]);
});

it('splits as many tiles as the level asks', () => {
  for (const { question, settings } of cases) {
    expect(question.design.filter(tile => tile in nextCorner)).toHaveLength(
      settings.splits,
    );
  }
});

it('cannot be made by tapping one tile over and over', () => {
  expect(
    cases.filter(({ question }) => uniq(question.design).length < 2),
  ).toEqual([]);
});

it('refuses a turned model copied as it lies', () => {
  for (const { question } of cases.filter(
    ({ settings }) => settings.turn >= 90,
  )) {
    let asItLies = question.design;
    for (let turn = (question.turn + 360) % 360; turn > 0; turn -= 90) {
      asItLies = quarterTurned(asItLies, question.columns);
    }
    expect(verdictOn(question, asItLies)).toBe('wrong');
  }
});

import { tapsOn } from '@unaga/core/exercises/answers';
import { starPattern } from '@unaga/core/exercises/visual-memory/starPattern';
import {
  difference,
  dropRightWhile,
  dropWhile,
  isEqual,
  range,
  zip,
} from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const cases = everyQuestion(starPattern, 100);
const fromLevelFive = cases.filter(({ level }) => level >= 5);

const skyOf = ({ columns, rows, lit }) =>
  range(rows).map(row =>
    range(columns).map(column => lit.includes(row * columns + column)),
  );

const isDark = row => !row.includes(true);
const trimmed = sky => dropRightWhile(dropWhile(sky, isDark), isDark);
const transposed = sky => zip(...sky);
const mirrored = sky => sky.map(row => row.toReversed());

it('grows harder with each level', () => {
  expectRisingDemand(
    starPattern,
    ({ stars, columns, rows, irregular, lookMs }) => [
      stars,
      columns * rows,
      Number(irregular),
      -lookMs,
    ],
  );
});

it('lights as many stars as the level asks', () => {
  const faulty = cases.filter(
    ({ question, settings }) =>
      skyOf(question).flat().filter(Boolean).length !== settings.stars,
  );
  expect(faulty).toEqual([]);
});

it('puts no three side by side in a line from level 5', () => {
  const directions = [
    [0, 1],
    [1, 0],
    [1, 1],
    [1, -1],
  ];
  const faulty = fromLevelFive.filter(({ question }) => {
    const sky = skyOf(question);
    return sky.some((cells, row) =>
      cells.some((_, column) =>
        directions.some(([down, across]) =>
          range(3).every(
            step => sky[row + step * down]?.[column + step * across],
          ),
        ),
      ),
    );
  });
  expect(faulty).toEqual([]);
});

it('draws nothing symmetric from level 5', () => {
  const faulty = fromLevelFive.filter(({ question }) => {
    const pattern = trimmed(transposed(trimmed(skyOf(question))));
    const halfTurned = mirrored(pattern).toReversed();
    return [
      mirrored(pattern),
      pattern.toReversed(),
      halfTurned,
      transposed(pattern),
      transposed(halfTurned),
    ].some(image => isEqual(image, pattern));
  });
  expect(faulty).toEqual([]);
});

it('accepts the stars in any order, and no other cell', () => {
  const faulty = cases.filter(({ question }) => {
    const { columns, rows, lit } = question;
    const verdict = cells => starPattern.judge(question, tapsOn(cells), false);
    return (
      verdict(lit.toReversed()) !== 'right' ||
      difference(range(columns * rows), lit).some(
        dark => verdict([...lit.slice(1), dark]) !== 'wrong',
      )
    );
  });
  expect(faulty).toEqual([]);
});

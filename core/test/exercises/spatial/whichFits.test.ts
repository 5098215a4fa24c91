import { outlineOf } from '@unaga/core/exercises/spatial/polyominoes';
import { turned } from '@unaga/core/exercises/spatial/turning';
import { whichFits } from '@unaga/core/exercises/spatial/whichFits';
import { maxBy, meanBy, sumBy } from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const cases = everyQuestion(whichFits, 40);

const squaresOf = ({ cells }) =>
  cells.map(cell => ({ x: cell % 4, y: Math.floor(cell / 4) }));
const flipped = squares => squares.map(({ x, y }) => ({ x: -x, y }));

function drawingOf(squares) {
  const left = Math.min(...squares.map(({ x }) => x));
  const top = Math.min(...squares.map(({ y }) => y));
  return squares
    .map(({ x, y }) => `${Math.round(x - left)},${Math.round(y - top)}`)
    .sort()
    .join(' ');
}

const turnsInto = (squares, hole) =>
  [0, 90, 180, 270].some(
    turn =>
      drawingOf(squares.map(square => turned(square, turn))) ===
      drawingOf(hole),
  );

it('grows harder with each level', () => {
  expectRisingDemand(whichFits, ({ cells, mirrors, close, mostTurn }) => [
    cells,
    mirrors,
    Number(close),
    mostTurn,
  ]);
});

it('offers exactly one piece that can be turned into the hole', () => {
  for (const { question } of cases) {
    const answer = question.pieces[question.answer];
    expect(
      question.pieces.filter(piece =>
        turnsInto(squaresOf(piece), squaresOf(answer)),
      ),
    ).toEqual([answer]);
  }
});

it('offers no mirror image before level 4, and always one from level 5', () => {
  for (const { question, level } of cases.filter(one => one.level !== 4)) {
    const hole = squaresOf(question.pieces[question.answer]);
    const mirrors = question.pieces.filter(
      (piece, place) =>
        place !== question.answer && turnsInto(flipped(squaresOf(piece)), hole),
    );
    expect(mirrors).toHaveLength(level < 4 ? 0 : 1);
  }
});

it('uses only shapes that differ from their mirror image once those are offered', () => {
  const symmetric = cases
    .filter(({ settings }) => settings.mirrors > 0)
    .flatMap(({ question }) => question.pieces.map(squaresOf))
    .filter(squares => turnsInto(flipped(squares), squares));
  expect(symmetric).toEqual([]);
});

it('outlines each piece as one solid of the level’s size', () => {
  const faulty = cases.filter(({ question, settings }) =>
    question.pieces.some(({ cells }) => {
      const outline = outlineOf(cells);
      const area = sumBy([...outline.entries()], ([corner, to]) => {
        const from = outline.at(corner - 1);
        return (from.x * to.y - to.x * from.y) / 2;
      });
      return area !== settings.cells;
    }),
  );
  expect(faulty).toEqual([]);
});

const gapTo = (corners, others) =>
  meanBy(corners, ({ x, y }) =>
    Math.min(...others.map(other => (other.x - x) ** 2 + (other.y - y) ** 2)),
  );

it.each([
  ['the least turned', ({ turn }) => -Math.abs(turn)],
  ['the most upright', ({ turn }) => Math.abs((Math.abs(turn) % 90) - 45)],
  ['the most jagged', ({ cells }) => outlineOf(cells).length],
  [
    'the one that covers the hole best as it lies',
    ({ cells, turn }, hole) =>
      -gapTo(
        outlineOf(cells).map(corner => turned(corner, turn)),
        hole,
      ),
  ],
])('is not given away by %s', (_, appeal) => {
  const won = meanBy(
    cases.filter(({ level }) => level >= 8),
    ({ question: { pieces, answer } }) => {
      const hole = outlineOf(pieces[answer].cells);
      return Number(
        maxBy(pieces, piece => appeal(piece, hole)) === pieces[answer],
      );
    },
  );
  expect(won).toBeLessThan(1 / 6 + 0.06);
});

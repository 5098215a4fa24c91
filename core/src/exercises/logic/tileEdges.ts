import { difference, range } from 'es-toolkit';
import type { Random } from '../../random';

/** Along a row the marks turn a quarter, or the first two tiles join into the third, where shared marks may cancel. */
export const edgeRules = ['turn', 'join', 'cancel'] as const;
export type EdgeRule = (typeof edgeRules)[number];

/** Places round a tile's edge, clockwise from its top: even ones are sides, odd ones corners. */
export type Marks = number[];

interface Edges {
  /** Of all nine tiles, row by row. */
  cells: Marks[];
  /** Near misses for the last tile, each as like the others as the answer is. */
  foils: Marks[];
}

const places = range(8);
const inOrder = (marks: Marks) => places.filter(place => marks.includes(place));
const turned = (marks: Marks, quarters: number) =>
  inOrder(marks.map(mark => (mark + 2 * quarters) % places.length));

function turningEdges(random: Random): Edges {
  const step = random.pick([1, 3]);
  const cells = random
    .sample([[0], [1], [0, 1], [0, 2], [0, 3], [1, 3]], 3)
    .flatMap(marks => {
      const start = random.int(0, 3);
      return range(3).map(column => turned(marks, start + column * step));
    });
  return {
    cells,
    foils: random.shuffle([1, 2, 3]).map(by => turned(cells[8], by)),
  };
}

function overlaidEdges(cancels: boolean, random: Random): Edges {
  const rows = range(3).map(() => {
    const unused = random.shuffle(places);
    const shared = unused.splice(0, cancels ? random.int(1, 2) : 1);
    const left = unused.splice(0, random.int(1, 2));
    const right = unused.splice(0, random.int(1, 2));
    return [
      [...left, ...shared],
      [...right, ...shared],
      [...left, ...right, ...(cancels ? [] : shared)],
    ];
  });
  const [left, , answer] = rows[2];
  const kept = random.shuffle(answer).slice(1);
  const cancelled = difference(left, answer);
  const strays = [
    ...cancelled,
    ...random.shuffle(difference(places, [...answer, ...cancelled])),
  ];
  return {
    cells: rows.flat().map(inOrder),
    foils: strays.map(stray => inOrder([...kept, stray])),
  };
}

export const edgesBy = (rule: EdgeRule, random: Random) =>
  rule === 'turn'
    ? turningEdges(random)
    : overlaidEdges(rule === 'cancel', random);

import type { Point } from '../geometry';

/** A log or the cart, at its upper left cell. It slides only along its length. */
export interface Piece extends Point {
  length: number;
  upright: boolean;
}

/** A square yard whose gate is at the right end of the cart's row. */
export interface Yard {
  size: number;
  pieces: Piece[];
}

interface Push {
  piece: number;
  /** Right or down is 1. */
  way: 1 | -1;
}

export const CART = 0;

const LETTERS = 'abcdefghijklmnopqr';

/** A piece's letter: a capital pushes it right or down. */
export const pushName = ({ piece, way }: Push) =>
  way > 0 ? LETTERS[piece].toUpperCase() : LETTERS[piece];

export const isFree = ({ size, pieces }: Yard) =>
  pieces[CART].x + pieces[CART].length === size;

/** Row by row, the letter of the piece on each cell, or a dot. */
export function planOf({ size, pieces }: Yard) {
  const cells = Array<string>(size * size).fill('.');
  pieces.forEach(({ x, y, length, upright }, piece) => {
    for (let part = 0; part < length; part++) {
      cells[y * size + x + part * (upright ? size : 1)] = LETTERS[piece];
    }
  });
  return cells.join('');
}

export function yardOf(plan: string): Yard {
  const size = Math.sqrt(plan.length);
  const pieces = [...LETTERS]
    .filter(letter => plan.includes(letter))
    .map(letter => {
      const first = plan.indexOf(letter);
      return {
        x: first % size,
        y: Math.floor(first / size),
        length: plan.split(letter).length - 1,
        upright: plan[first + size] === letter,
      };
    });
  return { size, pieces };
}

export const WAYS = [-1, 1] as const;

/** How many cells a piece slides before it meets another, or the fence. */
function roomFor(
  { x, y, length, upright }: Piece,
  way: Push['way'],
  plan: string,
  size: number,
) {
  const along = upright ? y : x;
  const step = upright ? size : 1;
  const front = y * size + x + (way > 0 ? (length - 1) * step : 0);
  const toFence = way > 0 ? size - along - length : along;
  let room = 0;
  while (room < toFence && plan[front + (room + 1) * way * step] === '.') {
    room++;
  }
  return room;
}

/** Each push that moves something, with the yard that it leaves. */
export function pushesIn(yard: Yard) {
  const { size, pieces } = yard;
  const plan = planOf(yard);
  const pushes: { move: string; state: Yard }[] = [];

  pieces.forEach(({ x, y, length, upright }, piece) => {
    for (const way of WAYS) {
      const slide = way * roomFor(pieces[piece], way, plan, size);
      if (slide !== 0) {
        const moved = [...pieces];
        moved[piece] = upright
          ? { x, y: y + slide, length, upright }
          : { x: x + slide, y, length, upright };
        pushes.push({
          move: pushName({ piece, way }),
          state: { size, pieces: moved },
        });
      }
    }
  });
  return pushes;
}

/** The same puzzle with top and bottom swapped. */
export function mirrored({
  size,
  pieces,
  solution,
}: Yard & { solution: string[] }) {
  return {
    size,
    pieces: pieces.map(piece => ({
      ...piece,
      y: size - piece.y - (piece.upright ? piece.length : 1),
    })),
    solution: solution.map(name => {
      const piece = LETTERS.indexOf(name.toLowerCase());
      return pieces[piece].upright
        ? pushName({ piece, way: name === LETTERS[piece] ? 1 : -1 })
        : name;
    }),
  };
}

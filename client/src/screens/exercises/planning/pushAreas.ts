import {
  CART,
  pushesIn,
  pushName,
  WAYS,
  type Piece,
  type Yard,
} from '@unaga/core/exercises/planning/yard';

/** In dp from the yard's top-left corner. */
export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface PushArea {
  name: string;
  pieceIndex: number;
  direction: 1 | -1;
  isLegal: boolean;
  /** The part of the piece that triggers this push. */
  pieceRect: Rect;
  /** `pieceRect`, expanded into the space that no other legal push uses. */
  touchRect: Rect;
}

interface Options {
  cellSize: number;
  minTouchSize: number;
  /** How far a touch area may extend beyond the yard. */
  margin: number;
}

const EXPANSION_STEP = 4;
const sideSigns = [
  ['left', -1],
  ['right', 1],
  ['top', -1],
  ['bottom', 1],
] as const;

const hasOverlap = (first: Rect, second: Rect) =>
  first.left < second.right &&
  second.left < first.right &&
  first.top < second.bottom &&
  second.top < first.bottom;

/** The leading `share` of a piece that moves in `direction`. */
function getPieceRect(
  { x, y, length, upright }: Piece,
  direction: 1 | -1,
  share: number,
  cellSize: number,
): Rect {
  const start = direction > 0 ? length * (1 - share) : 0;
  const end = start + length * share;
  return {
    left: (upright ? x : x + start) * cellSize,
    right: (upright ? x + 1 : x + end) * cellSize,
    top: (upright ? y + start : y) * cellSize,
    bottom: (upright ? y + end : y + 1) * cellSize,
  };
}

/** Mutates `rects`. All expand one step at a time, so that neighbours share the space between them. */
function expandRects(
  rects: Rect[],
  stepCount: number,
  min: number,
  max: number,
) {
  for (let step = 0; step < stepCount; step++) {
    for (const rect of rects) {
      for (const [side, sign] of sideSigns) {
        const edge = rect[side] + sign * EXPANSION_STEP;
        const expanded = { ...rect, [side]: edge };
        const isBlocked = rects.some(
          other => other !== rect && hasOverlap(expanded, other),
        );
        if (!isBlocked && edge >= min && edge <= max) {
          rect[side] = edge;
        }
      }
    }
  }
}

/** Two areas per piece, one for each direction. A piece that can move only one way is a single target. */
export function getPushAreas(
  yard: Yard,
  { cellSize, minTouchSize, margin }: Options,
): PushArea[] {
  const legalNames = pushesIn(yard).map(({ move }) => move);

  const areas = yard.pieces.flatMap((piece, pieceIndex) => {
    const legalDirections = WAYS.filter(way =>
      legalNames.includes(pushName({ piece: pieceIndex, way })),
    );
    return WAYS.map(direction => {
      const isLegal = legalDirections.includes(direction);
      // A tap on the yak must never reverse the cart.
      const reversesCart = pieceIndex === CART && direction < 0;
      const coversPiece =
        isLegal && legalDirections.length === 1 && !reversesCart;
      const pieceRect = getPieceRect(
        piece,
        direction,
        coversPiece ? 1 : 0.5,
        cellSize,
      );
      return {
        name: pushName({ piece: pieceIndex, way: direction }),
        pieceIndex,
        direction,
        isLegal,
        pieceRect,
        touchRect: { ...pieceRect },
      };
    });
  });

  expandRects(
    areas.filter(area => area.isLegal).map(area => area.touchRect),
    Math.ceil((minTouchSize - cellSize) / EXPANSION_STEP),
    -margin,
    yard.size * cellSize + margin,
  );
  return areas;
}

import { leastTouchSize, type Size } from '@unaga/core';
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

export interface YardLayout {
  cellSize: number;
  /** From the yard's edges to the stage's. A touch area may extend into them. */
  leftMargin: number;
  rightMargin: number;
}

const MAX_YARD_SIZE = 640;
/** The height that the move counter and the margins need. */
const RESERVED_HEIGHT = 100;
const EXPANSION_STEP = 4;
const VERTICAL_MARGIN = 24;
const sides = [
  ['left', 'right', -1],
  ['right', 'left', 1],
  ['top', 'bottom', -1],
  ['bottom', 'top', 1],
] as const;

/** The yard is centred, unless its last column needs a wider margin to reach the level's minimum touch size. */
export function getYardLayout(
  stage: Size,
  columnCount: number,
  level: number,
): YardLayout {
  const yardSize = Math.min(
    stage.width * 0.9,
    stage.height - RESERVED_HEIGHT,
    MAX_YARD_SIZE,
  );
  const cellSize = yardSize / columnCount;
  const freeWidth = stage.width - yardSize;
  const rightMargin = Math.max(
    freeWidth / 2,
    leastTouchSize(level, 1) - cellSize,
  );
  return { cellSize, leftMargin: freeWidth - rightMargin, rightMargin };
}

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

/**
 * Mutates `rects`, growing each dimension that is under `minSize`.
 * All expand one step at a time, so that neighbours share the space between them.
 */
function expandRects(rects: Rect[], minSize: number, bounds: Rect) {
  for (let step = 0; step < minSize / EXPANSION_STEP; step++) {
    for (const rect of rects) {
      for (const [side, oppositeSide, sign] of sides) {
        const growth = Math.min(
          EXPANSION_STEP,
          minSize - sign * (rect[side] - rect[oppositeSide]),
          sign * (bounds[side] - rect[side]),
        );
        if (growth <= 0) {
          continue;
        }
        const expanded = { ...rect, [side]: rect[side] + sign * growth };
        if (
          !rects.some(other => other !== rect && hasOverlap(expanded, other))
        ) {
          rect[side] = expanded[side];
        }
      }
    }
  }
}

/** Two areas per piece, one for each direction. A piece that can move only one way is a single target. */
export function getPushAreas(
  yard: Yard,
  { cellSize, leftMargin, rightMargin }: YardLayout,
  level: number,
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

  const yardSize = yard.size * cellSize;
  expandRects(
    areas.filter(area => area.isLegal).map(area => area.touchRect),
    leastTouchSize(level, legalNames.length),
    {
      left: -leftMargin,
      top: -VERTICAL_MARGIN,
      right: yardSize + rightMargin,
      bottom: yardSize + VERTICAL_MARGIN,
    },
  );
  return areas;
}

import type { Tile } from '@unaga/core/exercises/spatial/feltRug';
import { range } from 'es-toolkit';
import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

const felt = {
  dark: '#B3282D',
  light: '#FFF3D9',
  knot: '#2F7DE1',
  thread: '#FFD866',
  binding: '#27406E',
  backing: '#8795AB',
};

/** A tile's side in the drawing's own units. */
const TILE = 20;
const SQUARE = 'h20v20h-20z';
const darkParts: Partial<Record<Tile, string>> = {
  dark: SQUARE,
  topLeft: 'h20l-20 20z',
  topRight: 'h20v20z',
  bottomRight: 'm20 0v20h-20z',
  bottomLeft: 'l20 20h-20z',
};
const KNOT = 'm3 10l4.5-4.5 4.5 4.5-4.5 4.5zm5 0l4.5-4.5 4.5 4.5-4.5 4.5z';

interface TilesProps {
  tiles: readonly Tile[];
  columns: number;
}

/** Each colour is one path, so that no hairline gives away where two tiles meet. */
function Tiles({ tiles, columns }: TilesProps) {
  const pathOf = (partOf: (tile: Tile) => string | false | undefined) =>
    tiles
      .map((tile, cell) => {
        const part = partOf(tile);
        return part
          ? `M${(cell % columns) * TILE} ${Math.floor(cell / columns) * TILE}${part}`
          : '';
      })
      .join('');

  return (
    <>
      <Path d={pathOf(() => SQUARE)} fill={felt.light} />
      <Path d={pathOf(tile => darkParts[tile])} fill={felt.dark} />
      <Path d={pathOf(tile => tile === 'knot' && SQUARE)} fill={felt.knot} />
      <Path
        d={pathOf(tile => tile === 'knot' && KNOT)}
        fill="none"
        stroke={felt.thread}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </>
  );
}

export const LooseTile = memo(
  ({ tile, size }: { tile: Tile; size: number }) => (
    <Svg width={size} height={size} viewBox="-1 -1 22 22">
      <Rect x={-1} y={-1} width={22} height={22} rx={1.5} fill={felt.binding} />
      <Tiles tiles={[tile]} columns={1} />
    </Svg>
  ),
);

/** The room on each side for binding and tassels, as a share of the design's width. */
export const RUG_MARGIN = 0.15;

interface Props extends TilesProps {
  rows: number;
  seams: boolean;
  /** A tile's side in dp. */
  tileSize: number;
}

/** Tassels mark its top edge. Where the tiles run out, the backing shows. */
export const Rug = memo(({ tiles, columns, rows, seams, tileSize }: Props) => {
  const width = columns * TILE;
  const height = rows * TILE;
  const margin = width * RUG_MARGIN;
  const hem = margin * 0.42;
  const around = (gap: number) => ({
    x: -gap,
    y: -gap,
    width: width + 2 * gap,
    height: height + 2 * gap,
  });
  const box = around(margin);
  const tassels = range(5).map(tassel => (width * (tassel + 0.5)) / 5);

  return (
    <Svg
      width={(box.width * tileSize) / TILE}
      height={(box.height * tileSize) / TILE}
      viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}
    >
      <Path
        d={tassels
          .map(x => `M${x} 0l${-hem * 0.7} ${-margin * 0.92}h${hem * 1.4}z`)
          .join('')}
        fill="#F5A843"
        stroke="#A8641A"
        strokeWidth={hem * 0.18}
        strokeLinejoin="round"
      />
      <Rect {...around(hem)} rx={hem} fill={felt.binding} />
      <Rect
        {...around(hem / 2)}
        rx={hem / 2}
        fill="none"
        stroke={felt.thread}
        strokeWidth={hem * 0.18}
        strokeDasharray={[hem * 0.6, hem * 0.5]}
      />
      <Rect width={width} height={height} fill={felt.backing} />
      <Tiles tiles={tiles} columns={columns} />
      {seams && (
        <Path
          d={[
            ...range(TILE, width, TILE).map(x => `M${x} 0v${height}`),
            ...range(TILE, height, TILE).map(y => `M0 ${y}h${width}`),
          ].join('')}
          stroke={felt.binding}
          strokeWidth={hem * 0.22}
        />
      )}
    </Svg>
  );
});

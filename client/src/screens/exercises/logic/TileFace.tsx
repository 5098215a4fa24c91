import type {
  Tile,
  TileFeature,
} from '@unaga/core/exercises/logic/missingTile';
import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../../theme';
import { Inked, shapePaths } from '../parts/Figure';
import { oval } from '../parts/paths';
import { PlainShape } from '../parts/PlainShape';

/** For one to four figures in a box of 100: the scale of each, and their top left corners. */
const arrangements = [
  { scale: 0.86, corners: ['7 7'] },
  { scale: 0.53, corners: ['-2 24', '49 24'] },
  { scale: 0.5, corners: ['25 0', '-1 49', '51 49'] },
  { scale: 0.5, corners: ['0 0', '50 0', '0 50', '50 50'] },
];

function placings(count: number) {
  const { scale, corners } = arrangements[count - 1];
  return corners.map(corner => `translate(${corner}) scale(${scale})`);
}

const stud = (x: number, y: number) => oval(x, y, 3);
const markPaths = [
  'M30 6h40',
  stud(88, 12),
  'M94 30v40',
  stud(88, 88),
  'M30 94h40',
  stud(12, 88),
  'M6 30v40',
  stud(12, 12),
];

/** Margins are percentages of the tile's size. */
const MARKED_MARGIN = 14;
const SMALL_TILE_SIZE = 90;
const getPlainMargin = (size: number) => (size < SMALL_TILE_SIZE ? 3 : 7);

interface Props {
  tile: Tile;
  size: number;
}

export const TileFace = memo(({ tile, size }: Props) => {
  const marked = tile.marks.length > 0;
  const margin = marked ? MARKED_MARGIN : getPlainMargin(size);

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <G transform={`translate(${margin} ${margin}) scale(${1 - margin / 50})`}>
        {placings(tile.count).map(placing => (
          <G key={placing} transform={placing}>
            <Inked outline={shapePaths[tile.shape]} ink={tile.ink} />
          </G>
        ))}
      </G>
      {marked && (
        <Path
          d={tile.marks.map(mark => markPaths[mark]).join('')}
          fill={colors.text}
          stroke={colors.text}
          strokeWidth={7}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
});

/** One feature of a tile by itself, on a round tag. */
export const FeatureTag = memo(
  ({ tile, feature, size }: Props & { feature: TileFeature }) => (
    <Svg width={size} height={size} viewBox="-25 -25 150 150">
      <Circle
        cx={50}
        cy={50}
        r={69}
        fill={colors.card}
        stroke={colors.right}
        strokeWidth={10}
      />
      {feature === 'shape' && <PlainShape shape={tile.shape} />}
      {feature === 'ink' && (
        <Inked outline={shapePaths.circle} ink={tile.ink} />
      )}
      {feature === 'count' &&
        placings(tile.count).map(placing => (
          <Circle
            key={placing}
            transform={placing}
            cx={50}
            cy={50}
            r={32}
            fill={colors.text}
          />
        ))}
    </Svg>
  ),
);

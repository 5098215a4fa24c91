import type {
  Marker,
  Trail,
} from '@unaga/core/exercises/flexibility/takeTurnsTrail';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { colors, radius } from '../../../theme';
import { shapePaths } from '../parts/Figure';

const pictured = [
  { name: 'dog', picture: 'herding-dog', ground: colors.card },
  { name: 'bone', picture: 'bone', ground: '#4B8CB4' },
] as const;

const stones = [
  { shape: 'circle', fill: '#2767BD', dots: colors.card },
  { shape: 'square', fill: colors.card, dots: colors.text },
  { shape: 'hexagon', fill: '#C2413B', dots: colors.card },
] as const;

/** The cells of a 3 × 3 grid that each number fills, as on a die. */
const dieFaces = [
  [4],
  [2, 6],
  [2, 4, 6],
  [0, 2, 6, 8],
  [0, 2, 4, 6, 8],
  [0, 2, 3, 5, 6, 8],
  [0, 2, 3, 4, 5, 6, 8],
  [0, 1, 2, 3, 5, 6, 7, 8],
].map(cells =>
  cells
    .map(
      cell => `M${31 + (cell % 3) * 19} ${31 + Math.floor(cell / 3) * 19}h.1`,
    )
    .join(''),
);

interface Props extends Marker {
  ranking: Trail['ranking'];
  size: number;
}

export const TrailMarker = memo(({ kind, rank, ranking, size }: Props) => {
  if (ranking === 'dots') {
    const { shape, fill, dots } = stones[kind];
    return (
      <Svg
        width={size}
        height={size}
        viewBox="-4 -2 108 108"
        strokeLinejoin="round"
        strokeLinecap="round"
      >
        <Path
          d={shapePaths[shape]}
          transform="translate(0 6)"
          stroke="#C4A46E"
          strokeWidth={10}
        />
        <Path
          d={shapePaths[shape]}
          fill={fill}
          stroke={fill}
          strokeWidth={10}
        />
        <Path d={dieFaces[rank - 1]} stroke={dots} strokeWidth={14} />
      </Svg>
    );
  }
  const { picture, ground } = pictured[kind];
  const width = size * 0.94;
  return (
    <View
      style={[styles.mat, { width, height: width, backgroundColor: ground }]}
    >
      <Picture name={picture} size={width * 0.72} />
    </View>
  );
});

export function markerName(
  t: TFunction,
  { kind, rank }: Marker,
  ranking: Trail['ranking'],
) {
  const name =
    ranking === 'dots'
      ? t(`figures.shapes.${stones[kind].shape}`)
      : t(`exercises.take_turns_trail.${pictured[kind].name}`);
  return ranking === 'none'
    ? name
    : t(`exercises.take_turns_trail.${ranking}`, { name, rank });
}

const styles = StyleSheet.create({
  mat: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    boxShadow: '0 4px 0 #C4A46E',
  },
});

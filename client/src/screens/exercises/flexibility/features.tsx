import type { Ink } from '@unaga/core/exercises/figures';
import type { ReactNode } from 'react';
import { Circle, G } from 'react-native-svg';
import { colors } from '../../../theme';
import { Inked } from '../parts/Figure';

// Everything here goes inside an Svg, and fills a box of 100 × 100.

const DAUB =
  'M22 16H78a9 9 0 0 1 0 17h8a9 9 0 0 1 0 17H80a9 9 0 0 1 0 17h2a9 9 0 0 1 0 17H26a9 9 0 0 1 0-17H14a9 9 0 0 1 0-17h6a9 9 0 0 1 0-17h2a9 9 0 0 1 0-17z';

/** A colour that has no shape. */
export const Daub = ({ ink }: { ink: Ink }) => (
  <G transform="rotate(-12 50 50)">
    <Inked outline={DAUB} ink={ink} />
  </G>
);

const clusters = [
  { scale: 0.8, corners: ['10 10'] },
  { scale: 0.52, corners: ['2 4', '46 44'] },
  { scale: 0.47, corners: ['26.5 2', '2 49', '51 49'] },
  { scale: 0.45, corners: ['4 4', '51 4', '4 51', '51 51'] },
];

/** One to four copies of a drawing. */
export function Cluster({
  count,
  children,
}: {
  count: number;
  children: ReactNode;
}) {
  const { scale, corners } = clusters[count - 1];
  return corners.map(corner => (
    <G key={corner} transform={`translate(${corner}) scale(${scale})`}>
      {children}
    </G>
  ));
}

/** A number that has neither colour nor shape. */
export const Dots = ({ count }: { count: number }) => (
  <Cluster count={count}>
    <Circle cx={50} cy={50} r={count > 1 ? 32 : 20} fill={colors.text} />
  </Cluster>
);

import type { Shape } from '@unaga/core/exercises/figures';
import { Path } from 'react-native-svg';
import { colors } from '../../../theme';
import { shapePaths } from './Figure';

/** A shape without an ink, for saying that only the shape matters. Goes inside an Svg. */
export function PlainShape({ shape }: { shape: Shape }) {
  return (
    <Path
      d={shapePaths[shape]}
      fill={colors.card}
      stroke={colors.text}
      strokeWidth={7}
      strokeLinejoin="round"
    />
  );
}

import type { Point } from '@unaga/core';
import { Path } from 'react-native-svg';
import { lineThrough } from './paths';

interface Props {
  points: readonly Point[];
  color: string;
  dotSize: number;
}

/** Goes inside an Svg. */
export function DottedTrail({ points, color, dotSize }: Props) {
  // A path of no points, which a browser skips, crashes Android's parser.
  return (
    points.length > 1 && (
      <Path
        d={lineThrough(points)}
        fill="none"
        stroke={color}
        strokeWidth={dotSize}
        strokeDasharray={[0.1, 2 * dotSize]}
        strokeLinecap="round"
      />
    )
  );
}

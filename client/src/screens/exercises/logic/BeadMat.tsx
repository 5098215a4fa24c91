import type { Size } from '@unaga/core';
import { sum } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../../theme';
import { Horns } from './Horns';
import { necklaceOn } from './necklace';

export const felt = { cloth: '#FFF6E3', hem: '#D9A45B', thread: '#8A5A33' };

interface Props extends Size {
  beads: number;
  /** Once given, each repeat of the pattern lies on a band of its own. */
  repeats: number[] | null;
}

/** A felt mat with the thread on it, from its knot to its needle. */
export const BeadMat = memo(({ width, height, beads, repeats }: Props) => {
  const { step, pointAt, pathBetween } = necklaceOn({ width, height }, beads);
  const knot = pointAt(-0.75);
  const eye = pointAt(beads - 0.4);
  const tip = pointAt(beads - 0.1);
  const heading = (Math.atan2(tip.y - eye.y, tip.x - eye.x) * 180) / Math.PI;
  const outline = (inset: number) => ({
    x: inset,
    y: inset,
    width: width - 2 * inset,
    height: height - 2 * inset,
    rx: height / 2 - inset,
  });

  return (
    <Svg width={width} height={height} style={styles.layer}>
      <Rect
        {...outline(3)}
        fill={felt.cloth}
        stroke={felt.hem}
        strokeWidth={6}
      />
      <Rect
        {...outline(3)}
        fill="none"
        stroke={felt.cloth}
        strokeWidth={1.5}
        strokeDasharray="6 5"
      />
      {repeats?.map((length, repeat) => {
        const first = sum(repeats.slice(0, repeat));
        return (
          first < beads && (
            <Path
              key={first}
              d={pathBetween(
                first - 0.45,
                Math.min(first + length, beads) - 0.55,
              )}
              fill="none"
              stroke={repeat % 2 === 0 ? colors.keyEdge : colors.violetEdge}
              strokeWidth={step * 1.04}
              strokeLinejoin="round"
            />
          )
        );
      })}
      <Path
        d={pathBetween(-0.75, beads - 0.3)}
        fill="none"
        stroke={felt.thread}
        strokeWidth={step * 0.06}
      />
      <Circle cx={knot.x} cy={knot.y} r={step * 0.12} fill={felt.thread} />
      <Path
        d="M0 0q0-8 16-8L66-4a4 4 0 0 1 0 8L16 8Q0 8 0 0zM7 0q10-7 20 0-10 7-20 0z"
        transform={`translate(${eye.x} ${eye.y}) rotate(${heading}) scale(${step / 100})`}
        fill={felt.hem}
        fillRule="evenodd"
      />
    </Svg>
  );
});

export const Emblem = memo(({ size }: { size: number }) => (
  <Svg width={size} height={size} viewBox="-60 -60 120 120">
    {[0, 45, 90, 135].map(angle => (
      <Horns key={angle} color={felt.hem} transform={`rotate(${angle})`} />
    ))}
  </Svg>
));

const styles = StyleSheet.create({ layer: { position: 'absolute' } });

import type { Size } from '@unaga/core';
import { range } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors, radius } from '../../../theme';

export const DECK_WIDTH_SHARE = 0.9;

const PLANKS = 11;
const ripples = [
  [0.24, 0.3],
  [0.46, 0.6],
  [0.66, 0.25],
];

interface Props extends Size {
  /** From rail to rail. */
  deck: number;
}

/** A plank bridge from bank to bank, seen from above. */
export const Bridge = memo(({ width, height, deck }: Props) => {
  const top = (height - deck) / 2;
  const bottom = top + deck;
  const bank = width * 0.15;
  const bend = width * 0.05;
  const span = width * DECK_WIDTH_SHARE;
  const start = (width - span) / 2;
  const rail = Math.max(7, deck * 0.04);
  const shore = (x: number, way: number) =>
    `${x} ${way > 0 ? 0 : height}q${bend * way} ${(way * height) / 4} 0 ${(way * height) / 2}t0 ${(way * height) / 2}`;
  const shores = [shore(bank, 1), shore(width - bank, -1)];

  return (
    <Svg width={width} height={height} style={styles.layer}>
      <Rect
        width={width}
        height={height}
        rx={radius.header}
        fill={colors.hill}
      />
      <Path
        d={`M${shores.join('M')}`}
        fill="none"
        stroke="#EFDDB5"
        strokeWidth={14}
      />
      <Path d={`M${shores.join('L')}z`} fill={colors.water} />
      <Path
        d={ripples
          .flatMap(([x, y]) => [
            `M${x * width} ${y * top + 3}`,
            `M${(0.9 - x) * width} ${height - y * top}`,
          ])
          .map(from => `${from}q7 -5 14 0t14 0`)
          .join('')}
        fill="none"
        stroke={colors.card}
        strokeOpacity={0.7}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Rect
        x={start}
        y={bottom}
        width={span}
        height={rail * 1.5}
        fill={colors.text}
        opacity={0.14}
      />
      <Rect x={start} y={top} width={span} height={deck} fill="#B47C48" />
      <Path
        d={range(PLANKS + 1)
          .map(gap => `M${start + (gap * span) / PLANKS} ${top}v${deck}`)
          .join('')}
        stroke="#A06A3B"
        strokeWidth={2}
      />
      <Path
        d={`M${start} ${top}h${span}M${start} ${bottom}h${span}`}
        stroke="#84532F"
        strokeWidth={rail}
      />
      <Path
        d={range(4)
          .map(post => `M${start + (post * span) / 3} ${top}h.1m0 ${deck}h.1`)
          .join('')}
        stroke="#6B4329"
        strokeWidth={rail * 1.9}
        strokeLinecap="round"
      />
    </Svg>
  );
});

const styles = StyleSheet.create({ layer: { position: 'absolute' } });

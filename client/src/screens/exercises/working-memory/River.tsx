import { FIELD, type Size } from '@unaga/core';
import { SHALLOWS } from '@unaga/core/exercises/working-memory/steppingStones';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { fieldScale, UNDER_HOME_BAR } from '../../../player/views/Field';
import { FieldPanel } from '../../../player/views/FieldPanel';
import { colors } from '../../../theme';

export const LILY_PAD = { x: FIELD.width / 2, y: SHALLOWS - 22 };

/** As fractions of the stage's width and height. */
const ripples = [
  [0.68, 0.1],
  [0.03, 0.42],
  [0.86, 0.42],
  [0.3, 0.44],
  [0.05, 0.7],
  [0.62, 0.7],
  [0.28, 0.96],
  [0.8, 0.97],
];

function Reeds({ x, scale }: { x: number; scale: number }) {
  return (
    <G
      transform={`translate(${x} ${52 * scale}) scale(${scale})`}
      strokeLinecap="round"
    >
      <Ellipse rx={19} ry={5} fill={colors.card} fillOpacity={0.3} />
      <Path
        d="M-6 0q-3-16-12-24 13 4 16 24zM3 0q3-18 16-22Q10-14 7 0z"
        fill="#2E9150"
      />
      <Path d="M-2 0l-3-38M2 0l4-30" stroke="#23753F" strokeWidth={2} />
      <Path d="M-4.2-28L-5-38M4.8-21L6-30" stroke="#8A5A33" strokeWidth={6} />
    </G>
  );
}

export const River = memo(({ width, height }: Size) => {
  const scale = fieldScale({ width, height });
  const ripple = `q${8 * scale} ${-6 * scale} ${16 * scale} 0t${16 * scale} 0`;

  return (
    <Svg width={width} height={height + UNDER_HOME_BAR} style={styles.layer}>
      <Path
        d={`M0 10Q${width * 0.25} -6 ${width * 0.5} 6T${width} 4V${height + UNDER_HOME_BAR}H0z`}
        fill={colors.water}
      />
      <Path
        d={ripples
          .map(([x, y]) => `M${x * width} ${y * height}${ripple}`)
          .join('')}
        fill="none"
        stroke={colors.card}
        strokeOpacity={0.4}
        strokeWidth={3 * scale}
        strokeLinecap="round"
      />
      <Reeds x={width * 0.09} scale={scale} />
      <Reeds x={width * 0.19} scale={scale * 0.7} />
      <Reeds x={width * 0.9} scale={scale * 0.9} />
    </Svg>
  );
});

const stoneColors = {
  waiting: { top: '#C9C5BE', side: '#9A948B' },
  ready: { top: '#F1ECE2', side: '#ABA294' },
  stepped: { top: '#FDEBAE', side: '#D9B45C' },
  lit: { top: colors.sun, side: '#E39B24' },
};
/** The same for every stone, so that only its position tells it from the others. */
const STONE_OUTLINE =
  'M7 50l8-19q3-7 11-10l24-7q7-2 14 1l18 10q6 4 8 11l4 17q1 7-4 12L77 77q-5 4-13 5H37q-7 0-13-4L11 66q-7-7-4-16z';

export const Stone = memo(
  ({ size, look }: { size: number; look: keyof typeof stoneColors }) => {
    const { top, side } = stoneColors[look];

    return (
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={styles.layer}
      >
        <Ellipse
          cx={50}
          cy={58}
          rx={50}
          ry={40}
          fill={look === 'lit' ? colors.tileYellow : colors.card}
          opacity={look === 'lit' ? 0.9 : 0.3}
        />
        <Path d={STONE_OUTLINE} transform="translate(0 9)" fill={side} />
        <Path d={STONE_OUTLINE} fill={top} />
        <Path
          d="M91 56l-12-2-6 5M27 38h.1M35 31h.1M37 41h.1M56 69h.1"
          fill="none"
          stroke={side}
          strokeOpacity={0.55}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  },
);

export const LilyPad = memo(({ scale }: { scale: number }) => (
  <FieldPanel scale={scale}>
    <Path
      d="M0 0l30 9a37 15 0 1 1 7-10z"
      transform={`translate(${LILY_PAD.x} ${LILY_PAD.y + 6})`}
      fill="#2E9150"
      stroke="#23753F"
      strokeWidth={2}
      strokeLinejoin="round"
    />
  </FieldPanel>
));

const styles = StyleSheet.create({ layer: { position: 'absolute' } });

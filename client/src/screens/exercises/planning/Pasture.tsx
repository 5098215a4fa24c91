import type { Point } from '@unaga/core';
import { PASTURE } from '@unaga/core/exercises/planning/roundUp';
import { range } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../../theme';

export const ROPE = '#C8402B';

export const pastureBox = (scale: number) => ({
  width: PASTURE.width * scale,
  height: PASTURE.height * scale,
  viewBox: `0 0 ${PASTURE.width} ${PASTURE.height}`,
  style: styles.layer,
});

const tufts = range(22)
  .map(
    tuft =>
      `M${20 + ((tuft * 103) % 266)} ${22 + tuft * 14.6}v-7m-3 7l-3-5m9 5l3-5`,
  )
  .join('');

/** Short grass, and the hitching post that the rope is tied to. */
export const Pasture = memo(
  ({
    post,
    postSize,
    scale,
  }: {
    post: Point;
    postSize: number;
    scale: number;
  }) => (
    <Svg {...pastureBox(scale)}>
      <Rect
        x={2}
        y={2}
        width={PASTURE.width - 4}
        height={PASTURE.height - 4}
        rx={26}
        fill="#A9D673"
        stroke={colors.card}
        strokeWidth={4}
      />
      <Path d={tufts} stroke="#8FC158" strokeWidth={2} strokeLinecap="round" />
      <G transform={`translate(${post.x} ${post.y}) scale(${postSize / 60})`}>
        <Ellipse cy={14} rx={17} ry={7} fill="#E6D3A3" />
        <Rect x={-5} y={-22} width={10} height={38} rx={4} fill="#84532F" />
        <Path d="M-5-15q-8-5-15 1l4 2-3 4q7-4 14-2z" fill="#2F7DE1" />
        <Path
          d="M-6-3h12M-6 2h12"
          stroke={ROPE}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  ),
);

/** Goes inside an Svg. */
export function Rope({ d, width }: { d: string; width: number }) {
  return (
    <G fill="none" strokeLinejoin="round">
      <Path d={d} stroke={ROPE} strokeWidth={width} strokeLinecap="round" />
      <Path
        d={d}
        stroke="#FFD9A8"
        strokeWidth={width * 0.55}
        strokeDasharray={[width * 0.5, width]}
      />
    </G>
  );
}

const GAUGE = { height: 38, start: 44, length: PASTURE.width - 62 };

/** The rope that is left, laid out beside its coil. */
export function RopeGauge({ share, scale }: { share: number; scale: number }) {
  const { t } = useTranslation();
  const { height, start, length } = GAUGE;

  return (
    <View
      accessible
      role="img"
      aria-label={t('exercises.round_up.ropeLeft', {
        percent: Math.round(share * 100),
      })}
      style={styles.gauge}
    >
      <Svg
        width={PASTURE.width * scale}
        height={height * scale}
        viewBox={`0 0 ${PASTURE.width} ${height}`}
      >
        <Rect
          width={PASTURE.width}
          height={height}
          rx={height / 2}
          fill={colors.card}
        />
        <G fill="none" strokeLinecap="round">
          <Path
            d={`M${start} 19h${length}`}
            stroke={colors.line}
            strokeWidth={9}
          />
          <Path
            d={`M22 19a2.5 2.5 0 0 0-5 0 5 5 0 0 0 10 0 8 8 0 0 0-16 0 11 11 0 0 0 19 7q5-7 ${start - 30}-7`}
            stroke={share > 0 ? ROPE : colors.line}
            strokeWidth={3.5}
          />
        </G>
        {share > 0 && <Rope d={`M${start} 19h${length * share}`} width={9} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  gauge: { position: 'absolute', bottom: 0 },
});

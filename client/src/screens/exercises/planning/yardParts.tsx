import { range } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { colors } from '../../../theme';

interface GroundProps {
  size: number;
  cell: number;
  gateRow: number;
  /** From the yard's edge to the screen's. */
  margin: number;
}

/** A fenced yard of beaten earth, and the road that leaves through its gate. */
export const YardGround = memo(
  ({ size, cell, gateRow, margin }: GroundProps) => {
    const side = size * cell;
    const rail = side / 50;
    const near = -rail / 2;
    const far = side + rail / 2;
    const gate = gateRow * cell;
    const lines = range(1, size).map(line => line * cell);
    const posts = [near, ...lines, far].flatMap(along => [
      `M${along} ${near}h.1M${along} ${far}h.1M${near} ${along}h.1M${far} ${along}h.1`,
    ]);
    const chevron = cell * 0.12;

    return (
      <Svg
        width={side + 2 * margin}
        height={side + 2 * margin}
        style={[styles.layer, { left: -margin, top: -margin }]}
      >
        <G
          transform={`translate(${margin} ${margin})`}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Rect width={side} height={side} fill="#F7E7C0" />
          <Path
            d={lines.map(at => `M${at} 0v${side}M0 ${at}h${side}`).join('')}
            stroke="#EAD5A3"
            strokeWidth={2}
          />
          <Rect y={gate} width={side + margin} height={cell} fill="#FFFBF0" />
          <Path
            d={range(Math.ceil((side + margin) / (cell / 2)))
              .map(
                step =>
                  `M${((step + 0.9) * cell) / 2} ${gate + cell / 2 - chevron}l${chevron} ${chevron}l${-chevron} ${chevron}`,
              )
              .join('')}
            stroke={colors.child}
            strokeWidth={cell * 0.06}
          />
          <Path
            d={`M${far} ${gate}V${near}H${near}V${far}H${far}V${gate + cell}`}
            stroke="#B57B41"
            strokeWidth={rail}
          />
          <Path d={posts.join('')} stroke="#84532F" strokeWidth={rail * 1.7} />
          <Path
            d={`M${far} ${gate}h.1m-.1 ${cell}h.1`}
            stroke={colors.childDeep}
            strokeWidth={rail * 2.6}
          />
        </G>
      </Svg>
    );
  },
);

const barks = [
  { bark: '#C58A4B', grain: '#9C6733' },
  { bark: '#96603A', grain: '#6B4329' },
];

export const Log = memo(
  ({
    length,
    upright,
    cell,
  }: {
    length: number;
    upright: boolean;
    cell: number;
  }) => {
    const long = length * 100;
    const { bark, grain } = barks[length % barks.length];

    return (
      <Svg
        width={upright ? cell : length * cell}
        height={upright ? length * cell : cell}
        viewBox={upright ? `0 0 100 ${long}` : `0 0 ${long} 100`}
      >
        <G
          transform={upright ? 'matrix(0 1 1 0 0 0)' : undefined}
          stroke={grain}
          strokeWidth={4}
          strokeLinecap="round"
        >
          <Rect
            x={7}
            y={11}
            width={long - 14}
            height={78}
            rx={17}
            ry={39}
            fill={bark}
          />
          <Path
            d={`M30 29h${long * 0.3}m16 0h${long * 0.2}M22 50h${long * 0.15}m18 0h${long * 0.38}M34 71h${long * 0.36}m14 0h${long * 0.12}`}
          />
          <Ellipse cx={long - 24} cy={50} rx={17} ry={39} fill="#F2D29B" />
          <Ellipse
            cx={long - 24}
            cy={50}
            rx={7}
            ry={20}
            fill="none"
            stroke="#D3A566"
            strokeWidth={3}
          />
        </G>
      </Svg>
    );
  },
);

export const YakCart = memo(({ cell }: { cell: number }) => (
  <View style={[styles.team, { width: 2 * cell, height: cell }]}>
    <View style={[styles.mat, { borderRadius: cell * 0.25 }]} />
    <View style={{ marginRight: -cell * 0.16 }}>
      <Picture name="cart" size={cell * 0.94} />
    </View>
    <View>
      <Picture name="yak" size={cell * 0.9} />
    </View>
  </View>
));

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  team: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  mat: {
    position: 'absolute',
    inset: 2,
    borderWidth: 2,
    borderColor: colors.childEdge,
    backgroundColor: colors.childTint,
  },
});

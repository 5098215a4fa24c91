import type { Size } from '@unaga/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { UNDER_HOME_BAR } from '../../../player/views/Field';
import { colors } from '../../../theme';
import { lattice, oval } from '../parts/paths';

export const paint = { orange: '#E4602F', deep: '#B8431F', gold: '#FFD866' };
const LATH_GAP = 52;
const BAND = 12;
const HORNS =
  'M0 12V2c0-16-20-16-20-3 0 8 11 8 11 1M0 2c0-16 20-16 20-3 0 8-11 8-11 1M-9 12H9';

/** Inside a ger: the lattice wall under a woven band, and a painted chest to play on. */
export const GerRoom = memo(
  ({ width, height, chest }: Size & { chest: number }) => {
    const wall = height - chest;
    const panel = { y: wall + 13, height: chest - 19 };

    return (
      <Svg width={width} height={height + UNDER_HOME_BAR} style={styles.layer}>
        <Rect width={width} height={wall} fill="#FBF3E2" />
        <Path
          d={lattice({ width, height: wall }, LATH_GAP)}
          stroke="#F3E5C8"
          strokeWidth={5}
        />
        <Rect width={width} height={BAND} fill={paint.deep} />
        <Path
          d={`M0 9${'l6-6 6 6'.repeat(Math.ceil(width / 12))}`}
          fill="none"
          stroke={paint.gold}
          strokeWidth={1.5}
        />
        <Rect
          y={wall}
          width={width}
          height={chest + UNDER_HOME_BAR}
          fill={paint.orange}
        />
        <Rect y={wall} width={width} height={7} fill={paint.deep} />
        <G fill="none" stroke={paint.gold} strokeLinecap="round">
          <Rect x={8} width={width - 16} rx={10} strokeWidth={2} {...panel} />
          {[chest * 0.52, width - chest * 0.52].map(x => (
            <Path
              key={x}
              d={HORNS}
              strokeWidth={3}
              transform={`translate(${x} ${panel.y + panel.height / 2}) scale(${chest / 90})`}
            />
          ))}
        </G>
      </Svg>
    );
  },
);

export interface PegsLayout {
  heights: number[];
  /** The width that each peg stands in. */
  column: number;
  ball: number;
}

const FOOT = 0.24;
const TIP = 0.12;
/** A figure's circle fills only this much of its box. */
const BALL_SHARE = 0.89;

export const pegsHeight = ({ heights, ball }: Omit<PegsLayout, 'column'>) =>
  (heights[0] + FOOT + TIP) * ball;

/** The box of a ball at so many places up a peg, from the pegs' lower left corner. */
export function ballBox(
  { column, ball }: PegsLayout,
  peg: number,
  place: number,
) {
  const size = ball / BALL_SHARE;
  return {
    size,
    left: (peg + 0.5) * column - size / 2,
    bottom: (FOOT + place + 0.5) * ball - size / 2,
  };
}

/** Three pegs on a plank, each as tall as the balls that it holds. `free` outlines a place on each peg where a ball can land. */
export const Pegs = memo(
  ({ free = [], ...layout }: PegsLayout & { free?: (number | null)[] }) => {
    const { heights, column, ball } = layout;
    const height = pegsHeight(layout);
    const plank = height - FOOT * ball;
    const half = ball * 0.44;
    const rings = free.flatMap((place, peg) =>
      place === null
        ? []
        : oval((peg + 0.5) * column, plank - (place + 0.5) * ball, half),
    );

    return (
      <Svg width={column * heights.length} height={height}>
        {rings.length > 0 && (
          <Path
            d={rings.join('')}
            fill={colors.card}
            stroke={colors.childDeep}
            strokeWidth={ball * 0.05}
            strokeDasharray={[ball * 0.11, ball * 0.12]}
            strokeLinecap="round"
          />
        )}
        <Path
          d={heights
            .map(
              (holds, peg) =>
                `M${(peg + 0.5) * column} ${plank}v${-holds * ball}`,
            )
            .join('')}
          stroke="#B57B41"
          strokeWidth={2 * TIP * ball}
          strokeLinecap="round"
        />
        <Rect
          x={column * 0.08}
          y={plank}
          width={column * (heights.length - 0.16)}
          height={FOOT * ball}
          rx={ball * 0.1}
          fill="#84532F"
        />
      </Svg>
    );
  },
);

const styles = StyleSheet.create({ layer: { position: 'absolute' } });

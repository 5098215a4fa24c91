import type { Size } from '@unaga/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors } from '../../../theme';
import { Horns } from './Horns';

export const paint = { wood: '#C8502B', shade: '#8F3217', tile: '#FFFAF0' };
export const RIM = 7;
const CORNER = 18;
const THINNEST_LID = 18;

interface Props extends Size {
  /** The free room above and below, for a lid and feet. */
  headroom: number;
}

/** The painted chest of a ger, with a square for the tiles in its front. */
export const Chest = memo(({ width, height, headroom }: Props) => {
  const wing = (width - height) / 2 + RIM;
  const lid = headroom < THINNEST_LID ? 0 : Math.min(headroom, height * 0.09);

  return (
    <Svg
      width={width}
      height={height + 2 * lid}
      style={[styles.layer, { top: -lid }]}
    >
      {[0.08, 0.78].map(left => (
        <Rect
          key={left}
          x={width * left}
          y={height - CORNER}
          width={width * 0.14}
          height={CORNER + 1.6 * lid}
          rx={RIM}
          fill={paint.shade}
        />
      ))}
      <Rect
        width={width}
        height={lid + height}
        rx={CORNER}
        fill={paint.shade}
      />
      <Rect
        width={width}
        height={lid + height - 4}
        rx={CORNER}
        fill={paint.wood}
      />
      {lid > 0 && (
        <>
          <Rect y={lid} width={width} height={3} fill={paint.shade} />
          {[0.3, 0.7].map(across => (
            <Horns
              key={across}
              color={colors.sun}
              transform={`translate(${width * across} ${lid / 2}) rotate(90) scale(${lid / 32})`}
            />
          ))}
        </>
      )}
      {[wing / 2 + 1, width - wing / 2 - 1].map(x => (
        <Horns
          key={x}
          color={colors.sun}
          transform={`translate(${x} ${lid + height / 2}) scale(${Math.min(wing / 32, height / 150)})`}
        />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({ layer: { position: 'absolute' } });

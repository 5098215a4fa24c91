import type { Size } from '@unaga/core';
import { onCircle } from '@unaga/core/exercises/geometry';
import { GAPS } from '@unaga/core/exercises/processing-speed/glimpse';
import { range } from 'es-toolkit';
import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { lineThrough } from '../parts/paths';

const CENTRE = { x: 0, y: 0 };
const DUSK = '#5B8FCB';
const WOOD = '#D9582B';
const GILT = '#FFE9A0';

/** Lines from one radius to another, on a ring 100 wide. */
const rays = (count: number, from: number, to: number) =>
  range(count)
    .map(ray =>
      [from, to].map(reach => onCircle(CENTRE, reach, (ray + 0.5) / count)),
    )
    .map(lineThrough)
    .join('');

const poles = rays(40, 48, 130);
const spokes = rays(GAPS, 20, 48);

/** The crown of a ger seen from below, as wide as the shorter side. */
export const RoofRing = memo(
  ({ width, height, spoked }: Size & { spoked: boolean }) => (
    <Svg width={width} height={height}>
      <G
        transform={`translate(${width / 2} ${height / 2}) scale(${Math.min(width, height) / 100})`}
      >
        <Path d={poles} stroke="#F3C08F" strokeWidth={2} />
        <Circle
          r={spoked ? 47.5 : 42}
          fill={DUSK}
          stroke={WOOD}
          strokeWidth={spoked ? 4 : 13}
        />
        <Circle
          r={spoked ? 47.5 : 42}
          fill="none"
          stroke={GILT}
          strokeWidth={spoked ? 1 : 2.5}
          strokeDasharray={[2, 4.6]}
          strokeLinecap="round"
        />
        {spoked && (
          <>
            <Path d={spokes} stroke={WOOD} strokeWidth={1.8} />
            <Circle r={20} fill="none" stroke={WOOD} strokeWidth={2.4} />
          </>
        )}
      </G>
    </Svg>
  ),
);

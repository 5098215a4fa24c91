import type { Size } from '@unaga/core';
import { memo } from 'react';
import Svg from 'react-native-svg';
import { lattice } from '../parts/paths';
import { Strokes } from './face/Strokes';

const SLAT_GAP = 44;

/** The inside of a ger, with a painted shelf of height `shelf` along the bottom. */
function Wall({ width, height, shelf }: Size & { shelf: number }) {
  const slats = lattice({ width, height }, SLAT_GAP);
  const step = shelf * 0.4;
  const meander = `h${step}v${-step}h${step * 2}v${step}h${step}`.repeat(
    Math.ceil(width / step / 4),
  );
  return (
    <Svg width={width} height={height} aria-hidden>
      <Strokes
        of={[
          ['#FFF6E3', `M0 0H${width}V${height}H0z`],
          ['#F3E0BC', slats, 4],
          ['#D9622B', `M0 ${height - shelf}H${width}V${height}H0z`],
          ['#FFD66B', `M0 ${height - shelf * 0.3}${meander}`, shelf * 0.11],
        ]}
      />
    </Svg>
  );
}

export const LatticeWall = memo(Wall);

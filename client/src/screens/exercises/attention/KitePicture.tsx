import type { Kite } from '@unaga/core/exercises/attention/findThemAll';
import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../../theme';
import { Inked, inkStyles, shapePaths } from '../parts/Figure';

export const KitePicture = memo(
  ({ shape, ink, tail, size }: Kite & { size: number }) => (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <G transform="rotate(24 50 50) translate(17 1) scale(0.66)">
        {tail === 'bow' ? (
          <>
            <Path
              d="M50 80v36q0 18 12 28"
              fill="none"
              stroke={colors.text}
              strokeWidth={4}
              strokeLinecap="round"
            />
            <Path
              d="M30 104l40 24v-24l-40 24z"
              fill={colors.card}
              stroke={colors.text}
              strokeWidth={4}
              strokeLinejoin="round"
            />
          </>
        ) : (
          <Path
            d="M50 84q-16 14-14 28t-12 24M50 84q16 14 14 28t12 24M50 84q-4 20 0 32t0 28"
            fill="none"
            stroke={inkStyles[ink].edge}
            strokeWidth={6}
            strokeLinecap="round"
          />
        )}
        <Inked outline={shapePaths[shape]} ink={ink} />
      </G>
    </Svg>
  ),
);

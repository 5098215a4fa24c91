import type {
  SortCard,
  SortRule,
} from '@unaga/core/exercises/flexibility/sortingGame';
import { memo } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { colors } from '../../../theme';
import { Inked, inkStyles, shapePaths } from '../parts/Figure';
import { PlainShape } from '../parts/PlainShape';
import { Cluster, Daub, Dots } from './features';

/** A rule leaves only its own feature on the card. */
type CardLook = SortRule | 'behind' | 'full';

const BACKING = 'M10 0h80q10 0 10 10v80q0 10-10 10H10Q0 100 0 90V10Q0 0 10 0z';

function faceOf({ ink, shape, count }: SortCard, look: CardLook) {
  const outline = (
    <Cluster count={1}>
      <PlainShape shape={shape} />
    </Cluster>
  );
  switch (look) {
    case 'ink':
      return <Daub ink={ink} />;
    case 'shape':
      return outline;
    case 'count':
      return <Dots count={count} />;
    case 'behind':
      return (
        <>
          <Inked outline={BACKING} ink={ink} />
          {outline}
        </>
      );
    case 'full':
      return (
        <Cluster count={count}>
          <Inked outline={shapePaths[shape]} ink={ink} />
        </Cluster>
      );
  }
}

export const Card = memo(
  ({ card, look, size }: { card: SortCard; look: CardLook; size: number }) => (
    <Svg width={size} height={size} viewBox="-10 -10 120 120">
      <Rect
        x={-8}
        y={-8}
        width={116}
        height={116}
        rx={17}
        fill={colors.card}
        stroke="#D8C3A0"
        strokeWidth={2}
      />
      {faceOf(card, look)}
    </Svg>
  ),
);

const SIGN = { width: 156, height: 72 };
export const SIGN_BORDER_COLOR = '#E8703A';
const signShapes = ['circle', 'triangle', 'square'] as const;
const rainbow = ['red', 'yellow', 'green', 'blue'] as const;
const boards = { ink: colors.card, shape: '#3B4A66', count: colors.childDeep };

const emblems = {
  ink: rainbow.map((ink, band) => (
    <Path
      key={ink}
      d={`M${34 + band * 9} 59a${44 - band * 9} ${43 - band * 9} 0 0 1 ${88 - band * 18} 0`}
      fill="none"
      stroke={inkStyles[ink].fill}
      strokeWidth={9.4}
    />
  )),
  shape: signShapes.map((shape, place) => (
    <Path
      key={shape}
      d={shapePaths[shape]}
      transform={`translate(${14 + place * 43} 15) scale(.42)`}
      fill={colors.card}
    />
  )),
  count: (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path
        d="M20 22h28v28H20zM64 22h28v28H64zM108 22h28v28h-28z"
        fill={colors.card}
        stroke={colors.card}
        strokeWidth={9}
      />
      <Path
        d="M34 36h.1M71 29h.1M85 43h.1M122 28h.1M114 43h.1M130 43h.1"
        stroke={colors.text}
        strokeWidth={10}
      />
    </G>
  ),
};

/** Each rule has a board of its own, so that a change shows from the corner of the eye. */
export const RuleSign = memo(
  ({ rule, scale }: { rule: SortRule; scale: number }) => (
    <Svg
      width={SIGN.width * scale}
      height={SIGN.height * scale}
      viewBox={`0 0 ${SIGN.width} ${SIGN.height}`}
    >
      <Rect
        x={3}
        y={3}
        width={SIGN.width - 6}
        height={SIGN.height - 6}
        rx={18}
        fill={boards[rule]}
        stroke={SIGN_BORDER_COLOR}
        strokeWidth={6}
      />
      {emblems[rule]}
    </Svg>
  ),
);

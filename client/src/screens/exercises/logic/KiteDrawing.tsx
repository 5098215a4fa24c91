import type { Ink, Shape } from '@unaga/core/exercises/figures';
import type { Kite } from '@unaga/core/exercises/logic/kites';
import type { OddOneOut } from '@unaga/core/exercises/logic/oddOneOut';
import { range } from 'es-toolkit';
import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../../theme';
import { Inked, shapePaths } from '../parts/Figure';
import { PlainShape } from '../parts/PlainShape';

export const KITE = { width: 100, height: 180 };

type Reasons = OddOneOut['reasons'];

const FADED = 0.14;
const STRINGS =
  'M50 50V112M50 52Q13 72 13 94V164q0 9-8 13M50 52Q87 72 87 94V164q0 9-8 13';
const SPARS = 'M50 2V86M4 44H96';

const [LEFT, RIGHT] = [13, 87];

const bowsOn = (x: number, from: number, to: number) =>
  range(from, to)
    .map(bow => `M${x - 10} ${91 + bow * 15}l20 10v-10l-20 10z`)
    .join('');

/** The bows that make the point: both tails' on one for a total, and only the spare ones for a gap. */
function tellingBows([left, right]: Kite['bows'], reasons: Reasons | null) {
  if (!reasons || reasons.includes('bows') || reasons.includes('sameBows')) {
    return bowsOn(LEFT, 0, left) + bowsOn(RIGHT, 0, right);
  }
  if (reasons.includes('bowTotal')) {
    return bowsOn(LEFT, 0, left + right);
  }
  return reasons.includes('bowGap') ? bowsOn(RIGHT, left, right) : null;
}

interface PartProps {
  part: 'sail' | 'charm';
  shape: Shape;
  ink: Ink;
  reasons: Reasons | null;
}

function Part({ part, shape, ink, reasons }: PartProps) {
  const tells = (...wanted: Reasons) =>
    !reasons || wanted.some(reason => reasons.includes(reason));
  const byShape = tells(`${part}Shape`, 'sameShape');

  if (tells(`${part}Ink`, 'sameInk')) {
    return <Inked outline={shapePaths[byShape ? shape : 'circle']} ink={ink} />;
  }
  return byShape ? (
    <PlainShape shape={shape} />
  ) : (
    <Path d={shapePaths[shape]} fill={colors.quiet} fillOpacity={FADED} />
  );
}

interface Props {
  kite: Kite;
  scale: number;
  /** Once given, everything else about the kite fades. */
  reasons: Reasons | null;
}

export const KiteDrawing = memo(({ kite, scale, reasons }: Props) => {
  const bows = tellingBows(kite.bows, reasons);

  return (
    <Svg
      width={KITE.width * scale}
      height={KITE.height * scale}
      viewBox={`0 0 ${KITE.width} ${KITE.height}`}
    >
      <Path
        d={STRINGS}
        fill="none"
        stroke={colors.quiet}
        strokeOpacity={bows ? 0.7 : FADED}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
      <Path
        d={SPARS}
        stroke="#A9744A"
        strokeOpacity={reasons ? FADED : 1}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      {reasons?.includes('bowGap') && (
        <Path
          d={bowsOn(LEFT, 0, kite.bows[0]) + bowsOn(RIGHT, 0, kite.bows[0])}
          fill={colors.quiet}
          fillOpacity={2 * FADED}
        />
      )}
      {bows !== null && (
        <Path
          d={bows}
          fill={colors.parentAccent}
          stroke={colors.parent}
          strokeWidth={1.6}
          strokeLinejoin="round"
        />
      )}
      <G transform="translate(8 2) scale(0.84)">
        <Part
          part="sail"
          shape={kite.sailShape}
          ink={kite.sailInk}
          reasons={reasons}
        />
      </G>
      <G transform="translate(26 89) scale(0.48)">
        <Part
          part="charm"
          shape={kite.charmShape}
          ink={kite.charmInk}
          reasons={reasons}
        />
      </G>
    </Svg>
  );
});

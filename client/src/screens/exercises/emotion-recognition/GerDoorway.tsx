import { memo } from 'react';
import Svg from 'react-native-svg';
import { oval } from '../parts/paths';
import { Strokes } from './face/Strokes';

/** The ger is wider than a phone, which shows its middle. Its two door leaves are square. */
export const GER = { width: 380, wall: 146, leaf: 120, sill: 12 };

const PAINT = '#EE7433';
const DARK_PAINT = '#C8501E';
const GOLD = '#FFD66B';

function Front({ scale, roof }: { scale: number; roof: number }) {
  const crown = 12 - roof;
  return (
    <Svg
      width={GER.width * scale}
      height={(GER.wall + roof) * scale}
      viewBox={`-190 ${-roof} 380 ${GER.wall + roof}`}
      aria-hidden
    >
      <Strokes
        of={[
          ['#2D374822', oval(0, 138, 190, 8)],
          ['#FFFDF7', 'M-174 8H174V136Q0 146-174 136z'],
          ['#C9B79A', 'M-173 48Q0 58 173 48M-173 94Q0 104 173 94', 2.5],
          [PAINT, `M-34 ${crown + 2}Q0 ${crown - 20} 34 ${crown + 2}z`],
          [
            '#F1E6D2',
            `M-184 14Q-120 ${crown * 0.6} -36 ${crown}H36Q120 ${crown * 0.6} 184 14Q0 26-184 14z`,
          ],
          [
            '#4C8FD6',
            `M-36 ${crown + 2}H36M-22 ${crown + 2}L-88 6M22 ${crown + 2}L88 6M-181 14Q0 26 181 14`,
            5,
          ],
          [DARK_PAINT, 'M-130 140V6q0-6 6-6H124q6 0 6 6V140z'],
          [GOLD, `M-120 10${'h4v-6h8v6h4'.repeat(15)}`, 1.6],
          ['#FFF1CF', 'M-120 14H120V134H-120z'],
        ]}
      />
    </Svg>
  );
}

function Leaf({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="-60 -60 120 120" aria-hidden>
      <Strokes
        of={[
          [PAINT, 'M-60-60H60V60H-60z'],
          [DARK_PAINT, 'M-46-48H48V48H-46zM-59-58V58', 2.5],
          [
            GOLD,
            'M-31 0L-10-21L11 0L-10 21zM-9 0L12-21L33 0L12 21zM-38-26v-14h14v8h-6M40-26v-14H26v8h6M-38 26v14h14v-8h-6M40 26v14H26v-8h6',
            3,
          ],
          [GOLD, oval(-52.5, 0, 3.5)],
        ]}
      />
    </Svg>
  );
}

export const GerFront = memo(Front);
export const DoorLeaf = memo(Leaf);

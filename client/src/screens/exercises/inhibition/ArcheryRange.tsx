import { range } from 'es-toolkit';
import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { moods } from '../../../components/scenery/moods';
import { Cloud, MountainRange } from '../../../components/scenery/parts';
import { FieldPanel } from '../../../player/views/FieldPanel';
import { colors } from '../../../theme';
import { Greenery } from '../parts/Greenery';

/** Where the target's track meets the line of the shot, in field units. */
export const MARK = { x: 198, y: 140 };

const pennantColors = ['#2F7DE1', colors.sun, '#E5484D'];
const pennantsOf = (color: number) =>
  range(color * 22, 304, 66)
    .map(x => `M${x} 14h18l-9 16z`)
    .join('');

export const Range = memo(({ scale }: { scale: number }) => (
  <FieldPanel scale={scale} color={colors.sky}>
    <Cloud x={70} y={52} scale={0.6} palette={moods.day} />
    <MountainRange x={0} y={104} scale={0.76} palette={moods.day} />
    <Path d="M0 108q90-16 170-4t134-4v292H0z" fill={moods.day.farHill} />
    <Path d="M0 214q130-26 304-4v182H0z" fill={colors.hill} />
    <Path d={`M${MARK.x - 22} 168h44l62 224H${MARK.x - 84}z`} fill="#EFDDB5" />
    <Path d="M0 14h304" stroke={colors.quiet} strokeWidth={1.5} />
    {pennantColors.map((fill, color) => (
      <Path key={fill} d={pennantsOf(color)} fill={fill} />
    ))}
    <Path
      d={`M0 ${MARK.y}h304M12 ${MARK.y - 8}v52M292 ${MARK.y - 8}v52`}
      stroke="#A06A3B"
      strokeWidth={7}
      strokeLinecap="round"
    />
    <Greenery at="34,262 78,244 70,330 30,356 280,250 284,300" />
  </FieldPanel>
));

export const Bow = memo(
  ({ scale, drawn }: { scale: number; drawn: boolean }) => (
    <FieldPanel scale={scale}>
      <Path
        d={`M${MARK.x} 84V268`}
        stroke={colors.text}
        strokeWidth={2.5}
        strokeDasharray="7 7"
        strokeLinecap="round"
      />
      <Path
        d={`M${MARK.x - 72} 334L${MARK.x} ${drawn ? 372 : 334}L${MARK.x + 72} 334`}
        fill="none"
        stroke={colors.quiet}
        strokeWidth={2}
      />
      <Path
        d={`M${MARK.x - 82} 328q10 12 22-4c20-30 40-22 60-16 20-6 40-14 60 16q12 16 22 4`}
        fill="none"
        stroke="#8A4B26"
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d={`M${MARK.x - 8} 307h16`}
        stroke="#2F7DE1"
        strokeWidth={12}
        strokeLinecap="round"
      />
    </FieldPanel>
  ),
);

/** Points up, with its tip at the top edge. */
export const Arrow = memo(({ size }: { size: number }) => (
  <Svg width={size} height={size} viewBox="0 0 100 100">
    <Path d="M50 70l10 10v18l-10-8-10 8V80z" fill="#E5484D" />
    <Path d="M50 10v86" stroke="#5C3A1E" strokeWidth={4} />
    <Path d="M50 0q9 10 6 18H44q-3-8 6-18z" fill={colors.text} />
  </Svg>
));

const rings = [
  [50, '#1B529B'],
  [44, colors.card],
  [31, '#E5484D'],
  [15, colors.sun],
] as const;

export const Butt = memo(({ size }: { size: number }) => (
  <Svg width={size} height={size} viewBox="0 0 100 100">
    {rings.map(([ring, fill]) => (
      <Circle key={ring} cx={50} cy={50} r={ring} fill={fill} />
    ))}
  </Svg>
));

import { range } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { squareAt } from '../../../player/views/Field';
import { FieldPanel } from '../../../player/views/FieldPanel';
import { colors } from '../../../theme';
import { MeadowGround } from '../parts/Meadow';
import { StageBackdrop, type StageBounds } from '../parts/StageBackdrop';

/** Where the target's track meets the line of the shot, in field units. */
export const MARK = { x: 198, y: 140 };

const pennantColors = ['#2F7DE1', colors.sun, '#E5484D'];
const PENNANT_GAP = 22;

function Pennants({ bounds: { left, right, top } }: { bounds: StageBounds }) {
  const y = top / 2 + 22;
  const createPennantPath = (colorIndex: number) =>
    range(
      Math.floor(left) + colorIndex * PENNANT_GAP,
      Math.ceil(right),
      pennantColors.length * PENNANT_GAP,
    )
      .map(x => `M${x} ${y}h18l-9 16z`)
      .join('');

  return (
    <>
      <Path
        d={`M${left} ${y}H${right}`}
        stroke={colors.quiet}
        strokeWidth={1.5}
      />
      {pennantColors.map((fill, colorIndex) => (
        <Path key={fill} d={createPennantPath(colorIndex)} fill={fill} />
      ))}
    </>
  );
}

export const Range = memo(() => (
  <StageBackdrop>
    {({ bounds, palette }) => (
      <>
        <MeadowGround bounds={bounds} palette={palette} />
        <Path
          d={`M${MARK.x - 22} 168h44L${MARK.x + 110} ${bounds.bottom}h-220z`}
          fill="#EFDDB5"
        />
        <Pennants bounds={bounds} />
        <Path
          d={`M${bounds.left} ${MARK.y}H${bounds.right}M12 ${MARK.y - 8}v52M292 ${MARK.y - 8}v52`}
          stroke="#A06A3B"
          strokeWidth={7}
          strokeLinecap="round"
        />
      </>
    )}
  </StageBackdrop>
));

const festivalPictures = [
  { name: 'ger', x: 36, y: 66, size: 54 },
  { name: 'ger', x: 90, y: 62, size: 42 },
  { name: 'horse', x: 272, y: 66, size: 36 },
] as const;

export const FestivalCamp = memo(({ scale }: { scale: number }) =>
  festivalPictures.map(({ name, size, ...center }) => (
    <View key={center.x} style={squareAt(center, size, scale)}>
      <Picture name={name} size={size * scale} />
    </View>
  )),
);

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

import type { PictureName, Size } from '@unaga/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { moods } from '../../../components/scenery/moods';
import { Flower, Tuft } from '../../../components/scenery/parts';
import { squareAt } from '../../../player/views/Field';
import { colors, radius } from '../../../theme';

export const SEESAW: Size = { width: 304, height: 176 };

const SEAT_SIZE = 104;
const seats = [
  { x: 78, y: 70 },
  { x: 226, y: 70 },
];
const PIVOT_Y = 130;

/** Of each pair, one sits on a light ground and the other on a dark one. */
const grounds: Partial<Record<PictureName, string>> = {
  sun: '#BFE6FF',
  'crescent-moon': '#2F3F73',
  fire: '#6B2B2B',
  snowflake: '#E4F8FB',
  snail: '#FFF1BF',
  rocket: '#4A3585',
  elephant: '#FFE1E6',
  'lady-beetle': '#7CC47F',
};

export const Medal = memo(
  ({ name, size }: { name: PictureName; size: number }) => (
    <View
      style={[
        styles.medal,
        { width: size, height: size, backgroundColor: grounds[name] },
      ]}
    >
      <Picture name={name} size={size * 0.72} />
    </View>
  ),
);

const boxOf = (scale: number) => ({
  width: SEESAW.width * scale,
  height: SEESAW.height * scale,
});
const viewBox = `0 0 ${SEESAW.width} ${SEESAW.height}`;

const Trestle = memo(({ scale }: { scale: number }) => (
  <Svg {...boxOf(scale)} viewBox={viewBox} style={styles.layer}>
    <Ellipse cx={152} cy={164} rx={112} ry={12} fill="#F3E2BC" />
    <Ellipse cx={152} cy={168} rx={40} ry={5} fill={colors.track} />
    <Tuft x={22} y={172} scale={1} palette={moods.day} />
    <Tuft x={272} y={160} scale={1} palette={moods.day} />
    <Flower x={288} y={169} scale={1} palette={moods.day} />
    <Path
      d="M152 130l20 34h-40z"
      fill="#A06A3B"
      stroke="#A06A3B"
      strokeWidth={10}
      strokeLinejoin="round"
    />
  </Svg>
));

const Plank = memo(({ scale }: { scale: number }) => (
  <Svg {...boxOf(scale)} viewBox={viewBox}>
    <Path
      d={`M34 ${PIVOT_Y}h236`}
      stroke="#E8703A"
      strokeWidth={12}
      strokeLinecap="round"
    />
    <Circle cx={152} cy={PIVOT_Y} r={4} fill={colors.tileYellow} />
    <Circle
      cx={seats[1].x}
      cy={seats[1].y}
      r={SEAT_SIZE / 2 - 3}
      fill={colors.card}
      fillOpacity={0.6}
      stroke={colors.quiet}
      strokeWidth={3}
      strokeDasharray="7 7"
    />
    <Path
      d="M139 62h26m-7-7 7 7-7 7M165 82h-26m7-7-7 7 7 7"
      fill="none"
      stroke={colors.quiet}
      strokeWidth={4}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
));

interface Props {
  rider: PictureName | null;
  partner: PictureName | null;
  scale: number;
}

/** A rider tips it, and only its opposite brings it level. */
export function Seesaw({ rider, partner, scale }: Props) {
  const tilt = rider && !partner ? '-7deg' : '0deg';
  const tipping = useAnimatedStyle(() => ({
    transform: [
      { rotate: withSpring(tilt, { damping: 9, stiffness: 220, mass: 0.6 }) },
    ],
  }));

  return (
    <View style={boxOf(scale)}>
      <Trestle scale={scale} />
      <Animated.View style={[styles.plank, tipping]}>
        <Plank scale={scale} />
        {rider && (
          <View style={squareAt(seats[0], SEAT_SIZE, scale)}>
            <Medal name={rider} size={SEAT_SIZE * scale} />
          </View>
        )}
        {partner && (
          <Pop style={squareAt(seats[1], SEAT_SIZE, scale)}>
            <Medal name={partner} size={SEAT_SIZE * scale} />
          </Pop>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  plank: { transformOrigin: '50% 74%' },
  medal: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
  },
});

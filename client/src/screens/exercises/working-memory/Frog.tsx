import type { Point } from '@unaga/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { squareAt } from '../../../player/views/Field';
import { alongRoute, useSteps } from '../../../player/views/motion';
import { colors } from '../../../theme';

const HOP_MS = 340;
const HOP_HEIGHT = 34;
/** The frog is this small where it starts. */
const START_SIZE = 46;
const SKIN = '#5CC95F';
const LIMBS = '#3BA548';

const hindLegs = {
  folded: 'M20 80Q42 52 40 68q-2 10-12 18h14',
  stretched: 'M14 76l18 13-3 18 9 5',
};
const bothSides = [1, -1].map(side => `translate(50 0) scale(${side} 1)`);
const limb = {
  fill: 'none',
  stroke: LIMBS,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

const Legs = memo(
  ({ pose, size }: { pose: keyof typeof hindLegs; size: number }) => (
    <Svg width={size} height={size * 1.3} viewBox="0 0 100 130">
      {bothSides.map(side => (
        <Path
          key={side}
          transform={side}
          d={hindLegs[pose]}
          strokeWidth={11}
          {...limb}
        />
      ))}
    </Svg>
  ),
);

const Body = memo(({ size }: { size: number }) => (
  <Svg width={size} height={size} viewBox="0 0 100 100">
    <Ellipse cx={50} cy={66} rx={26} ry={23} fill={SKIN} />
    <Ellipse cx={50} cy={73} rx={15} ry={15} fill="#E9F8C4" />
    <Ellipse cx={50} cy={39} rx={34} ry={21} fill={SKIN} />
    {bothSides.map(side => (
      <G key={side} transform={side}>
        <Path d="M19 65l-5 22h6" strokeWidth={8} {...limb} />
        <Circle cx={18} cy={20} r={13} fill={SKIN} />
        <Circle cx={18} cy={20} r={9} fill={colors.card} />
        <Circle cx={17} cy={21} r={5} fill={colors.text} />
        <Ellipse cx={24} cy={43} rx={5} ry={3.5} fill="#FFA8A8" />
      </G>
    ))}
    <Path d="M36 42q14 12 28 0" strokeWidth={3} {...limb} stroke="#1F6B32" />
  </Svg>
));

interface Props {
  /** Where it starts, and every place it has hopped to since. */
  route: Point[];
  size: number;
  scale: number;
}

export function Frog({ route, size, scale }: Props) {
  const hops = useSteps(route.length - 1, HOP_MS);

  const hopping = useAnimatedStyle(() => {
    const { x, y, stride } = alongRoute(route, hops.value);
    const height = Math.sin(Math.PI * (hops.value % 1));
    const grown = START_SIZE + (size - START_SIZE) * Math.min(hops.value, 1);
    return {
      transform: [
        { translateX: x * scale },
        { translateY: (y - HOP_HEIGHT * height - grown * 0.16) * scale },
        { rotate: `${(height * stride.x) / 8}deg` },
        { scale: (grown / size) * (1 + 0.25 * height) },
      ],
    };
  });
  const inAir = useAnimatedStyle(() => ({
    opacity: hops.value % 1 > 0 ? 1 : 0,
  }));
  const landed = useAnimatedStyle(() => ({
    opacity: hops.value % 1 > 0 ? 0 : 1,
  }));

  return (
    <Animated.View
      style={[squareAt({ x: 0, y: 0 }, size, scale), styles.frog, hopping]}
    >
      <Animated.View style={[styles.part, inAir]}>
        <Legs pose="stretched" size={size * scale} />
      </Animated.View>
      <Animated.View style={[styles.part, landed]}>
        <Legs pose="folded" size={size * scale} />
      </Animated.View>
      <View>
        <Body size={size * scale} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Above a stone that is raised to mark an outcome.
  frog: { zIndex: 2, pointerEvents: 'none' },
  part: { position: 'absolute' },
});

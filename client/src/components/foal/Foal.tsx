import { type ComponentProps, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';
import { FoalBody, FoalTail } from './FoalBody';
import { FoalHead } from './FoalHead';
import { CANVAS, type FoalPose, type Joint, pinnedAt, stances } from './poses';
import { useFoalMotion } from './useFoalMotion';

export type { FoalPose };

// React Native reads only whole numbers in a transformOrigin string.
const percent = (units: number) => `${Math.round((units / CANVAS) * 100)}%`;

interface LayerProps {
  size: number;
  joint?: Joint;
  motion?: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
}

/** A part in a view of its own, so that moving it never redraws the vector. */
function Layer({ size, joint = [0, 0, 0], motion, children }: LayerProps) {
  const transformOrigin = `${percent(joint[0])} ${percent(joint[1])}`;
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { transformOrigin }, motion]}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${CANVAS} ${CANVAS}`}>
        <G transform={pinnedAt(joint)}>{children}</G>
      </Svg>
    </Animated.View>
  );
}

interface Props {
  pose: FoalPose;
  size: number;
  facing?: 'left' | 'right';
  /** Turns motion off, for when a child must concentrate. */
  still?: boolean;
}

function PosedFoal({ pose, size, facing = 'right', still = false }: Props) {
  const stance = stances[pose];
  const motion = useFoalMotion(pose, size, still);
  return (
    <View
      aria-hidden
      style={[
        styles.box,
        { width: size, height: size },
        facing === 'left' && styles.mirrored,
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, motion.whole]}>
        <Layer size={size} joint={stance.tail} motion={motion.tail}>
          <FoalTail />
        </Layer>
        <Layer size={size}>
          <FoalBody stance={stance} />
        </Layer>
        <Layer size={size} joint={stance.head} motion={motion.head}>
          <FoalHead eyes={stance.eyes} mouth={stance.mouth} />
        </Layer>
      </Animated.View>
    </View>
  );
}

/** The mascot, in a square box with its hooves on the bottom edge. */
export const Foal = memo(PosedFoal);

const styles = StyleSheet.create({
  box: { pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});

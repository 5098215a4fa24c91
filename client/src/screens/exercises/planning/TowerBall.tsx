import type { Ink } from '@unaga/core/exercises/figures';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useFlourish } from '../../../player/views/motion';
import { Figure } from '../parts/Figure';

interface Props {
  ink: Ink;
  size: number;
  left: number;
  bottom: number;
  /** How high it flies between pegs. */
  clearance: number;
  /** How high it jumps for joy; 0 until the towers match. */
  jump: number;
}

const LEG = { duration: 160 };

export const TowerBall = memo(
  ({ ink, size, left, bottom, clearance, jump }: Props) => {
    const x = useSharedValue(left);
    const y = useSharedValue(bottom);
    const lastLeft = useRef(left);
    const joy = useFlourish(jump > 0, 1100);

    useEffect(() => {
      x.value = withTiming(left, LEG);
      y.value =
        left === lastLeft.current
          ? withTiming(bottom, LEG)
          : withSequence(withTiming(clearance, LEG), withTiming(bottom, LEG));
      lastLeft.current = left;
    }, [left, bottom, clearance, x, y]);

    const placed = useAnimatedStyle(() => {
      const bounce = interpolate(
        joy.value,
        [0, 0.3, 0.6, 0.85, 0.95, 1],
        [0, 0, 1, 0, 0.3, 0],
      );
      return {
        transform: [
          { translateX: x.value },
          { translateY: -y.value - jump * bounce },
        ],
      };
    });

    return (
      <Animated.View style={[styles.ball, placed]}>
        <Figure shape="circle" ink={ink} size={size} />
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({
  ball: { position: 'absolute', left: 0, bottom: 0, pointerEvents: 'none' },
});

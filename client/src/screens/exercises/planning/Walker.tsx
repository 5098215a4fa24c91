import type { Point } from '@unaga/core';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

export const WALK_MS = 360;

export const lineThrough = (points: readonly Point[]) =>
  `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;

interface Props {
  /** In dp. As it grows, the walker follows it to its end. */
  trail: readonly Point[];
  size: number;
  children: ReactNode;
}

export function Walker({ trail, size, children }: Props) {
  const last = trail.length - 1;
  const walked = useSharedValue(0);

  useEffect(() => {
    walked.value = withTiming(last, { duration: WALK_MS });
  }, [last, walked]);

  const placed = useAnimatedStyle(() => {
    const step = Math.min(walked.value, last);
    const from = trail[Math.floor(step)];
    const to = trail[Math.ceil(step)];
    return {
      transform: [
        { translateX: from.x + (to.x - from.x) * (step % 1) - size / 2 },
        { translateY: from.y + (to.y - from.y) * (step % 1) - size / 2 },
      ],
    };
  });

  return (
    <Animated.View style={[styles.walker, placed]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  walker: { position: 'absolute', zIndex: 2, pointerEvents: 'none' },
});

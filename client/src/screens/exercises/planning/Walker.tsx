import type { Point } from '@unaga/core';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { alongRoute } from '../../../player/views/motion';

export const WALK_MS = 360;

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
    const { x, y } = alongRoute(trail, walked.value);
    return {
      transform: [{ translateX: x - size / 2 }, { translateY: y - size / 2 }],
    };
  });

  return (
    <Animated.View style={[styles.walker, placed]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  walker: { position: 'absolute', zIndex: 2, pointerEvents: 'none' },
});

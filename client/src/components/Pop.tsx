import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

interface Props {
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Springs in when it mounts. */
export function Pop({ delayMs = 0, style, children }: Props) {
  const scale = useSharedValue(0);

  useEffect(() => {
    scale.value = withDelay(
      delayMs,
      withSpring(1, { damping: 13, stiffness: 280, mass: 0.6 }),
    );
  }, [delayMs, scale]);

  const growing = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));
  return <Animated.View style={[style, growing]}>{children}</Animated.View>;
}

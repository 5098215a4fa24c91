import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

interface Props {
  open: boolean;
  /** The share of its width that shows when it stands open. */
  edge: number;
  style: ViewStyle;
  children: ReactNode;
}

/** A door or a cover that swings on its left side. */
export function Hinged({ open, edge, style, children }: Props) {
  const swung = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(open ? edge : 1, { duration: 200 }) }],
  }));
  return (
    <Animated.View style={[style, styles.leaf, swung]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ leaf: { transformOrigin: 'left' } });

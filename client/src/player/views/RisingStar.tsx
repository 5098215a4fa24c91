import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { Picture } from '../../components/Picture';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useFlourish } from './motion';

export function RisingStar({ picture }: { picture: 'star' | 'sparkles' }) {
  const size = useIsTablet() ? 60 : 36;
  const progress = useFlourish(true, 320);
  const rising = useAnimatedStyle(() => ({
    transform: [
      { translateY: -18 * progress.value },
      { scale: interpolate(progress.value, [0, 0.6, 1], [0.2, 1.25, 1]) },
      { rotate: `${15 * progress.value}deg` },
    ],
  }));

  return (
    <Animated.View style={[styles.star, rising]}>
      <Picture name={picture} size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  star: { position: 'absolute', top: 4, right: 0, pointerEvents: 'none' },
});

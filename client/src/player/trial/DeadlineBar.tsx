import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radius, space } from '../../theme';
import { usePlayer } from '../context';
import { useTaskClock } from '../views/motion';

export function DeadlineBar({ ms }: { ms: number }) {
  const { band } = usePlayer();
  const elapsed = useTaskClock('running', ms);
  const shrinking = useAnimatedStyle(() => ({
    transform: [{ scaleX: 1 - elapsed.value / ms }],
  }));

  return (
    <View testID="deadline" style={styles.track}>
      <Animated.View
        style={[styles.bar, band === 'teen' && styles.firm, shrinking]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: 0,
    left: space.large,
    right: space.large,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderRadius: radius.round, backgroundColor: colors.card },
  firm: { backgroundColor: colors.violet },
});

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { colors, radius, shadows } from '../../theme';
import { usePlayer } from '../context';

const shrinkKeyframes = css.keyframes({
  from: { transform: [{ scaleX: 1 }] },
  to: { transform: [{ scaleX: 0 }] },
});

function ShrinkingBar({ ms }: { ms: number }) {
  const { band } = usePlayer();
  const backgroundColor = band === 'teen' ? colors.violet : colors.childDeep;

  return (
    <View testID="deadline" style={styles.track}>
      <Animated.View
        style={[animatedStyles.bar, { backgroundColor, animationDuration: ms }]}
      />
    </View>
  );
}

export const DeadlineBar = memo(ShrinkingBar);

const animatedStyles = css.create({
  bar: {
    height: 6,
    transformOrigin: 'left',
    borderRadius: radius.round,
    animationName: shrinkKeyframes,
    animationTimingFunction: 'linear',
    animationFillMode: 'forwards',
  },
});

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: -2,
    left: '24%',
    right: '24%',
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
});

import { useCallback, useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { colors, radius } from '../../theme';
import { useTrialControls } from '../trial/context';
import { RisingStar } from './RisingStar';

interface Props {
  id: string | number;
  label: string;
  /** The touch area: its size, and its place if it is not in a flow. */
  style: StyleProp<ViewStyle>;
  /** The corner radius of the ring that marks an outcome; null for no ring. */
  ring?: number | null;
  children?: ReactNode;
}

const ringColors = {
  right: colors.right,
  shown: colors.right,
  wrong: colors.amberDeep,
  noted: colors.violet,
};
const screenReaderActions = [{ name: 'activate' }];

/** Anything that a child taps to answer. It answers on touch, not on release. */
export function Target({
  id,
  label,
  style,
  ring = radius.card,
  children,
}: Props) {
  const { open, marked, outcome, nudgeCount, tap, views } = useTrialControls();
  const name = String(id);
  const isOpen = open.has(name);
  const mark = marked === name ? outcome : null;
  const scale = useSharedValue(1);
  const shift = useSharedValue(0);

  useEffect(() => {
    if (mark === 'right') {
      scale.value = withSequence(
        withTiming(1.12, { duration: 110 }),
        withSpring(1, { damping: 9, stiffness: 260, mass: 0.6 }),
      );
    } else if (mark === 'wrong') {
      shift.value = withSequence(
        ...[-7, 7, -4, 0].map(to => withTiming(to, { duration: 85 })),
      );
    }
  }, [mark, scale, shift]);

  useEffect(() => {
    if (isOpen && nudgeCount > 0) {
      scale.value = withSequence(
        ...[1.08, 0.97, 1.08, 1].map(to => withTiming(to, { duration: 200 })),
      );
    }
  }, [isOpen, nudgeCount, scale]);

  const reacting = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.value }, { scale: scale.value }],
  }));

  const register = useCallback(
    (view: View | null) => {
      if (view) {
        views.set(name, view);
      } else {
        views.delete(name);
      }
    },
    [views, name],
  );

  function answer() {
    scale.value = 0.94;
    scale.value = withTiming(1, { duration: 160 });
    tap(name);
  }

  return (
    <View
      ref={register}
      testID={`target/${name}`}
      accessible
      role="button"
      aria-label={label}
      aria-disabled={!isOpen}
      accessibilityActions={screenReaderActions}
      onAccessibilityAction={isOpen ? answer : undefined}
      onStartShouldSetResponder={() => isOpen}
      onResponderGrant={answer}
      style={[style, mark !== null && styles.raised]}
    >
      <Animated.View style={[styles.content, reacting]}>
        {children}
        {mark !== null && ring !== null && (
          <View
            style={[
              styles.ring,
              { borderRadius: ring, borderColor: ringColors[mark] },
            ]}
          />
        )}
      </Animated.View>
      {mark === 'right' && <RisingStar picture="star" />}
      {mark === 'noted' && <RisingStar picture="sparkles" />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  raised: { zIndex: 1 },
  ring: { position: 'absolute', inset: 2, borderWidth: 4 },
});

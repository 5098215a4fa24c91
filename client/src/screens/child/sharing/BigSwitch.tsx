import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { colors, radius, shadows } from '../../../theme';

const SPRING = { damping: 18, stiffness: 260, mass: 0.6 };
const RIM = 3;
const INSET = 5;

interface Props {
  label: string;
  on: boolean;
  height: number;
  onPress(): void;
}

/** An open eye for seen and a crossed one for hidden, so that it needs no reading. */
export function BigSwitch({ label, on, height, onPress }: Props) {
  const width = height * 1.9;
  const knob = height - 2 * (RIM + INSET);
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(on ? width - height : 0, SPRING) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={onPress}
      style={({ pressed }) => [
        styles.track,
        { width, height },
        on && styles.on,
        pressed && styles.pressed,
      ]}
    >
      <Animated.View style={sliding}>
        <View style={[styles.knob, { width: knob, height: knob }]}>
          <Icon
            name={on ? 'eye' : 'eye-off'}
            size={knob * 0.56}
            color={on ? 'childDeep' : 'quiet'}
          />
        </View>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: INSET,
    borderWidth: RIM,
    borderRadius: radius.round,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.line,
  },
  on: { borderColor: colors.childDeep, backgroundColor: colors.child },
  pressed: { transform: [{ scale: 0.96 }] },
  knob: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});

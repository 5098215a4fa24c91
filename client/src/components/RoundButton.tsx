import { Pressable, StyleSheet } from 'react-native';
import { colors, MIN_TOUCH, radius, shadows } from '../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  size?: number;
  fill?: keyof typeof colors;
  color?: keyof typeof colors;
}

export function RoundButton({
  icon,
  label,
  onPress,
  size = MIN_TOUCH,
  fill = 'card',
  color = 'text',
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { width: size, height: size, backgroundColor: colors[fill] },
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={size * 0.54} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    boxShadow: shadows.card,
  },
  pressed: { opacity: 0.85, transform: [{ scale: 0.94 }] },
});

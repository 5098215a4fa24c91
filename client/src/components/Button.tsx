import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { colors, MIN_TOUCH, radius, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const tones = {
  main: { fill: colors.parent, ink: 'onDark' },
  soft: { fill: colors.parentTint, ink: 'parentDeep' },
  danger: { fill: colors.card, ink: 'error' },
  link: { fill: 'transparent', ink: 'parentDeep' },
  plain: { fill: 'transparent', ink: 'text' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  tone?: keyof typeof tones;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  tone = 'main',
  icon,
  busy = false,
}: Props) {
  const { fill, ink } = tones[tone];
  const isLink = tone === 'link';
  const isLargeText = useIsLargeText();

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isLink && styles.link,
        tone === 'danger' && styles.danger,
        isLargeText && styles.narrowPadding,
        { backgroundColor: fill },
        (pressed || busy) && styles.pressed,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon &&
        !isLargeText && <Icon name={icon} size={isLink ? 20 : 22} color={ink} />
      )}
      <Text
        variant={isLink || isLargeText ? 'label' : 'strong'}
        color={ink}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingVertical: space.small,
    paddingHorizontal: space.inset,
    borderRadius: radius.card,
  },
  link: {
    flexShrink: 1,
    minHeight: MIN_TOUCH,
    paddingHorizontal: space.small,
  },
  danger: { borderWidth: 2, borderColor: colors.error },
  narrowPadding: { paddingHorizontal: space.small },
  pressed: { opacity: 0.7 },
  label: { flexShrink: 1 },
});

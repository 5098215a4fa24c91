import { Pressable, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { colors, radius, shadows, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const styles = StyleSheet.create({
  key: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    paddingVertical: space.small,
    paddingHorizontal: space.inset,
    borderRadius: radius.header,
    borderBottomWidth: 7,
  },
  filled: { borderColor: colors.childEdge, backgroundColor: colors.child },
  outlined: {
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  short: { minHeight: 64, borderRadius: radius.card },
  wide: {
    flex: 1,
    alignSelf: 'stretch',
    gap: space.small,
    paddingHorizontal: space.small,
  },
  narrow: { width: '31%', alignSelf: 'stretch', paddingHorizontal: space.tiny },
  stacked: { flexDirection: 'column', gap: 0 },
  pressed: { transform: [{ translateY: 3 }, { scale: 0.985 }], opacity: 0.9 },
  disc: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  label: { flexShrink: 1 },
});

/** `primary` and `secondary` span a column. One `rowPrimary` and one `rowSecondary` share a `Row`. */
const variants = {
  primary: {
    keyStyle: styles.filled,
    hasDisc: true,
    textVariant: 'heading',
    maxFontScale: 1.4,
  },
  secondary: {
    keyStyle: StyleSheet.flatten([styles.outlined, styles.short]),
    hasDisc: false,
    textVariant: 'strong',
    maxFontScale: 1.4,
  },
  rowPrimary: {
    keyStyle: StyleSheet.flatten([styles.filled, styles.wide]),
    hasDisc: true,
    textVariant: 'heading',
    maxFontScale: 1.2,
  },
  rowSecondary: {
    keyStyle: StyleSheet.flatten([
      styles.outlined,
      styles.narrow,
      styles.stacked,
    ]),
    hasDisc: false,
    textVariant: 'label',
    maxFontScale: 1.2,
  },
} as const;

interface Props {
  icon: IconName;
  label: string;
  variant?: keyof typeof variants;
  /** For a child who cannot read: the label is left to screen readers. */
  wordless?: boolean;
  onPress(): void;
}

/** The thick key that a child presses to go on. */
export function BigKey({
  icon,
  label,
  variant = 'primary',
  wordless = false,
  onPress,
}: Props) {
  const { keyStyle, hasDisc, textVariant, maxFontScale } = variants[variant];
  const isLabelBelowDisc = useIsLargeText() && hasDisc;

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.key,
        keyStyle,
        isLabelBelowDisc && styles.stacked,
        pressed && styles.pressed,
      ]}
    >
      <View style={hasDisc && styles.disc}>
        <Icon
          name={icon}
          size={hasDisc || wordless ? 34 : 26}
          color="childDeep"
        />
      </View>
      {!wordless && (
        <Text
          variant={textVariant}
          centered
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

import { Pressable, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { colors, radius, shadows, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  /** For a child who cannot read: the label is left to screen readers. */
  wordless?: boolean;
  /** The smaller, white key beside a main one. */
  quiet?: boolean;
  /** Takes an equal share of a row, with the label under the icon. */
  inRow?: boolean;
  onPress(): void;
}

/** The thick key that a child presses to go on. */
export function BigKey({
  icon,
  label,
  wordless = false,
  quiet = false,
  inRow = false,
  onPress,
}: Props) {
  const isCompact = !wordless && (quiet || inRow);
  const isStacked = useIsLargeText() && !quiet;

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.key,
        quiet && styles.quiet,
        isStacked && styles.stacked,
        inRow && styles.inRow,
        pressed && styles.pressed,
      ]}
    >
      <View style={!quiet && !isCompact && styles.disc}>
        <Icon
          name={icon}
          size={isCompact ? 26 : 34}
          color={isCompact && !quiet ? 'text' : 'childDeep'}
        />
      </View>
      {!wordless && (
        <Text
          variant={isCompact ? 'strong' : 'heading'}
          centered={inRow || isStacked}
          maxFontSizeMultiplier={inRow ? 1.2 : 1.4}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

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
    borderColor: colors.childEdge,
    backgroundColor: colors.child,
  },
  quiet: {
    minHeight: 64,
    borderWidth: 2,
    borderBottomWidth: 6,
    borderRadius: radius.card,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  stacked: { flexDirection: 'column', gap: 0 },
  inRow: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: 96,
    flexDirection: 'column',
    gap: 0,
    paddingHorizontal: space.small,
    borderRadius: radius.header,
  },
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

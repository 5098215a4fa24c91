import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, MIN_TOUCH, radius, shadows, space } from '../theme';
import { Text } from './Text';

/** Below this window width, divided by the font scale, the segments use smaller text before they wrap. */
const COMPACT_BELOW_WIDTH = 340;

interface Props<Value> {
  label: string;
  options: { value: Value; text: string; label?: string }[];
  chosen: string;
  onChoose(value: Value): void;
}

export function Segments<Value extends string>({
  label,
  options,
  chosen,
  onChoose,
}: Props<Value>) {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < COMPACT_BELOW_WIDTH;

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Pressable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === chosen}
          onPress={() => onChoose(option.value)}
          style={({ pressed }) => [
            styles.segment,
            pressed && styles.pressed,
            option.value === chosen && styles.chosen,
          ]}
        >
          <Text
            variant={isCompact ? 'label' : 'strong'}
            color={option.value === chosen ? 'onDark' : 'text'}
            centered
            maxFontSizeMultiplier={1.5}
          >
            {option.text}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.header,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH + space.tiny,
    minHeight: MIN_TOUCH,
    justifyContent: 'center',
    paddingHorizontal: space.tiny,
    borderRadius: radius.header,
    borderWidth: space.tiny,
    borderColor: colors.card,
  },
  pressed: { backgroundColor: colors.line },
  chosen: { backgroundColor: colors.text },
});

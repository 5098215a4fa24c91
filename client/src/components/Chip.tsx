import type { PictureName } from '@unaga/core';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { colors, MIN_TOUCH, radius, space } from '../theme';
import { Picture } from './Picture';
import { Text } from './Text';

interface Props {
  text: string;
  picture?: PictureName;
  chosen: boolean;
  onPress(): void;
  style?: ViewStyle;
}

/** One choice of a radio group. */
export function Chip({ text, picture, chosen, onPress, style }: Props) {
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        pressed && styles.pressed,
        chosen && styles.chosen,
        style,
      ]}
    >
      {picture && <Picture name={picture} size={22} />}
      <Text
        variant="strong"
        maxFontSizeMultiplier={1.4}
        color={chosen ? 'parentDeep' : 'text'}
      >
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.gap,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.line },
  chosen: { borderColor: colors.parent, backgroundColor: colors.parentTint },
});

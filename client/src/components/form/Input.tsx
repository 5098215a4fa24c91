import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, maxFontScales, radius, space } from '../../theme';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid: boolean;
}

export function Input({ invalid, style, onBlur, ...rest }: Props) {
  const [focused, setFocused] = useState(false);

  return (
    <TextInput
      autoCorrect={false}
      maxFontSizeMultiplier={maxFontScales.body}
      placeholderTextColor={colors.quiet}
      onFocus={() => setFocused(true)}
      onBlur={event => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    width: '100%',
    minHeight: 52,
    paddingHorizontal: space.gap,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 17,
  },
  focused: {
    borderColor: colors.text,
    outlineColor: colors.text,
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
});

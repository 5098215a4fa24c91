import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, maxFontScales, type } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  color?: keyof typeof colors;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered = false,
  style,
  ...rest
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        type[variant],
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });

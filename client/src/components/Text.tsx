import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, maxFontScales, type } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  color?: keyof typeof colors;
  centered?: boolean;
}

/** Inserts a zero-width space, so that a long email address wraps before its `@` and not at an arbitrary letter. */
const addEmailBreak = (text: string) => text.replace('@', '\u200B@');

export function Text({
  variant = 'body',
  color = 'text',
  centered = false,
  style,
  children,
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
    >
      {typeof children === 'string' && !rest.selectable
        ? addEmailBreak(children)
        : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });

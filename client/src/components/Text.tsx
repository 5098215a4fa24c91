import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, maxFontScales, type } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  color?: keyof typeof colors;
  centered?: boolean;
}

/** Inserts zero-width spaces, so that a long address wraps before an `@` or a `/` and not at an arbitrary letter. */
const addAddressBreaks = (text: string) => text.replace(/\b[@/]/g, '\u200B$&');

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
        ? addAddressBreaks(children)
        : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });

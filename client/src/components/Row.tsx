import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme';

export function Row({
  gap = 'gap',
  style,
  ...rest
}: ViewProps & { gap?: keyof typeof space }) {
  return <View style={[styles.row, { gap: space[gap] }, style]} {...rest} />;
}

/** Takes whatever room is left in a row or a column. */
export function Fill({ style, ...rest }: ViewProps) {
  return <View style={[styles.fill, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});

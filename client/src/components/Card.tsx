import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadows, space } from '../theme';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.inset,
    padding: space.inset,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});

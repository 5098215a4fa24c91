import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../theme';

/** A card's footer: link buttons below a divider. */
export function CardActions({ style, ...rest }: ViewProps) {
  return <View style={[styles.actions, style]} {...rest} />;
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});

import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';

/** The ways from Child home to the family, each a HomeTile: Chat, then Sharing. */
export function FamilyTiles() {
  return <View style={styles.tiles} />;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.gap },
});

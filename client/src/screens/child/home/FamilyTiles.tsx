import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { ChatTile } from '../../chat/ChatTile';
import { SharingTile } from '../sharing/SharingTile';

/** The ways from Child home to the family, each a HomeTile: Chat, then Sharing. */
export function FamilyTiles() {
  return (
    <View style={styles.tiles}>
      <ChatTile />
      <SharingTile />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.gap },
});

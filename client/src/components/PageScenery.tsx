import { StyleSheet, View } from 'react-native';
import { radius } from '../theme';
import { AutoSizer } from './AutoSizer';
import { Steppe } from './Steppe';

const MIN_SCENERY_HEIGHT = 160;

/** Fills the height that a page's content leaves, without making the page scroll. */
export function PageScenery() {
  return (
    <View style={styles.frame}>
      <AutoSizer>
        {size => size.height >= MIN_SCENERY_HEIGHT && <Steppe {...size} />}
      </AutoSizer>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
  },
});

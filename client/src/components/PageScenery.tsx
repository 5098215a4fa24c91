import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../theme';
import { Steppe } from './Steppe';

const MIN_SCENERY_HEIGHT = 160;

/** Fills the height that a page's content leaves, without making the page scroll. */
export function PageScenery() {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  return (
    <View
      style={styles.frame}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {height >= MIN_SCENERY_HEIGHT && (
        <View style={StyleSheet.absoluteFill}>
          <Steppe width={width} height={height} />
        </View>
      )}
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

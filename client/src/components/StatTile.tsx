import type { PictureName } from '@unaga/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { colors, radius, space } from '../theme';
import { Picture } from './Picture';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  picture: PictureName;
  value: string;
  caption: string;
  fill: keyof typeof colors;
}

export function StatTile({ picture, value, caption, fill }: Props) {
  const flexBasis = useIsLargeText() ? '100%' : 0;

  return (
    <View
      accessible
      style={[styles.tile, { flexBasis, backgroundColor: colors[fill] }]}
    >
      <Row gap="tiny" style={styles.figure}>
        <Picture name={picture} size={22} />
        <Text variant="heading">{value}</Text>
      </Row>
      <Text variant="caption">{caption}</Text>
    </View>
  );
}

/** A row of `StatTile`s, which wraps to a column under large text. */
export function StatTiles({ children }: { children: ReactNode }) {
  return (
    <Row gap="small" style={styles.tiles}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    alignSelf: 'stretch',
    paddingVertical: space.small,
    paddingHorizontal: space.gap,
    borderRadius: radius.small,
  },
  figure: { flexWrap: 'wrap' },
});

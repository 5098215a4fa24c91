import type { PictureName } from '@unaga/core';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';
import { Picture } from './Picture';
import { Fill, Row } from './Row';
import { Text } from './Text';

interface Props {
  picture: PictureName;
  value: string;
  caption: string;
  fill: keyof typeof colors;
}

export function StatTile({ picture, value, caption, fill }: Props) {
  return (
    <Fill accessible style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Row gap="tiny" style={styles.figure}>
        <Picture name={picture} size={22} />
        <Text variant="heading">{value}</Text>
      </Row>
      <Text variant="caption">{caption}</Text>
    </Fill>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'stretch',
    paddingVertical: space.small,
    paddingHorizontal: space.gap,
    borderRadius: radius.small,
  },
  figure: { flexWrap: 'wrap' },
});

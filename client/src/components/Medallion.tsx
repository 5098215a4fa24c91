import type { PictureName } from '@unaga/core';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme';
import { Picture } from './Picture';

interface Props {
  picture: PictureName;
  size: number;
  fill?: keyof typeof colors;
}

/** A picture on a disc. */
export function Medallion({ picture, size, fill = 'tileYellow' }: Props) {
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors[fill] },
      ]}
    >
      <Picture name={picture} size={Math.round(size * 0.66)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});

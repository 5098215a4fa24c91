import type { PictureName } from '@unaga/core';
import { StyleSheet, View } from 'react-native';
import { AvatarPin } from '../../../components/AvatarPin';
import { Text } from '../../../components/Text';
import { colors, fonts, radius, space } from '../../../theme';

interface Props {
  nickname: string;
  avatar: PictureName;
  time: string;
  stale: boolean;
}

/** Its text keeps one size, since a marker's is fixed. The list says the same at any size. */
export function NamedPin({ nickname, avatar, time, stale }: Props) {
  const line = {
    variant: 'caption',
    numberOfLines: 1,
    allowFontScaling: false,
  } as const;

  return (
    <View collapsable={false} style={styles.pin}>
      <View style={styles.tag}>
        <Text {...line} color={stale ? 'quiet' : 'text'} style={styles.name}>
          {nickname}
        </Text>
        <Text {...line} color="quiet" style={styles.time}>
          {time}
        </Text>
      </View>
      <AvatarPin avatar={avatar} width={44} grey={stale} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: 104,
    height: 92,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  tag: {
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: space.small,
    borderWidth: 1,
    borderRadius: radius.small,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  name: { fontFamily: fonts.bold },
  time: { marginTop: -space.tiny, fontSize: 11 },
});

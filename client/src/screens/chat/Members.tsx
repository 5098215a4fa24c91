import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Medallion } from '../../components/Medallion';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { colors, radius } from '../../theme';

const SIZE = 38;

/** Who is in the chat, as overlapping avatars. `edge` is the colour behind them. */
export function Members({ edge }: { edge: keyof typeof colors }) {
  const { t } = useTranslation();
  const places = useWindowDimensions().width < 360 ? 4 : 5;
  const members = useAppSelector(state => state.chat.thread?.members);
  if (!members) {
    return null;
  }

  const shown =
    members.length > places ? members.slice(0, places - 1) : members;
  const ring = [styles.ring, { borderColor: colors[edge] }];
  return (
    <View
      accessible
      role="img"
      aria-label={t('chat.members', {
        names: members.map(({ name }) => name).join(', '),
      })}
      style={styles.members}
    >
      {shown.map(({ id, avatar }) => (
        <View key={id} style={ring}>
          <Medallion picture={avatar} size={SIZE} fill="card" />
        </View>
      ))}
      {shown !== members && (
        <View style={ring}>
          <Text variant="caption" allowFontScaling={false}>
            +{members.length - shown.length}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  members: { flexDirection: 'row' },
  ring: {
    width: SIZE + 4,
    height: SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -8,
    borderWidth: 2,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
});

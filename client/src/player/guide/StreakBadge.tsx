import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pop } from '../../components/Pop';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../theme';

const MIN_VISIBLE_STREAK = 3;

interface Props {
  /** The number of consecutive right answers. */
  streak: number;
  style?: StyleProp<ViewStyle>;
}

export function StreakBadge({ streak, style }: Props) {
  const { t } = useTranslation();

  if (streak < MIN_VISIBLE_STREAK) {
    return null;
  }
  return (
    <Pop style={style}>
      <View
        accessible
        role="img"
        aria-label={t('player.streak', { streak })}
        style={styles.badge}
      >
        <Icon name="check-bold" size={13} color="onDark" />
        <Text variant="label" color="onDark" maxFontSizeMultiplier={1.1}>
          {streak}
        </Text>
      </View>
    </Pop>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.small,
    borderRadius: radius.round,
    backgroundColor: colors.right,
  },
});

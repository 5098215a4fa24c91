import type { ChildCard } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import { Medallion } from '../../../components/Medallion';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import { useParentNavigation } from '../../../navigation/routes';
import { colors, radius, space } from '../../../theme';

/** At font scale 1. */
const MIN_TILE_WIDTH = 80;

/** Today's progress of every child, since only one child's card fits on a phone's screen. */
export function FamilyOverview({ cards }: { cards: ChildCard[] }) {
  const { t } = useTranslation();
  const navigation = useParentNavigation();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <Card style={styles.card}>
      {cards.map(({ id, nickname, avatar, skills, today }) => (
        <Pressable
          key={id}
          role="button"
          onPress={() => navigation.navigate('ChildDetail', { childId: id })}
          style={({ pressed }) => [
            styles.tile,
            { flexBasis },
            pressed && styles.pressed,
          ]}
        >
          <ProgressRing
            size={60}
            strokeWidth={5}
            progress={today.activeSeconds / (today.targetMin * 60)}
          >
            <Medallion
              picture={avatar}
              size={46}
              fill={today.completed ? 'tileGreen' : 'tileYellow'}
            />
          </ProgressRing>
          <Text variant="label" numberOfLines={1}>
            {nickname}
          </Text>
          <Text
            variant="caption"
            color={today.completed ? 'childDeep' : 'quiet'}
            centered
          >
            {skills
              ? t('parent.dashboard.minutesOfTarget', {
                  minutes: Math.floor(today.activeSeconds / 60),
                  targetMin: today.targetMin,
                })
              : t('parent.dashboard.testPending')}
          </Text>
        </Pressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.tiny },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.small,
    paddingHorizontal: space.tiny,
    borderRadius: radius.card,
  },
  pressed: { backgroundColor: colors.line },
});

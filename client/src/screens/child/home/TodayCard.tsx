import type { PlannedExercise } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Card } from '../../../components/Card';
import { Fill } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';
import { SkillTile } from '../SkillTile';
import { MinutesRing } from './MinutesRing';

interface Props {
  seconds: number;
  targetMin: number;
  completed: boolean;
  plan: PlannedExercise[];
  played: number;
}

export function TodayCard({
  seconds,
  targetMin,
  completed,
  plan,
  played,
}: Props) {
  const { t } = useTranslation();
  const tileSize = useSafeAreaFrame().width < 360 ? 32 : 42;

  return (
    <Card style={styles.card}>
      <MinutesRing seconds={seconds} targetMin={targetMin} />
      <Fill style={styles.beside}>
        {completed && (
          <Text variant="strong" color="childDeep">
            {t('child.home.completed')}
          </Text>
        )}
        <View role="list" aria-label={t('child.home.plan')} style={styles.plan}>
          {plan.map(({ skillKey }, place) => (
            <View
              key={place}
              accessible
              role="listitem"
              aria-label={
                place < played
                  ? t('child.home.played', { skill: t(`skills.${skillKey}`) })
                  : t(`skills.${skillKey}`)
              }
            >
              <SkillTile
                skill={skillKey}
                size={tileSize}
                badge={place < played ? 'check-bold' : null}
              />
            </View>
          ))}
        </View>
      </Fill>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: space.gap,
  },
  beside: { gap: space.small },
  plan: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
});

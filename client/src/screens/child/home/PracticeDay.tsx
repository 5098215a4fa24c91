import {
  dayTotal,
  nextSteppeGift,
  offersExtraRound,
  planSession,
  type BySkill,
  type SkillLevel,
} from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BigKey } from '../../../components/BigKey';
import { Card } from '../../../components/Card';
import { Medallion } from '../../../components/Medallion';
import { Fill } from '../../../components/Row';
import { SkillList } from '../../../components/SkillList';
import { Text } from '../../../components/Text';
import { useChildProfile } from '../../../store/hooks';
import { space } from '../../../theme';
import { usePractice } from '../usePractice';
import { FamilyTiles } from './FamilyTiles';
import { PlanTiles } from './PlanTiles';
import { TodayCard } from './TodayCard';

export function PracticeDay({
  skills,
  onPlay,
}: {
  skills: BySkill<SkillLevel>;
  onPlay(): void;
}) {
  const { t } = useTranslation();
  const { child } = useChildProfile();
  const { practice, today, age, band, play } = usePractice();
  const { seconds, targetMin, completed } = dayTotal(
    practice.progress.sessions,
    today,
  );
  const session = practice.session?.date === today ? practice.session : null;
  const { completedDays } = practice.progress.streak;
  const gift = nextSteppeGift(completedDays);
  const start = () => play() && onPlay();

  return (
    <>
      <TodayCard
        seconds={seconds}
        targetMin={targetMin ?? child.dailyTargetMin}
        completed={completed}
      >
        <PlanTiles
          plan={
            session?.plan ?? (completed ? [] : planSession(skills, age, today))
          }
          playedCount={session?.results.length ?? 0}
          showsNames={band === 'teen'}
        />
      </TodayCard>
      {!completed && (
        <BigKey icon="play" label={t('child.home.practise')} onPress={start} />
      )}
      {offersExtraRound(practice, today) && (
        <BigKey
          quiet
          icon="play-circle"
          label={t('child.extraRound')}
          onPress={start}
        />
      )}
      <FamilyTiles />
      {gift && (
        <Card accessible style={styles.gift}>
          <Medallion picture={gift.picture} size={52} fill="tileGreen" />
          <Fill>
            <Text variant="strong">{t('child.home.nextGift')}</Text>
            <Text variant="caption" color="quiet">
              {t('child.home.daysToGift', { count: gift.days - completedDays })}
            </Text>
          </Fill>
        </Card>
      )}
      {band === 'teen' && (
        <Card>
          <Text role="heading" variant="heading">
            {t('child.home.levels')}
          </Text>
          <SkillList
            skills={skills}
            noteFor={key =>
              t('child.home.best', { level: skills[key].bestLevel })
            }
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gift: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: space.gap,
  },
});

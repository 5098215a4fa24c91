import {
  dayTotal,
  nextSteppeGift,
  offersExtraRound,
  planSession,
  type BySkill,
  type SkillLevel,
} from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { BigKey } from '../../../components/BigKey';
import { Card } from '../../../components/Card';
import { SkillList } from '../../../components/SkillList';
import { Text } from '../../../components/Text';
import { useChildProfile } from '../../../store/hooks';
import { GiftCard } from '../GiftCard';
import { usePractice } from '../usePractice';
import { FamilyTiles } from './FamilyTiles';
import { PlanList } from './PlanList';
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
  const plan =
    session?.plan ?? (completed ? [] : planSession(skills, age, today));
  const playedCount = session?.results.length ?? 0;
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
        {band === 'teen' ? (
          <PlanList plan={plan} playedCount={playedCount} skills={skills} />
        ) : (
          <PlanTiles plan={plan} playedCount={playedCount} />
        )}
      </TodayCard>
      {!completed && (
        <BigKey icon="play" label={t('child.home.practise')} onPress={start} />
      )}
      {offersExtraRound(practice, today) && (
        <BigKey
          variant="secondary"
          icon="play-circle"
          label={t('child.extraRound')}
          onPress={start}
        />
      )}
      <FamilyTiles />
      {gift && (
        <GiftCard
          picture={gift.picture}
          title={t('child.home.nextGift')}
          note={t('child.home.daysToGift', {
            count: gift.days - completedDays,
          })}
        />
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

import {
  bandForAge,
  dayTotal,
  giftEarnedAt,
  offersExtraRound,
  streakOn,
} from '@unaga/core';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BigKey } from '../../../components/BigKey';
import { Card } from '../../../components/Card';
import { Fill, Row } from '../../../components/Row';
import { ScenicPage } from '../../../components/ScenicPage';
import { Text } from '../../../components/Text';
import type { ChildProps } from '../../../navigation/routes';
import { space } from '../../../theme';
import { GiftCard } from '../GiftCard';
import { OwnSteppe } from '../home/OwnSteppe';
import { StatPill } from '../StatPill';
import { usePractice } from '../usePractice';
import { GiftReveal } from './GiftReveal';
import { PlayedExercises } from './PlayedExercises';
import { useCelebration } from './useCelebration';

const MAX_FLAME_COUNT = 7;

export function SummaryScreen({ navigation }: ChildProps<'Summary'>) {
  const { t } = useTranslation();
  const { practice, today, age, play } = usePractice();
  const { session, progress } = practice;
  const band = bandForAge(session?.age ?? age);
  const wordless = band === 'little';
  const streak = streakOn(progress.streak, today);
  const flameCount = wordless ? Math.min(streak, MAX_FLAME_COUNT) : 1;
  const minutes = Math.floor(dayTotal(progress.sessions, today).seconds / 60);
  const { completedDays } = progress.streak;
  const gift = giftEarnedAt(completedDays);
  const isAfterExtraRound = session?.plan.at(-1)?.reason === 'extraRound';
  useCelebration(`child.say.sessionDone.${band}`, band);

  return (
    <ScenicPage
      renderScenery={size => (
        <>
          <OwnSteppe
            {...size}
            band={band}
            pose="cheering"
            completedDays={completedDays}
          />
          {gift && !isAfterExtraRound && (
            <GiftReveal {...size} picture={gift.picture} />
          )}
        </>
      )}
      bar={
        <>
          {!wordless && (
            <StatPill
              pictures={['stopwatch']}
              value={t('child.summary.minutes', { minutes })}
              label={`${t('common.minutesToday')}: ${minutes}`}
            />
          )}
          <Fill />
          <StatPill
            pictures={range(flameCount).map(() => 'fire')}
            value={wordless ? undefined : streak}
            label={t('child.streakLabel', { count: streak })}
          />
        </>
      }
      footer={
        <Row gap="small">
          {offersExtraRound(practice, today) && (
            <BigKey
              variant="rowSecondary"
              icon="play-circle"
              label={t('child.extraRound')}
              wordless={wordless}
              onPress={() => play() && navigation.replace('Session')}
            />
          )}
          <BigKey
            variant="rowPrimary"
            icon="home"
            label={t('child.summary.stop')}
            wordless={wordless}
            onPress={navigation.goBack}
          />
        </Row>
      }
    >
      {session && (
        <Card style={styles.results}>
          {!wordless && (
            <Text
              role="heading"
              variant="strong"
              centered
              maxFontSizeMultiplier={1.6}
            >
              {t('child.summary.title')}
            </Text>
          )}
          <PlayedExercises session={session} band={band} />
        </Card>
      )}
      {gift && (
        <GiftCard
          picture={gift.picture}
          title={t('child.summary.gift')}
          note={t(`pictures.${gift.picture}`)}
          wordless={wordless}
        />
      )}
    </ScenicPage>
  );
}

const styles = StyleSheet.create({
  results: { gap: space.small, padding: space.gap },
});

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
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { Fill, Row } from '../../../components/Row';
import { ScenicPage } from '../../../components/ScenicPage';
import { StatTile, StatTiles } from '../../../components/StatTile';
import { Text } from '../../../components/Text';
import type { ChildProps } from '../../../navigation/routes';
import { colors, radius, space } from '../../../theme';
import { OwnSteppe } from '../home/OwnSteppe';
import { usePractice } from '../usePractice';
import { PlayedExercises } from './PlayedExercises';
import { useCelebration } from './useCelebration';

const MOST_FLAMES = 7;
const RESULT_ROW_HEIGHT = 48;

export function SummaryScreen({ navigation }: ChildProps<'Summary'>) {
  const { t } = useTranslation();
  const { practice, today, age, play } = usePractice();
  const { session, progress } = practice;
  const band = bandForAge(session?.age ?? age);
  const reads = band !== 'little';
  const streak = streakOn(progress.streak, today);
  const gift = giftEarnedAt(progress.streak.completedDays);
  useCelebration(`child.say.sessionDone.${band}`, band);

  return (
    <ScenicPage
      contentHeight={
        reads ? 370 + RESULT_ROW_HEIGHT * (session?.results.length ?? 0) : 430
      }
      renderScenery={size => (
        <OwnSteppe
          {...size}
          band={band}
          pose="cheering"
          completedDays={progress.streak.completedDays}
        />
      )}
      bar={
        !reads && (
          <Row
            accessible
            role="img"
            aria-label={t('child.streakLabel', { count: streak })}
            gap="tiny"
            style={styles.flames}
          >
            {range(Math.min(streak, MOST_FLAMES)).map(day => (
              <Picture key={day} name="fire" size={28} />
            ))}
          </Row>
        )
      }
      footer={
        <Row gap="small">
          {offersExtraRound(practice, today) && (
            <BigKey
              quiet
              inRow
              icon="play-circle"
              label={t('child.extraRound')}
              wordless={!reads}
              onPress={() => play() && navigation.replace('Session')}
            />
          )}
          <BigKey
            inRow
            icon="home"
            label={t('child.summary.stop')}
            wordless={!reads}
            onPress={navigation.goBack}
          />
        </Row>
      }
    >
      {reads && (
        <>
          <Text role="heading" variant="heading" centered>
            {t('child.summary.title')}
          </Text>
          <StatTiles>
            <StatTile
              picture="fire"
              fill="tileYellow"
              value={t('common.days', { count: streak })}
              caption={t('common.streak')}
            />
            <StatTile
              picture="stopwatch"
              fill="tileGreen"
              value={String(
                Math.floor(dayTotal(progress.sessions, today).seconds / 60),
              )}
              caption={t('common.minutesToday')}
            />
          </StatTiles>
        </>
      )}
      {gift && (
        <Card
          accessible
          role="img"
          aria-label={t('child.summary.gift')}
          style={styles.gift}
        >
          <Picture name="wrapped-gift" size={36} />
          <Pop delayMs={700}>
            <Picture name={gift.picture} size={48} />
          </Pop>
          {reads ? (
            <Fill>
              <Text variant="strong">{t('child.summary.gift')}</Text>
            </Fill>
          ) : (
            <Picture name="sparkles" size={36} />
          )}
        </Card>
      )}
      {session && <PlayedExercises session={session} reads={reads} />}
    </ScenicPage>
  );
}

const styles = StyleSheet.create({
  flames: {
    padding: space.small,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  gift: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.small,
  },
});

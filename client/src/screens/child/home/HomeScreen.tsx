import { useIsFocused } from '@react-navigation/native';
import { dayTotal, settleDay, streakOn } from '@unaga/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSpokenLine } from '../../../audio/useSpokenLine';
import { Banner } from '../../../components/Banner';
import { SaveFailedBanner } from '../../../components/SaveFailedBanner';
import { ScenicPage } from '../../../components/ScenicPage';
import type { ChildProps } from '../../../navigation/routes';
import { useReminderPermission } from '../../../hooks/useReminderPermission';
import { useAppSelector, useChildProfile } from '../../../store/hooks';
import { selectSaveFailed } from '../../../store/storageStatus';
import { usePractice } from '../usePractice';
import { HomeBar } from './HomeBar';
import { OwnSteppe } from './OwnSteppe';
import { PracticeDay } from './PracticeDay';
import { TestInvitation } from './TestInvitation';

function Home({ navigation }: ChildProps<'Home'>) {
  const { t } = useTranslation();
  const { id } = useChildProfile();
  const { practice, today, band, apply, sync } = usePractice();
  const saveFailed = useAppSelector(selectSaveFailed);
  const uploadFailed = useAppSelector(
    state => state.practices[id]?.uploadFailed,
  );
  const { skills, streak, sessions } = practice.progress;

  const greeting = skills
    ? dayTotal(sessions, today).completed
      ? 'homeDone'
      : 'homePractise'
    : 'homeTest';
  useSpokenLine(band === 'teen' ? null : `child.say.${greeting}`, band);
  useReminderPermission(id);

  useEffect(() => {
    apply(settleDay);
    sync();
  }, [apply, sync, today]);

  return (
    <ScenicPage
      renderScenery={size => (
        <OwnSteppe {...size} band={band} completedDays={streak.completedDays} />
      )}
      bar={<HomeBar streak={streakOn(streak, today)} />}
    >
      <SaveFailedBanner reader="child" />
      {skills ? (
        <PracticeDay
          skills={skills}
          onPlay={() => navigation.navigate('Session')}
        />
      ) : (
        <TestInvitation onStart={() => navigation.navigate('PlacementTest')} />
      )}
      {uploadFailed && !saveFailed && (
        <Banner icon="cloud-off-outline" text={t('child.home.offline')} />
      )}
    </ScenicPage>
  );
}

/** Drawn only while in front, so that it costs nothing behind a game. */
export function HomeScreen(props: ChildProps<'Home'>) {
  return useIsFocused() && <Home {...props} />;
}

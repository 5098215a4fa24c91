import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSpokenLine } from '../../../audio/useSpokenLine';
import { BigKey } from '../../../components/BigKey';
import { FoalOnSteppe } from '../../../components/FoalOnSteppe';
import { ScenicPage } from '../../../components/ScenicPage';
import { Text } from '../../../components/Text';
import type { ChildProps } from '../../../navigation/routes';
import { useChildProfile } from '../../../store/hooks';
import { usePractice } from '../usePractice';
import { SessionPlayer } from './SessionPlayer';

/** Today's session, until midnight takes it away. */
export function SessionScreen({ navigation }: ChildProps<'Session'>) {
  const { t } = useTranslation();
  const { muted } = useChildProfile();
  const { practice, band, apply } = usePractice();
  const { session, progress } = practice;
  useSpokenLine(session || muted ? null : 'child.say.dayOver', band);

  // Leaving stops the game at once, although the screen takes a moment to go.
  if (!useIsFocused()) {
    return null;
  }
  if (session && progress.skills) {
    return (
      <SessionPlayer
        practice={practice}
        session={session}
        skills={progress.skills}
        apply={apply}
        onLeave={navigation.goBack}
        onFinish={() => navigation.replace('Summary')}
      />
    );
  }
  return (
    <ScenicPage
      renderScenery={size => <FoalOnSteppe {...size} pose="resting" dusk />}
      footer={
        <BigKey
          icon="home"
          label={t('child.goHome')}
          wordless={band === 'little'}
          onPress={navigation.goBack}
        />
      }
    >
      {band !== 'little' && (
        <Text variant="heading" centered>
          {t('child.say.dayOver')}
        </Text>
      )}
    </ScenicPage>
  );
}

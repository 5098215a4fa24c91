import { LEVEL_MAX } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { BigKey } from '../../../components/BigKey';
import { Card } from '../../../components/Card';
import { FoalOnSteppe } from '../../../components/FoalOnSteppe';
import { Radar } from '../../../components/Radar';
import { Fill } from '../../../components/Row';
import { ScenicPage } from '../../../components/ScenicPage';
import { SkillList } from '../../../components/SkillList';
import { Stars } from '../../../components/Stars';
import { Text } from '../../../components/Text';
import type { ChildProps } from '../../../navigation/routes';
import { space } from '../../../theme';
import { usePractice } from '../usePractice';
import { useCelebration } from './useCelebration';

/** Leaves room for the title and the skill list. */
const READER_RADAR_SIZE = 200;
const MAX_RADAR_SIZE = 400;

export function PlacementResultScreen({
  navigation,
}: ChildProps<'PlacementResult'>) {
  const { t } = useTranslation();
  const { width, height } = useSafeAreaFrame();
  const { practice, band } = usePractice();
  const { skills } = practice.progress;
  const reads = band !== 'little';
  const radarSize = Math.min(
    width - 72,
    reads ? Math.max(READER_RADAR_SIZE, width * 0.4) : height * 0.4,
    MAX_RADAR_SIZE,
  );
  useCelebration(`child.say.testDone.${band}`, band);

  return (
    <ScenicPage
      renderScenery={size => (
        <FoalOnSteppe {...size} pose="cheering" dusk={band === 'teen'} />
      )}
      bar={
        <Fill>
          <Stars count={3} size={40} />
        </Fill>
      }
      footer={
        <BigKey
          icon="home"
          label={t('child.goHome')}
          wordless={!reads}
          onPress={navigation.goBack}
        />
      }
    >
      {skills && (
        <Card style={styles.card}>
          {reads && (
            <Text role="heading" variant="heading" centered>
              {t('child.result.title')}
            </Text>
          )}
          <Radar skills={skills} size={radarSize} />
          {reads && (
            <>
              <SkillList skills={skills} />
              <Text variant="caption" color="quiet" centered>
                {t('child.result.note', { maxLevel: LEVEL_MAX })}
              </Text>
            </>
          )}
        </Card>
      )}
    </ScenicPage>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.small, padding: space.gap },
});

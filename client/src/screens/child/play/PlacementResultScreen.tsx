import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { BigKey } from '../../../components/BigKey';
import { Card } from '../../../components/Card';
import { FoalOnSteppe } from '../../../components/FoalOnSteppe';
import { Pop } from '../../../components/Pop';
import { Radar } from '../../../components/Radar';
import { Fill } from '../../../components/Row';
import { ScenicPage } from '../../../components/ScenicPage';
import { SkillList } from '../../../components/SkillList';
import { Stars } from '../../../components/Stars';
import { Text } from '../../../components/Text';
import type { ChildProps } from '../../../navigation/routes';
import { usePractice } from '../usePractice';
import { useCelebration } from './useCelebration';

/** The scenery, title, skill list and footer, which a reader should see without scrolling. */
const HEIGHT_WITHOUT_RADAR = 640;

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
    clamp(reads ? height - HEIGHT_WITHOUT_RADAR : height * 0.38, 210, 400),
  );
  useCelebration(`child.say.testDone.${band}`, band);

  return (
    <ScenicPage
      contentHeight={radarSize + (reads ? 470 : 200)}
      renderScenery={size => (
        <FoalOnSteppe {...size} pose="cheering" dusk={band === 'teen'} />
      )}
      bar={
        <Fill>
          <Stars count={3} size={46} />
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
      {reads && (
        <View>
          <Text role="heading" variant="heading" centered>
            {t('child.result.title')}
          </Text>
          <Text variant="caption" color="quiet" centered>
            {t('child.result.note')}
          </Text>
        </View>
      )}
      {skills && (
        <Card>
          <Pop delayMs={300}>
            <Radar skills={skills} size={radarSize} />
          </Pop>
          {reads && <SkillList skills={skills} />}
        </Card>
      )}
    </ScenicPage>
  );
}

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

export function PlacementResultScreen({
  navigation,
}: ChildProps<'PlacementResult'>) {
  const { t } = useTranslation();
  const { width, height } = useSafeAreaFrame();
  const { practice, band } = usePractice();
  const { skills } = practice.progress;
  const reads = band !== 'little';
  const radarSize = Math.min(width - 72, height * 0.38, 400);
  useCelebration(`child.say.testDone.${band}`, band);

  return (
    <ScenicPage
      contentHeight={radarSize + (reads ? 340 : 200)}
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
          <Text role="heading" variant="title" centered>
            {t('child.result.title')}
          </Text>
          <Text color="quiet" centered>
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

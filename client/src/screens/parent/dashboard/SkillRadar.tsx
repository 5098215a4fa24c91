import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import {
  getOuterLevel,
  hasMoved,
  Radar,
  radarStrokes,
  type SkillStandings,
} from '../../../components/Radar';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';

const legendEntries = [
  { labelKey: 'parent.dashboard.radarNow', stroke: radarStrokes.level },
  { labelKey: 'parent.dashboard.radarStart', stroke: radarStrokes.startLevel },
] as const;

/** The radar with its legend. */
export function SkillRadar({ skills }: { skills: SkillStandings }) {
  const { t } = useTranslation();
  const { width, height } = useSafeAreaFrame();

  return (
    <View style={styles.figure}>
      <Radar skills={skills} size={Math.min(width - 110, height * 0.38, 320)} />
      <View style={styles.legend}>
        {hasMoved(skills) &&
          legendEntries.map(({ labelKey, stroke }) => (
            <Row key={labelKey} gap="tiny">
              <Svg width={20} height={4}>
                <Path d="M0 2H20" {...stroke} />
              </Svg>
              <Text variant="caption" color="quiet">
                {t(labelKey)}
              </Text>
            </Row>
          ))}
        <Text variant="caption" color="quiet" centered>
          {t('parent.dashboard.radarKey', { level: getOuterLevel(skills) })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: space.small },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.gap,
  },
});

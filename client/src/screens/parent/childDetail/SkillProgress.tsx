import {
  bandForAge,
  chartPeriods,
  skillKeys,
  type ChartPeriod,
  type Child,
  type SkillKey,
} from '@unaga/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdaptiveRow } from '../../../components/AdaptiveRow';
import { Card } from '../../../components/Card';
import { Pending } from '../../../components/Pending';
import { Picture } from '../../../components/Picture';
import type { SkillStandings } from '../../../components/Radar';
import { RoundButton } from '../../../components/RoundButton';
import { Fill, Row } from '../../../components/Row';
import { Segments } from '../../../components/Segments';
import { Text } from '../../../components/Text';
import { useLevelsQuery } from '../../../store/progress';
import { colors, radius, space } from '../../../theme';
import { LevelChange } from '../LevelChange';
import { CHART_HEIGHT, LevelChart } from './LevelChart';
import { LevelList } from './LevelList';
import { SkillPicker } from './SkillPicker';

interface Props {
  child: Child;
  skills: SkillStandings;
}

export function SkillProgress({ child, skills }: Props) {
  const { t } = useTranslation();
  const [skill, setSkill] = useState<SkillKey>(skillKeys[0]);
  const [period, setPeriod] = useState<ChartPeriod>('month');
  const [asText, setAsText] = useState(false);
  const query = useLevelsQuery({ id: child.id, period });
  const history = query.currentData?.history;
  const Levels = asText ? LevelList : LevelChart;

  return (
    <>
      <SkillPicker selected={skill} onSelect={setSkill} />
      <Card role="group" aria-label={t(`skills.${skill}`)}>
        <Row gap="small">
          <Fill>
            <Text variant="caption" color="quiet">
              {t(`skills.${skill}`)}
            </Text>
            <Row gap="small" style={styles.level}>
              <Text role="heading" variant="heading">
                {t('progress.level', { level: skills[skill].level })}
              </Text>
              {history && <LevelChange by={history.skills[skill].change} />}
            </Row>
          </Fill>
          <RoundButton
            icon={asText ? 'chart-line' : 'format-list-bulleted'}
            label={t(
              asText ? 'progress.chart.asChart' : 'progress.chart.asText',
            )}
            fill="page"
            onPress={() => setAsText(!asText)}
          />
        </Row>
        {history ? (
          <Levels
            key={history.from}
            from={history.from}
            levels={history.skills[skill].daily}
          />
        ) : (
          <Pending query={query} height={CHART_HEIGHT} />
        )}
        <Segments<ChartPeriod>
          label={t('progress.chart.period')}
          options={chartPeriods.map(value => ({
            value,
            text: t(`progress.chart.periods.${value}`),
          }))}
          chosen={period}
          onChoose={setPeriod}
        />
        <Text>{t(`skillGuide.${skill}.about`)}</Text>
        <View style={styles.idea}>
          <AdaptiveRow leading={<Picture name="ger" size={28} />}>
            <Text role="heading" variant="strong" maxFontSizeMultiplier={1.8}>
              {t('progress.together')}
            </Text>
          </AdaptiveRow>
          <Text>{t(`skillGuide.${skill}.${bandForAge(child.age)}`)}</Text>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  level: { flexWrap: 'wrap' },
  idea: {
    gap: space.tiny,
    padding: space.gap,
    borderRadius: radius.small,
    backgroundColor: colors.tileYellow,
  },
});

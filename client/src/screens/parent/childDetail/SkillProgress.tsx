import {
  chartPeriods,
  skillKeys,
  type ChartPeriod,
  type Child,
  type SkillKey,
} from '@unaga/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Pending } from '../../../components/Pending';
import type { SkillStandings } from '../../../components/Radar';
import { RoundButton } from '../../../components/RoundButton';
import { Fill, Row } from '../../../components/Row';
import { Segments } from '../../../components/Segments';
import { Text } from '../../../components/Text';
import { useLevelsQuery } from '../../../store/progress';
import { LevelChange } from '../LevelChange';
import { TogetherIdea } from '../TogetherIdea';
import { CHART_HEIGHT, LevelChart } from './LevelChart';
import { LevelList } from './LevelList';
import { SkillPicker } from './SkillPicker';

interface Props {
  child: Child;
  skills: SkillStandings;
  initialSkill?: SkillKey;
}

export function SkillProgress({
  child,
  skills,
  initialSkill = skillKeys[0],
}: Props) {
  const { t } = useTranslation();
  const [skill, setSkill] = useState(initialSkill);
  const [period, setPeriod] = useState<ChartPeriod>('month');
  const [asText, setAsText] = useState(false);
  const query = useLevelsQuery({ id: child.id, period });
  const history = query.currentData?.history;
  const levels = history?.skills[skill].daily ?? [];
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
              {history && (
                <LevelChange by={levels[levels.length - 1] - levels[0]} />
              )}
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
          <Levels key={history.from} from={history.from} levels={levels} />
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
      </Card>
      <TogetherIdea skill={skill} age={child.age} />
    </>
  );
}

const styles = StyleSheet.create({
  level: { flexWrap: 'wrap' },
});

import { DAY_MS, skillKeys, type Day, type WeeklyReport } from '@unaga/core';
import { orderBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Picture } from '../../../components/Picture';
import { QueryState } from '../../../components/QueryState';
import { Fill, Row } from '../../../components/Row';
import { StatTile, StatTiles } from '../../../components/StatTile';
import { Text } from '../../../components/Text';
import { formatWeek } from '../../../i18n/dates';
import type { ParentProps } from '../../../navigation/routes';
import { skillPictures, space } from '../../../theme';
import { aboutChild } from '../aboutChild';
import { LevelChange } from '../LevelChange';
import { TogetherIdea } from '../TogetherIdea';
import { useReports } from './useReports';
import { WeekBars } from './WeekBars';

/** Cycles through the skills, so that ten consecutive reports suggest ten different activities. */
function getSkillOfWeek(weekStart: Day) {
  const weekIndex = Math.floor(Date.parse(weekStart) / (7 * DAY_MS));
  return skillKeys[weekIndex % skillKeys.length];
}

export const WeeklyReportScreen = aboutChild<ParentProps<'WeeklyReport'>>(
  function Report({ child, navigation, route }) {
    const { t, i18n } = useTranslation();
    const { weekStart } = route.params;
    const { query, reports } = useReports(child.id);
    const report = reports?.find(week => week.weekStart === weekStart);

    return (
      <Page
        owner="parent"
        kicker={`${child.nickname} · ${t('progress.report.title')}`}
        title={formatWeek(i18n, weekStart)}
        onBack={navigation.goBack}
      >
        <QueryState of={query} />
        {report?.days.length === 0 && (
          <Card>
            <EmptyState
              pose="resting"
              title={t('progress.report.empty')}
              text={t('progress.report.emptyLine')}
            />
          </Card>
        )}
        {report && report.days.length > 0 && (
          <>
            <TimeSpent report={report} />
            <LevelChanges report={report} />
          </>
        )}
        {report && (
          <TogetherIdea skill={getSkillOfWeek(weekStart)} age={child.age} />
        )}
        <Notice />
      </Page>
    );
  },
);

function TimeSpent({ report }: { report: WeeklyReport }) {
  const { t } = useTranslation();

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('progress.report.practised', { count: report.days.length })}
      </Text>
      <WeekBars report={report} />
      <StatTiles>
        <StatTile
          picture="stopwatch"
          fill="tileGreen"
          value={String(report.minutes)}
          caption={t('progress.report.minutes')}
        />
        <StatTile
          picture="star"
          fill="tileYellow"
          value={String(report.sessions)}
          caption={t('progress.report.sessions')}
        />
      </StatTiles>
    </Card>
  );
}

function LevelChanges({ report }: { report: WeeklyReport }) {
  const { t } = useTranslation();
  const changes = orderBy(
    skillKeys.map(skill => ({ skill, by: report.levelDeltas[skill] ?? 0 })),
    ['by'],
    ['desc'],
  ).filter(({ by }) => by !== 0);
  const steady = skillKeys.length - changes.length;

  return (
    <Card style={styles.changes}>
      <Text role="heading" variant="heading">
        {t('progress.report.changes')}
      </Text>
      {changes.length > 0 && (
        <View role="list" style={styles.changes}>
          {changes.map(({ skill, by }) => (
            <Row key={skill} accessible role="listitem">
              <Picture name={skillPictures[skill]} size={24} />
              <Fill>
                <Text>{t(`skills.${skill}`)}</Text>
              </Fill>
              <LevelChange by={by} />
            </Row>
          ))}
        </View>
      )}
      {steady > 0 && (
        <Text variant="caption" color="quiet">
          {t('progress.report.steady', { count: steady })}
        </Text>
      )}
      {changes.some(({ by }) => by < 0) && (
        <Text variant="caption" color="quiet">
          {t('progress.report.stepDown')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  changes: { gap: space.small },
});

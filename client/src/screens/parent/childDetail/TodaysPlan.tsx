import { planReasons } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListSection } from '../../../components/ListSection';
import { Pending } from '../../../components/Pending';
import { Fill, Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { usePlanQuery } from '../../../store/progress';
import { space } from '../../../theme';
import { SkillTile } from '../../child/SkillTile';

export function TodaysPlan({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const query = usePlanQuery(childId);
  const groups = planReasons
    .map(reason => ({
      reason,
      skills: query.data?.plan.filter(skill => skill.reason === reason) ?? [],
    }))
    .filter(({ skills }) => skills.length > 0);

  if (query.data?.plan.length === 0) {
    return null;
  }
  return (
    <ListSection title={t('progress.plan.title')}>
      {!query.data && <Pending query={query} height={200} />}
      {groups.map(({ reason, skills }) => (
        <View key={reason} style={styles.group}>
          <View>
            <Text role="heading" variant="strong">
              {t(`progress.plan.${reason}.title`)}
            </Text>
            <Text variant="caption" color="quiet">
              {t(`progress.plan.${reason}.why`)}
            </Text>
          </View>
          <View role="list" style={styles.skills}>
            {skills.map(({ skillKey, played }) => (
              <Row key={skillKey} accessible role="listitem">
                <SkillTile
                  skill={skillKey}
                  size={36}
                  badge={played ? 'check-bold' : null}
                />
                <Fill style={styles.labels}>
                  <Text>{t(`skills.${skillKey}`)}</Text>
                  {played && (
                    <Text variant="caption" color="childDeep">
                      {t('progress.plan.played')}
                    </Text>
                  )}
                </Fill>
              </Row>
            ))}
          </View>
        </View>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.small, padding: space.small },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.small,
  },
  skills: { gap: space.small },
});

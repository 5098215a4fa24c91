import type { ChildCard } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { useParentNavigation } from '../../../navigation/routes';
import { space } from '../../../theme';
import { ReportRow } from '../reports/ReportRow';
import { useLatestReport } from '../reports/useLatestReport';

/** Links to the child's latest weekly report, and to the reminder setting while it is off. */
export function ChildLinks({ child }: { child: ChildCard }) {
  const { t } = useTranslation();
  const navigation = useParentNavigation();
  const latestReport = useLatestReport(child);

  return (
    <View style={styles.links}>
      {latestReport && (
        <ReportRow
          title={t('parent.dashboard.latestReport')}
          report={latestReport}
        />
      )}
      {!child.reminderTime && (
        <ListRow
          icon="bell-outline"
          title={t('parent.dashboard.setReminder')}
          onPress={() =>
            navigation.navigate('ChildSettings', { childId: child.id })
          }
        />
      )}
    </View>
  );
}

// Cancels the rows' own padding.
const styles = StyleSheet.create({ links: { margin: -space.small } });

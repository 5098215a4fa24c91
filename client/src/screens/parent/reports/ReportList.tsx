import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Pending } from '../../../components/Pending';
import { formatWeek } from '../../../i18n/dates';
import { ReportRow } from './ReportRow';
import { useReports } from './useReports';

export function ReportList({ childId }: { childId: string }) {
  const { t, i18n } = useTranslation();
  const { query, reports } = useReports(childId);

  return (
    <ListSection title={t('progress.report.list')}>
      {!reports && <Pending query={query} height={120} />}
      {reports?.length === 0 && (
        <ListRow
          picture="hourglass-not-done"
          title={t('progress.report.none')}
          detail={t('progress.report.noneLine')}
        />
      )}
      {reports?.map(report => (
        <ReportRow
          key={report.weekStart}
          title={formatWeek(i18n, report.weekStart)}
          report={report}
        />
      ))}
      {query.hasNextPage && (
        <Button
          tone="plain"
          icon={query.isError ? 'refresh' : 'chevron-down'}
          label={t('progress.report.earlier')}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </ListSection>
  );
}

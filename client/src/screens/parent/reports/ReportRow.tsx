import type { WeeklyReport } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useParentNavigation } from '../../../navigation/routes';

interface Props {
  title: string;
  report: WeeklyReport;
}

export function ReportRow({ title, report }: Props) {
  const { t } = useTranslation();
  const navigation = useParentNavigation();
  const { childId, weekStart, minutes, sessions, days } = report;

  return (
    <ListRow
      picture={days.length > 0 ? 'bar-chart' : 'crescent-moon'}
      title={title}
      detail={
        days.length > 0
          ? `${t('progress.minutes', { count: minutes })} · ${t('progress.sessions', { count: sessions })}`
          : t('progress.report.empty')
      }
      onPress={() =>
        navigation.navigate('WeeklyReport', { childId, weekStart })
      }
    />
  );
}

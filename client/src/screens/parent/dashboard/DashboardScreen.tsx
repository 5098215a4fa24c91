import { MINUTE_MS } from '@unaga/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { SaveFailedBanner } from '../../../components/SaveFailedBanner';
import { useNow } from '../../../hooks/useNow';
import { formatDate } from '../../../i18n/dates';
import type { ParentTabProps } from '../../../navigation/routes';
import { useGuardianProfile } from '../../../store/hooks';
import { radius } from '../../../theme';
import { ConfirmEmailBanner } from '../account/ConfirmEmailBanner';
import { AccountButton } from '../AccountButton';
import { UnreadAlerts } from '../devices/UnreadAlerts';
import { useChildren } from '../useChildren';
import { ChildSummary } from './ChildSummary';
import { FamilyOverview } from './FamilyOverview';
import { hasDayEnded } from './TodayStats';

export function DashboardScreen({ navigation }: ParentTabProps<'Dashboard'>) {
  const { t, i18n } = useTranslation();
  const { family } = useGuardianProfile();
  const now = useNow(MINUTE_MS);
  const query = useChildren();
  const { data, refetch } = query;
  const [pulled, setPulled] = useState(false);
  const addChild = () => navigation.navigate('AddChild');

  // Nothing is sent at a child's midnight, yet the minutes and the streak change.
  const dayHasTurned = data?.children.some(child => hasDayEnded(child, now));
  useEffect(() => {
    if (dayHasTurned) {
      void refetch();
    }
  }, [dayHasTurned, now, refetch]);

  async function pull() {
    setPulled(true);
    await refetch();
    setPulled(false);
  }

  return (
    <Page
      owner="parent"
      layout={data?.children.every(({ skills }) => !skills) ? 'narrow' : 'wide'}
      kicker={formatDate(i18n, now, 'weekday')}
      title={family?.name ?? ''}
      actions={<AccountButton />}
      refreshControl={
        <RefreshControl
          refreshing={pulled}
          progressViewOffset={radius.header}
          onRefresh={pull}
        />
      }
    >
      <SaveFailedBanner reader="parent" />
      <QueryState of={query} />

      <ConfirmEmailBanner />
      <UnreadAlerts />
      {data?.children.length === 0 && (
        <Card>
          <EmptyState
            pose="waiting"
            title={t('parent.dashboard.empty')}
            text={t('parent.dashboard.emptyLine')}
          />
          <Button
            icon="plus"
            label={t('parent.addChild.title')}
            onPress={addChild}
          />
        </Card>
      )}
      {data && data.children.length > 1 && !dayHasTurned && (
        <FamilyOverview cards={data.children} />
      )}
      {data?.children.map(child => (
        <ChildSummary key={child.id} child={child} now={now} />
      ))}
      {data && data.children.length > 0 && (
        <Button
          tone="link"
          icon="plus"
          label={t('parent.addChild.title')}
          onPress={addChild}
        />
      )}
      <Notice />
    </Page>
  );
}

import { MINUTE_MS, type ChildCard } from '@unaga/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Foal } from '../../../components/foal/Foal';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { SaveFailedBanner } from '../../../components/SaveFailedBanner';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { formatDate } from '../../../i18n/dates';
import type { ParentTabProps } from '../../../navigation/routes';
import { useGuardianProfile } from '../../../store/hooks';
import { radius } from '../../../theme';
import { HandOverDialog } from '../../profiles/HandOverDialog';
import { ConfirmEmailBanner } from '../account/ConfirmEmailBanner';
import { AccountButton } from '../AccountButton';
import { UnreadAlerts } from '../devices/UnreadAlerts';
import { useChildren } from '../useChildren';
import { ChildSummary } from './ChildSummary';

export function DashboardScreen({ navigation }: ParentTabProps<'Dashboard'>) {
  const { t, i18n } = useTranslation();
  const { family } = useGuardianProfile();
  const now = useNow(MINUTE_MS);
  const query = useChildren();
  const { data, refetch } = query;
  const [pulled, setPulled] = useState(false);
  const [handOverChild, setHandOverChild] = useState<ChildCard | null>(null);
  const addChild = () => navigation.navigate('AddChild');

  // Nothing is sent at a child's midnight, yet the minutes and the streak change.
  const dayHasTurned = data?.children.some(
    ({ today }) => new Date(today.endsAt) <= now,
  );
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
          <View style={styles.middle}>
            <Foal pose="waiting" size={112} />
          </View>
          <Text role="heading" variant="heading" centered>
            {t('parent.dashboard.empty')}
          </Text>
          <Text color="quiet" centered>
            {t('parent.dashboard.emptyLine')}
          </Text>
          <Button
            icon="plus"
            label={t('parent.addChild.title')}
            onPress={addChild}
          />
        </Card>
      )}
      {data?.children.map(child => (
        <ChildSummary
          key={child.id}
          child={child}
          now={now}
          onOpen={() =>
            navigation.navigate('ChildDetail', { childId: child.id })
          }
          onShowCode={() => navigation.navigate('ShareCode', { child })}
          onHandOver={() => setHandOverChild(child)}
        />
      ))}
      {handOverChild && (
        <HandOverDialog
          child={handOverChild}
          onClose={() => setHandOverChild(null)}
        />
      )}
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

const styles = StyleSheet.create({
  middle: { alignSelf: 'center' },
});

import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS } from '@unaga/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Foal } from '../../../components/foal/Foal';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { formatDate } from '../../../i18n/dates';
import { errorText } from '../../../i18n/errorText';
import type { ParentTabProps } from '../../../navigation/routes';
import { familyData } from '../../../store/familyData';
import { useGuardianProfile } from '../../../store/hooks';
import { colors, radius, space } from '../../../theme';
import { AccountButton } from '../AccountButton';
import { ChildSummary } from './ChildSummary';

const REFRESH_MS = 15_000;

export function DashboardScreen({ navigation }: ParentTabProps<'Dashboard'>) {
  const { t, i18n } = useTranslation();
  const { family } = useGuardianProfile();
  const now = useNow(MINUTE_MS);
  const { data, error, isFetching, refetch } = familyData.useDashboardQuery(
    undefined,
    { pollingInterval: useIsFocused() ? REFRESH_MS : 0 },
  );
  const [pulled, setPulled] = useState(false);
  const addChild = () => navigation.navigate('AddChild');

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
      {error && data && (
        <Banner icon="cloud-off-outline" text={t('common.stale')} />
      )}
      {error && !data && (
        <>
          <Banner text={errorText(t, error.code)} />
          <Button
            label={t('common.retry')}
            busy={isFetching}
            onPress={refetch}
          />
        </>
      )}
      {!error && !data && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.parent}
          style={styles.middle}
        />
      )}

      {data?.children.length === 0 && (
        <Card>
          <View style={styles.middle}>
            <Foal pose="waiting" size={150} />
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
          onShowCode={() => navigation.navigate('ShareCode', { child })}
        />
      ))}
      {data && data.children.length > 0 && (
        <Button
          tone="soft"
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
  middle: { alignSelf: 'center', marginTop: space.inset },
});

import { devicesApi } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Button } from '../../../components/Button';
import { CardActions } from '../../../components/CardActions';
import { ListSection } from '../../../components/ListSection';
import { useParentNavigation } from '../../../navigation/routes';
import { accountData } from '../../../store/accountData';
import { space } from '../../../theme';
import { useAccountMutation } from '../account/useAccountMutation';
import { AlertRow } from './AlertRow';

const MAX_VISIBLE_ALERTS = 3;

/** Lists the oldest unread alerts, because `markAlertsSeen` also marks every alert older than `upTo`. */
export function UnreadAlerts() {
  const { t } = useTranslation();
  const navigation = useParentNavigation();
  const sendMutation = useAccountMutation();
  const { data } = accountData.useAlertsQuery();
  const visibleAlerts = data?.alerts
    .filter(({ seen }) => !seen)
    .slice(-MAX_VISIBLE_ALERTS);

  return visibleAlerts?.length ? (
    <ListSection>
      {visibleAlerts.map(alert => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
      <CardActions style={styles.actions}>
        <Button
          tone="link"
          label={t('guardians.alerts.review')}
          onPress={() => navigation.navigate('Devices')}
        />
        <ActionButton
          tone="link"
          label={t('guardians.alerts.seen')}
          onPress={() =>
            sendMutation(devicesApi.markAlertsSeen, {
              input: { upTo: visibleAlerts[0].id },
            })
          }
        />
      </CardActions>
    </ListSection>
  ) : null;
}

const styles = StyleSheet.create({
  actions: { marginTop: space.tiny, marginBottom: -space.small },
});

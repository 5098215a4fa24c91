import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import type { ParentProps } from '../../../navigation/routes';
import { accountData } from '../../../store/accountData';
import { AlertRow } from './AlertRow';
import { DeviceRow } from './DeviceRow';

export function DevicesScreen({ navigation }: ParentProps<'Devices'>) {
  const { t } = useTranslation();
  const query = accountData.useDevicesQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const alerts = accountData.useAlertsQuery().data?.alerts ?? [];
  const [ownDevices, childDevices] = partition(
    query.data?.devices ?? [],
    ({ child }) => !child,
  );

  return (
    <Page
      owner="parent"
      title={t('guardians.devices.title')}
      onBack={navigation.goBack}
    >
      <QueryState of={query} />
      {query.data && (
        <>
          <ListSection title={t('guardians.devices.own')}>
            {ownDevices.map(device => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </ListSection>
          <ListSection title={t('guardians.devices.children')}>
            {childDevices.map(device => (
              <DeviceRow key={device.id} device={device} />
            ))}
            {childDevices.length === 0 && (
              <ListRow
                icon="tablet"
                title={t('guardians.devices.none')}
                detail={t('guardians.devices.noneHint')}
              />
            )}
          </ListSection>
          <Text variant="caption" color="quiet">
            {t('guardians.devices.advice')}
          </Text>
        </>
      )}
      {alerts.length > 0 && (
        <ListSection title={t('guardians.alerts.title')}>
          {alerts.map(alert => (
            <AlertRow key={alert.id} alert={alert} />
          ))}
        </ListSection>
      )}
    </Page>
  );
}

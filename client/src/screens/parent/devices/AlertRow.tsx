import type { FamilyAlert } from '@unaga/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { formatDate } from '../../../i18n/dates';

const icons: Record<FamilyAlert['kind'], IconName> = {
  new_device: 'cellphone-check',
  pin_lock: 'lock-alert-outline',
  guardian_joined: 'account-plus-outline',
  guardian_left: 'account-minus-outline',
};

export function AlertRow({ alert }: { alert: FamilyAlert }) {
  const { t, i18n } = useTranslation();
  const { kind, about, deviceName } = alert;
  const formattedTime = formatDate(
    i18n,
    new Date(alert.createdAt),
    'shortMoment',
  );

  return (
    <ListRow
      dense
      icon={icons[kind]}
      title={t(`guardians.alerts.${kind}`, { name: about })}
      detail={compact([
        formattedTime,
        deviceName,
        kind === 'guardian_left' && t('guardians.alerts.codesChanged'),
      ]).join(' · ')}
    />
  );
}

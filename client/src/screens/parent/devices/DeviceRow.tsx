import { devicesApi, type SignedInDevice } from '@unaga/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListRow } from '../../../components/ListRow';
import { RoundButton } from '../../../components/RoundButton';
import { formatDate } from '../../../i18n/dates';
import { useAccountMutation } from '../account/useAccountMutation';

export function DeviceRow({ device }: { device: SignedInDevice }) {
  const { t, i18n } = useTranslation();
  const sendMutation = useAccountMutation();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const { id, child, current, lastUsedAt } = device;
  const name = compact([
    child?.nickname,
    device.name ?? t('guardians.devices.unnamed'),
  ]).join(' · ');

  return (
    <>
      <ListRow
        icon={child ? undefined : 'cellphone'}
        picture={child?.avatar}
        title={name}
        detail={
          current
            ? t('guardians.devices.current')
            : t('guardians.devices.lastUsed', {
                date: formatDate(i18n, new Date(lastUsedAt), 'shortMoment'),
              })
        }
      >
        {!current && (
          <RoundButton
            icon="logout"
            label={t('guardians.devices.signOut', { name })}
            fill="parentTint"
            color="parentDeep"
            onPress={() => setDialogOpen(true)}
          />
        )}
      </ListRow>
      {isDialogOpen && (
        <ConfirmDialog
          title={name}
          text={t(
            child
              ? 'guardians.devices.childWarning'
              : 'guardians.devices.ownWarning',
          )}
          confirmLabel={t('guardians.devices.confirm')}
          onConfirm={() => sendMutation(devicesApi.signOut, { id })}
          onClose={() => setDialogOpen(false)}
        />
      )}
    </>
  );
}

import { guardiansApi, type ListedGuardian } from '@unaga/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Dialog } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useParentNavigation } from '../../../navigation/routes';
import { useGuardianProfile } from '../../../store/hooks';
import { useAccountMutation } from '../account/useAccountMutation';

export function GuardianRow({ guardian }: { guardian: ListedGuardian }) {
  const { t } = useTranslation();
  const navigation = useParentNavigation();
  const currentGuardian = useGuardianProfile().guardian;
  const sendMutation = useAccountMutation();
  const [dialog, setDialog] = useState<'menu' | 'remove' | null>(null);
  const { id, displayName: name, email, role } = guardian;
  const closeDialog = () => setDialog(null);

  function openOwnershipTransfer() {
    closeDialog();
    navigation.navigate('TransferOwnership', { guardian });
  }

  return (
    <>
      <ListRow
        icon={role === 'owner' ? 'crown-outline' : 'account-outline'}
        title={id === currentGuardian.id ? t('guardians.you', { name }) : name}
        detail={`${t(`guardians.roles.${role}`)}\n${email}`}
        onPress={
          id === currentGuardian.id || role === 'owner'
            ? undefined
            : () => setDialog('menu')
        }
      />
      {dialog === 'menu' && (
        <Dialog title={name} onClose={closeDialog}>
          <Text color="quiet">{email}</Text>
          {currentGuardian.role === 'owner' && (
            <Button
              tone="soft"
              icon="crown-outline"
              label={t('account.transferOwnership.title')}
              onPress={openOwnershipTransfer}
            />
          )}
          <Button
            tone="soft"
            icon="account-remove-outline"
            label={t('guardians.remove.action')}
            onPress={() => setDialog('remove')}
          />
        </Dialog>
      )}
      {dialog === 'remove' && (
        <ConfirmDialog
          isDestructive
          title={t('guardians.remove.question')}
          text={`${t('guardians.remove.warning', { name })} ${t('guardians.newCodes')}`}
          confirmLabel={t('guardians.remove.confirm')}
          onConfirm={() => sendMutation(guardiansApi.remove, { id })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

import { guardiansApi } from '@unaga/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Dialog } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Text } from '../../../components/Text';
import { useParentNavigation } from '../../../navigation/routes';
import { accountData } from '../../../store/accountData';
import { useGuardianProfile, useRuntime } from '../../../store/hooks';
import { useSignOutAfterDeparture } from './useSignOutAfterDeparture';

export function DeletionSection() {
  const { t } = useTranslation();
  const navigation = useParentNavigation();
  const { api } = useRuntime();
  const signOut = useSignOutAfterDeparture();
  const { id, guardian, family } = useGuardianProfile();
  const [dialog, setDialog] = useState<'leave' | 'transferRequired' | null>(
    null,
  );
  const isOwner = guardian.role === 'owner';
  const { data } = accountData.useGuardiansQuery(undefined, { skip: !isOwner });
  const isOnlyGuardian = data?.guardians.length === 1;
  const closeDialog = () => setDialog(null);

  function openScreen(
    screen: 'Guardians' | 'Invite' | 'DeleteFamily' | 'DeleteAccount',
  ) {
    closeDialog();
    navigation.navigate(screen);
  }

  async function leaveFamily() {
    await api.sendAs(id, guardiansApi.remove, { id });
    await signOut();
  }

  return (
    <ListSection>
      {family && !isOwner && (
        <ListRow
          danger
          icon="exit-run"
          title={t('account.leave.title')}
          onPress={() => setDialog('leave')}
        />
      )}
      <ListRow
        danger
        icon="account-remove-outline"
        title={t('account.deleteAccount.title')}
        onPress={() =>
          isOwner ? setDialog('transferRequired') : openScreen('DeleteAccount')
        }
      />
      {family && (
        <ListRow
          danger={isOwner}
          icon="delete-outline"
          title={t('account.deleteFamily.title')}
          detail={isOwner ? undefined : t('account.deleteFamily.ownerOnly')}
          onPress={isOwner ? () => openScreen('DeleteFamily') : undefined}
        />
      )}

      {dialog === 'leave' && (
        <ConfirmDialog
          isDestructive
          title={t('account.leave.question')}
          text={`${t('account.leave.warning')} ${t('guardians.newCodes')}`}
          confirmLabel={t('account.leave.title')}
          onConfirm={leaveFamily}
          onClose={closeDialog}
        />
      )}
      {dialog === 'transferRequired' && (
        <Dialog
          title={t('account.transferRequired.title')}
          onClose={closeDialog}
        >
          <Text>
            {t(
              isOnlyGuardian
                ? 'account.transferRequired.onlyGuardian'
                : 'account.transferRequired.text',
            )}
          </Text>
          {isOnlyGuardian ? (
            <Button
              label={t('guardians.invite.title')}
              onPress={() => openScreen('Invite')}
            />
          ) : (
            <Button
              label={t('account.transferRequired.choose')}
              onPress={() => openScreen('Guardians')}
            />
          )}
          <Button
            tone="danger"
            label={t('account.deleteFamily.title')}
            onPress={() => openScreen('DeleteFamily')}
          />
        </Dialog>
      )}
    </ListSection>
  );
}

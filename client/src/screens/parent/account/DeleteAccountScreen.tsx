import { accountApi } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/Toasts';
import { useGuardianProfile, useRuntime } from '../../../store/hooks';
import { PasswordConfirmation } from './PasswordConfirmation';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { api, signOut } = useRuntime();
  const { id, guardian } = useGuardianProfile();

  return (
    <PasswordConfirmation
      operation="deleteAccount"
      picture="wastebasket"
      subject={guardian.email}
      onConfirm={async input => {
        await api.sendAs(id, accountApi.remove, { input });
        await signOut(id);
        showToast(t('account.deleteAccount.done'));
      }}
    />
  );
}

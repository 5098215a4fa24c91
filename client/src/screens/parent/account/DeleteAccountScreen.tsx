import { accountApi } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/Toasts';
import { useGuardianProfile, useRuntime } from '../../../store/hooks';
import { PasswordConfirmation } from './PasswordConfirmation';
import { useSignOutAfterDeparture } from './useSignOutAfterDeparture';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const signOut = useSignOutAfterDeparture();
  const { id, guardian, family } = useGuardianProfile();

  return (
    <PasswordConfirmation
      operation="deleteAccount"
      picture="wastebasket"
      subject={guardian.email}
      warning={t(
        family
          ? 'account.deleteAccount.warning'
          : 'account.deleteAccount.warningWithoutFamily',
      )}
      onConfirm={async input => {
        await api.sendAs(id, accountApi.remove, { input });
        await signOut();
        showToast(t('account.deleteAccount.done'));
      }}
    />
  );
}

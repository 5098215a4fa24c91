import { guardiansApi } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/Toasts';
import { useGuardianProfile, useRuntime } from '../../../store/hooks';
import { PasswordConfirmation } from './PasswordConfirmation';
import { useSignOutAfterDeparture } from './useSignOutAfterDeparture';

export function DeleteFamilyScreen() {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const signOut = useSignOutAfterDeparture();
  const { id, family } = useGuardianProfile();

  return (
    <PasswordConfirmation
      operation="deleteFamily"
      picture="wastebasket"
      subject={family?.name}
      warning={t('account.deleteFamily.warning')}
      onConfirm={async input => {
        await api.sendAs(id, guardiansApi.deleteFamily, { input });
        await signOut();
        showToast(t('account.deleteFamily.done'));
      }}
    />
  );
}

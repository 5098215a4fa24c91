import { guardiansApi } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/Toasts';
import { useGuardianProfile, useRuntime } from '../../../store/hooks';
import { PasswordConfirmation } from './PasswordConfirmation';

export function DeleteFamilyScreen() {
  const { t } = useTranslation();
  const { api, signOut } = useRuntime();
  const { id, family } = useGuardianProfile();

  return (
    <PasswordConfirmation
      operation="deleteFamily"
      picture="wastebasket"
      subject={family?.name}
      onConfirm={async input => {
        await api.sendAs(id, guardiansApi.deleteFamily, { input });
        await signOut(id);
        showToast(t('account.deleteFamily.done'));
      }}
    />
  );
}

import { guardiansApi } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import type { ParentProps } from '../../../navigation/routes';
import { PasswordConfirmation } from '../account/PasswordConfirmation';
import { useAccountMutation } from '../account/useAccountMutation';

export function TransferOwnershipScreen({
  navigation,
  route,
}: ParentProps<'TransferOwnership'>) {
  const { t } = useTranslation();
  const { id, displayName } = route.params.guardian;
  const sendMutation = useAccountMutation();

  return (
    <PasswordConfirmation
      operation="transferOwnership"
      picture="crown"
      subject={displayName}
      warning={t('account.transferOwnership.warning')}
      onConfirm={async input => {
        await sendMutation(guardiansApi.handOver, { id, input });
      }}
      onSuccess={navigation.goBack}
    />
  );
}

import { guardiansApi, type Invitation } from '@unaga/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Dialog } from '../../../components/Dialog';
import { ResendButton } from '../../../components/form/ResendButton';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../i18n/dates';
import { useAccountMutation } from '../account/useAccountMutation';

export function InvitationRow({ invitation }: { invitation: Invitation }) {
  const { t, i18n } = useTranslation();
  const sendMutation = useAccountMutation();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const { id, email, locale, state, expiresAt } = invitation;
  const closeDialog = () => setDialogOpen(false);
  const statusText = t(`guardians.invitation.${state}`, {
    date: expiresAt && formatDate(i18n, new Date(expiresAt), 'shortMoment'),
  });

  return (
    <>
      <ListRow
        icon={state === 'lapsed' ? 'email-alert-outline' : 'email-outline'}
        title={email}
        detail={statusText}
        onPress={() => setDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog title={t('guardians.invitation.one')} onClose={closeDialog}>
          <Text variant="strong">{email}</Text>
          <Text color="quiet">{statusText}</Text>
          <ResendButton
            onResend={() =>
              sendMutation(guardiansApi.invite, {
                input: { email, locale },
              }).then(closeDialog)
            }
          />
          <ActionButton
            tone="soft"
            icon="email-remove-outline"
            label={t('guardians.invitation.cancel')}
            onPress={() =>
              sendMutation(guardiansApi.cancelInvitation, { id }).then(
                closeDialog,
              )
            }
          />
        </Dialog>
      )}
    </>
  );
}

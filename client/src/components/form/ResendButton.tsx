import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ActionButton';
import { showToast } from '../Toasts';

export function ResendButton({ onResend }: { onResend(): Promise<unknown> }) {
  const { t } = useTranslation();
  return (
    <ActionButton
      tone="soft"
      icon="email-sync-outline"
      label={t('account.code.resend')}
      onPress={() => onResend().then(() => showToast(t('account.code.resent')))}
    />
  );
}

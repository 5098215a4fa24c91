import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { detailOf } from '../api/ApiError';
import { errorText } from '../i18n/errorText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface Props {
  title: string;
  /** What will follow from a yes. */
  text: string;
  confirmLabel: string;
  /** The dialog closes once this has worked, and shows the cause if it fails. */
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [faultCode, setFaultCode] = useState<string | null>(null);

  async function confirm() {
    setBusy(true);
    setFaultCode(null);
    await onConfirm().then(onClose, error =>
      setFaultCode(detailOf(error).code),
    );
    setBusy(false);
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <Text>{text}</Text>
      {faultCode && <Banner text={errorText(t, faultCode)} />}
      <Button label={confirmLabel} busy={busy} onPress={confirm} />
      <Button tone="plain" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}

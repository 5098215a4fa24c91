import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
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

  return (
    <Dialog title={title} onClose={onClose}>
      <Text>{text}</Text>
      <ActionButton
        label={confirmLabel}
        onPress={() => onConfirm().then(onClose)}
      />
      <Button tone="plain" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { ActionButton } from './ActionButton';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface Props {
  title: string;
  /** Describes the consequence of `onConfirm`. */
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Makes cancel the primary button, so that a primary button never destroys anything. */
  isDestructive?: boolean;
  /** The dialog closes when the promise resolves, and shows the error if it rejects. */
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const cancelButton = (
    <Button
      tone={isDestructive ? 'main' : 'plain'}
      label={cancelLabel ?? t('common.cancel')}
      onPress={onClose}
    />
  );

  return (
    <Dialog title={title} hasCloseButton={false} onClose={onClose}>
      <Text>{text}</Text>
      <View style={styles.buttons}>
        {isDestructive && cancelButton}
        <ActionButton
          tone={isDestructive ? 'danger' : 'main'}
          label={confirmLabel}
          onPress={() => onConfirm().then(onClose)}
        />
        {!isDestructive && cancelButton}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ buttons: { gap: space.small } });

import type { Child } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useGuardianProfile, useRuntime } from '../../store/hooks';

interface Props {
  child: Pick<Child, 'id' | 'nickname'>;
  onClose(): void;
}

export function HandOverDialog({ child, onClose }: Props) {
  const { t } = useTranslation();
  const { switching } = useRuntime();
  const guardian = useGuardianProfile();

  return (
    <ConfirmDialog
      title={t('profiles.handOver.title', { name: child.nickname })}
      text={t('profiles.handOver.text')}
      confirmLabel={t('profiles.handOver.confirm')}
      onConfirm={() => switching.handOver(guardian.id, child.id)}
      onClose={onClose}
    />
  );
}

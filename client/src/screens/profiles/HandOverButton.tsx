import type { Child } from '@unaga/core';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useGuardianProfile, useRuntime } from '../../store/hooks';

interface Props extends Pick<ComponentProps<typeof Button>, 'tone'> {
  child: Pick<Child, 'id' | 'nickname'>;
}

/** Opens the profile of `child` on this device, after a confirmation. */
export function HandOverButton({ child, tone }: Props) {
  const { t } = useTranslation();
  const { switching } = useRuntime();
  const guardian = useGuardianProfile();
  const [isDialogOpen, setDialogOpen] = useState(false);

  return (
    <>
      <Button
        tone={tone}
        icon="cellphone-play"
        label={t('profiles.handOver.action')}
        onPress={() => setDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('profiles.handOver.title', { name: child.nickname })}
          text={t('profiles.handOver.text')}
          confirmLabel={t('profiles.handOver.confirm')}
          onConfirm={() => switching.handOver(guardian.id, child.id)}
          onClose={() => setDialogOpen(false)}
        />
      )}
    </>
  );
}

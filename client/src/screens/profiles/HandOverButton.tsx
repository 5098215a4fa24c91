import type { Child } from '@unaga/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useGuardianProfile, useRuntime } from '../../store/hooks';

export function HandOverButton({
  child,
}: {
  child: Pick<Child, 'id' | 'nickname'>;
}) {
  const { t } = useTranslation();
  const { switching } = useRuntime();
  const guardian = useGuardianProfile();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Button
        tone="soft"
        icon="cellphone-play"
        label={t('profiles.handOver.action')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t('profiles.handOver.title', { name: child.nickname })}
          text={t('profiles.handOver.text')}
          confirmLabel={t('profiles.handOver.confirm')}
          onConfirm={() => switching.handOver(guardian.id, child.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

import type { Child } from '@unaga/core';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Medallion } from '../../components/Medallion';
import { Page } from '../../components/Page';
import { useRuntime } from '../../store/hooks';
import { MIN_TOUCH } from '../../theme';
import { PinEntry } from '../welcome/PinEntry';
import { usePinLock } from '../welcome/usePinLock';

const LOOK_AGAIN_MS = 10_000;

export function ChildUnlock({
  child,
  onBack,
}: {
  child: Child;
  onBack(): void;
}) {
  const { t } = useTranslation();
  const { switching, practiceControllers } = useRuntime();
  const lock = usePinLock();
  const { lockFor } = lock;
  const isLocked = lock.untilMs !== null;

  // A guardian may reset the PIN while the child waits here, and no socket is open to say so.
  useEffect(() => {
    const showLock = () => switching.lockedForMs(child.id).then(lockFor, noop);
    const askServer = () =>
      practiceControllers.get(child.id)?.sync.run().then(showLock, noop);
    if (isLocked) {
      const timer = setInterval(askServer, LOOK_AGAIN_MS);
      return () => clearInterval(timer);
    }
    void showLock();
    void askServer();
  }, [switching, practiceControllers, child.id, lockFor, isLocked]);

  return (
    <Page
      owner="child"
      kicker={child.nickname}
      title={t('welcome.pinTitle')}
      onBack={onBack}
      actions={
        <Medallion picture={child.avatar} size={MIN_TOUCH} fill="card" />
      }
    >
      <PinEntry
        lock={lock}
        onEntered={pin => switching.openWithPin(child.id, pin)}
      />
    </Page>
  );
}

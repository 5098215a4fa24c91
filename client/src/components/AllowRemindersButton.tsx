import type { Delivery } from '@unaga/core';
import { noop } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { useDevice } from '../device/context';
import { useOnForeground } from '../hooks/useOnForeground';
import { useAppSelector } from '../store/hooks';
import { selectHeldProfiles } from '../store/profiles';
import type { State } from '../store/store';

const selectHasReminder = (state: State) =>
  selectHeldProfiles(state).some(
    profile => profile.kind === 'child' && profile.child.reminderTime !== null,
  );

/** Opens the system setting that blocks or delays this device's reminders. Hidden when none does. */
export function AllowRemindersButton() {
  const { t } = useTranslation();
  const { push } = useDevice();
  const hasReminder = useAppSelector(selectHasReminder);
  const [delivery, setDelivery] = useState<Delivery>('on_time');

  const refreshDelivery = useCallback(() => {
    push.delivery().then(setDelivery, noop);
  }, [push]);
  useEffect(refreshDelivery, [refreshDelivery]);
  useOnForeground(refreshDelivery);

  if (!hasReminder || delivery === 'on_time') {
    return null;
  }
  return (
    <Button
      tone="soft"
      icon="bell-alert-outline"
      label={t('reminders.allow')}
      onPress={() => push.openSettings(delivery)}
    />
  );
}

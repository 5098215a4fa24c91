import { fields } from '@unaga/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiError, detailOf } from '../../api/ApiError';
import { useSpokenLine } from '../../audio/useSpokenLine';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { errorText } from '../../i18n/errorText';
import { LockCountdown } from './LockCountdown';
import { PinPad } from './PinPad';
import type { PinLock } from './usePinLock';

interface Props {
  lock: PinLock;
  /** Rejects with the reason if the PIN does not open the profile. */
  onEntered(pin: string): Promise<void>;
}

/** The keypad, or the countdown while it is locked. */
export function PinEntry({ lock: { untilMs, lockFor }, onEntered }: Props) {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');
  const [fault, setFault] = useState<string | null>(null);
  useSpokenLine(untilMs === null ? 'welcome.say.pin' : 'welcome.say.locked');

  async function type(typed: string) {
    setPin(typed);
    setFault(null);
    if (typed.length !== fields.PIN_LENGTH) {
      return;
    }
    try {
      await onEntered(typed);
    } catch (error) {
      setPin('');
      if (error instanceof ApiError && error.detail.code === 'locked') {
        lockFor(error.retryAfterMs);
      } else {
        setFault(detailOf(error).code);
      }
    }
  }

  return untilMs === null ? (
    <>
      <View style={styles.message}>
        {fault ? (
          <Banner text={errorText(t, fault)} />
        ) : (
          <Text variant="strong" centered>
            {t('welcome.say.pin')}
          </Text>
        )}
      </View>
      <PinPad
        pin={pin}
        disabled={pin.length >= fields.PIN_LENGTH}
        onChange={type}
      />
    </>
  ) : (
    <LockCountdown untilMs={untilMs} onOver={() => lockFor(0)} />
  );
}

// Tall enough for a two-line error, so that the keys do not move when one appears.
const styles = StyleSheet.create({
  message: { minHeight: 68, justifyContent: 'center' },
});

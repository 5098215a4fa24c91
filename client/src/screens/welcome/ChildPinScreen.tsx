import { authApi, fields } from '@unaga/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiError, detailOf } from '../../api/ApiError';
import { useSpokenLine } from '../../audio/useSpokenLine';
import { Banner } from '../../components/Banner';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/context';
import { errorText } from '../../i18n/errorText';
import type { WelcomeProps } from '../../navigation/routes';
import { useRuntime } from '../../store/hooks';
import { LockCountdown } from './LockCountdown';
import { PinPad } from './PinPad';

export function ChildPinScreen({
  navigation,
  route: {
    params: { code },
  },
}: WelcomeProps<'ChildPin'>) {
  const { t } = useTranslation();
  const { api, signIn } = useRuntime();
  const device = useDevice();
  const [pin, setPin] = useState('');
  const [fault, setFault] = useState<string | null>(null);
  const [lockedUntilMs, setLockedUntilMs] = useState<number | null>(null);
  useSpokenLine(
    lockedUntilMs === null ? 'welcome.say.pin' : 'welcome.say.locked',
  );

  async function type(typed: string) {
    setPin(typed);
    setFault(null);
    if (typed.length !== fields.PIN_LENGTH) {
      return;
    }
    try {
      await signIn(
        await api.send(authApi.signInChild, {
          input: { code, pin: typed, deviceName: device.name },
        }),
      );
    } catch (error) {
      setPin('');
      if (error instanceof ApiError && error.detail.code === 'locked') {
        // Counted from the wait, not from the unlock time, since this device's clock may be wrong.
        setLockedUntilMs(device.clock.now().getTime() + error.retryAfterMs);
      } else {
        setFault(detailOf(error).code);
      }
    }
  }

  return (
    <Page
      owner="child"
      kicker={t('welcome.forCode', { code })}
      title={t('welcome.pinTitle')}
      onBack={navigation.goBack}
    >
      {lockedUntilMs === null ? (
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
        <LockCountdown
          untilMs={lockedUntilMs}
          onOver={() => setLockedUntilMs(null)}
        />
      )}
    </Page>
  );
}

// Tall enough for a two-line error, so that the keys do not move when one appears.
const styles = StyleSheet.create({
  message: { minHeight: 68, justifyContent: 'center' },
});

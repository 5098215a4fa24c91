import { authApi } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { useDevice } from '../../device/context';
import type { WelcomeProps } from '../../navigation/routes';
import { useRuntime } from '../../store/hooks';
import { PinEntry } from './PinEntry';
import { usePinLock } from './usePinLock';

export function ChildPinScreen({
  navigation,
  route: {
    params: { code },
  },
}: WelcomeProps<'ChildPin'>) {
  const { t } = useTranslation();
  const { api, signIn } = useRuntime();
  const device = useDevice();
  const lock = usePinLock();

  const signInWith = async (pin: string) =>
    signIn(
      await api.send(authApi.signInChild, {
        input: { code, pin, deviceName: device.name },
      }),
    );

  return (
    <Page
      owner="child"
      kicker={t('welcome.forCode', { code })}
      title={t('welcome.pinTitle')}
      onBack={navigation.goBack}
    >
      <PinEntry lock={lock} onEntered={signInWith} />
    </Page>
  );
}

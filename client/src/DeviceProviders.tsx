import type { i18n } from 'i18next';
import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { createAudio } from './audio/audio';
import { AudioContext } from './audio/context';
import { DeviceContext } from './device/context';
import type { Device } from './device/types';

interface Props {
  device: Device;
  translator: i18n;
  children: ReactNode;
}

/** Gives every screen the device, its sound, its safe area and the language. */
export function DeviceProviders({ device, translator, children }: Props) {
  const audio = useMemo(
    () => createAudio(device, translator),
    [device, translator],
  );

  // Android keeps playing in the background, where a mounted screen can also start a new line.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      audio.setSuspended(state === 'background'),
    );
    return () => subscription.remove();
  }, [audio]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <AudioContext value={audio}>
            <I18nextProvider i18n={translator}>{children}</I18nextProvider>
          </AudioContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

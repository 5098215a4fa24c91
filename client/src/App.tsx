import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { Toasts } from './components/Toasts';
import type { Device } from './device/types';
import { DeviceProviders } from './DeviceProviders';
import { holdRuntime } from './holdRuntime';
import { useOnForeground } from './hooks/useOnForeground';
import { createTranslator } from './i18n';
import { Navigation } from './navigation/Navigation';
import type { Runtime } from './runtime';
import { StartFailedScreen } from './screens/welcome/StartFailedScreen';
import { RuntimeContext } from './store/hooks';

export function App({ device }: { device: Device }) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (!failed) {
      const { starting, release } = holdRuntime(device);
      starting.then(setRuntime, () => setFailed(true));
      return release;
    }
  }, [device, failed]);

  useOnForeground(() => runtime?.catchUp());

  if (failed) {
    return (
      <DeviceProviders
        device={device}
        translator={createTranslator(device.locale)}
      >
        <StartFailedScreen onRetry={() => setFailed(false)} />
      </DeviceProviders>
    );
  }
  return (
    runtime && (
      <DeviceProviders device={device} translator={runtime.translator}>
        <RuntimeContext value={runtime}>
          <Provider store={runtime.store}>
            <Navigation />
            <Toasts />
          </Provider>
        </RuntimeContext>
      </DeviceProviders>
    )
  );
}

import * as Notifee from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import * as Pickers from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import Config from 'react-native-config';
import Geolocation from 'react-native-geolocation-service';
import * as Keychain from 'react-native-keychain';
import * as Maps from 'react-native-maps';
import Permissions from 'react-native-permissions';
import Sound from 'react-native-sound';
import Tts from 'react-native-tts';
import { App } from './App';
import { Button } from './components/Button';
import { createBackground } from './device/native/background';
import { createClipPlayer } from './device/native/clips';
import { createLocator } from './device/native/locator';
import { createMapView } from './device/native/map';
import { createNetwork } from './device/native/network';
import { createPush } from './device/native/push';
import { createSecretStore } from './device/native/secrets';
import { apiUrlFrom, localeFrom } from './device/native/settings';
import { createStorage } from './device/native/storage';
import { createTimePicker } from './device/native/timePicker';
import { createVoice } from './device/native/voice';
import type { Device } from './device/types';
import { holdRuntime } from './holdRuntime';

// React Native has this global, but its types leave it out.
declare const performance: { now(): number };

const isAndroid = Platform.OS === 'android';
const appleName = Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';

const device: Device = {
  apiUrl: apiUrlFrom(Config, __DEV__),
  name: isAndroid ? 'Android' : appleName,
  locale: localeFrom(new Intl.DateTimeFormat().resolvedOptions().locale),
  clock: { now: () => new Date(), monotonic: () => performance.now() },
  storage: createStorage(createAsyncStorage('unaga')),
  secrets: createSecretStore(Keychain, createAsyncStorage('install')),
  network: createNetwork(NetInfo),
  clipboard: { copy: text => Clipboard.setString(text) },
  voice: createVoice(Tts, isAndroid),
  clips: createClipPlayer(Sound, isAndroid),
  background: createBackground(BackgroundFetch, AppState, () =>
    holdRuntime(device),
  ),
  push: createPush(Notifee, Linking, isAndroid),
  TimePicker: createTimePicker(Pickers, Button, isAndroid),
  locator: createLocator(Geolocation, Permissions, isAndroid),
  MapView: createMapView(
    Maps,
    isAndroid ? Config.MAPS_KEY_ANDROID : Config.MAPS_KEY_IOS,
  ),
};

export function Main() {
  return <App device={device} />;
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import Config from 'react-native-config';
import * as Keychain from 'react-native-keychain';
import Sound from 'react-native-sound';
import Tts from 'react-native-tts';
import { App } from './App';
import { createBackground } from './device/native/background';
import { createClipPlayer } from './device/native/clips';
import { createNetwork } from './device/native/network';
import { createSecretStore } from './device/native/secrets';
import { apiUrlFrom, localeFrom } from './device/native/settings';
import { createStorage } from './device/native/storage';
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
  background: createBackground(BackgroundFetch, () => holdRuntime(device)),
};

export function Main() {
  return <App device={device} />;
}

import { MINUTE_MS } from '@unaga/core';
import { noop } from 'es-toolkit';
import type { Device } from '../../client/src/device/types';
import { BrowserTimePicker } from './BrowserTimePicker';
import { browserClock } from './clock';
import { browserLocator } from './locator';
import { browserMap } from './SchematicMap';
import { browserPush } from './push';
import { browserClips, browserVoice } from './sound';
import { browserSecrets, browserStorage } from './storage';

/** Stands in for a phone, with the real thing wherever a browser has one. */
export function browserDevice(phone: string): Device {
  return {
    apiUrl: `${location.origin}/phones/${phone}/api`,
    name: 'Browser preview',
    locale: navigator.language.startsWith('mn') ? 'mn' : 'en',
    clock: browserClock,
    storage: browserStorage(phone),
    secrets: browserSecrets(phone),
    network: {
      onChange(listener) {
        const listening = new AbortController();
        for (const event of ['online', 'offline']) {
          addEventListener(event, () => listener(event === 'online'), {
            signal: listening.signal,
          });
        }
        return () => listening.abort();
      },
    },
    clipboard: { copy: text => navigator.clipboard.writeText(text) },
    voice: browserVoice,
    clips: browserClips,
    locator: browserLocator,
    MapView: browserMap(),
    push: browserPush(phone),
    TimePicker: BrowserTimePicker,
    background: {
      isInFront: () => !document.hidden,
      onWake(task) {
        const timer = setInterval(() => task().catch(noop), 15 * MINUTE_MS);
        return () => clearInterval(timer);
      },
    },
  };
}

import type { Locale } from '@unaga/core';
import { delay, maxBy, noop } from 'es-toolkit';
import type {
  ReactNativeTts,
  TtsEvent,
  Voice as SystemVoice,
} from 'react-native-tts';
import type { Voice } from '../types';

/** 0.5 is each system's usual speed. */
const rates = { gentle: 0.42, normal: 0.5 };

/** From launch. An engine that takes longer counts as having no voices until it is ready. */
const START_UP_MS = 3000;

/** Far beyond any real line, for an engine that dies without an event. */
const longestMs = (text: string) => 5000 + 200 * text.length;

interface Line {
  id?: string | number;
  settle(spoken: boolean): void;
}

const bestOfflineVoice = (voices: SystemVoice[], locale: Locale) =>
  maxBy(
    voices.filter(
      voice =>
        voice.language.split('-')[0] === locale &&
        !voice.networkConnectionRequired &&
        !voice.notInstalled,
    ),
    voice => voice.quality + (/-(US|GB)$/.test(voice.language) ? 1000 : 0),
  );

export function createVoice(tts: ReactNativeTts, isAndroid: boolean): Voice {
  let voices: SystemVoice[] = [];
  let current: Line | null = null;

  async function startUp() {
    await tts.getInitStatus();
    await tts.setIgnoreSilentSwitch('ignore');
    voices = await tts.voices();
  }
  const startedUp = Promise.race([startUp().catch(noop), delay(START_UP_MS)]);

  const settleOn = (event: string, spoken: boolean) =>
    tts.addListener(event, ({ utteranceId }: TtsEvent) => {
      if (current?.id === utteranceId) {
        current.settle(spoken);
      }
    });
  settleOn('tts-finish', true);
  settleOn('tts-cancel', true);
  if (isAndroid) {
    settleOn('tts-error', false);
  }

  // Android's default voice for a language may need the network. iOS lists joke voices, but its default is sound.
  const select = ({ id, language }: SystemVoice) =>
    isAndroid ? tts.setDefaultVoice(id) : tts.setDefaultLanguage(language);

  async function utter(line: Line, text: string, locale: Locale, rate: number) {
    await startedUp;
    const voice = bestOfflineVoice(voices, locale);
    if (!voice) {
      return line.settle(false);
    }
    await Promise.all([select(voice), tts.setDefaultRate(rate)]);
    if (line === current) {
      // The library's types leave out that this is a promise.
      line.id = await Promise.resolve(tts.speak(text));
    }
  }

  function stop() {
    if (current) {
      current.settle(true);
      tts.stop(false).catch(noop);
    }
  }

  return {
    stop,
    speak(text, locale, pace) {
      stop();
      return new Promise(resolve => {
        const timer = setTimeout(stop, longestMs(text));
        const line: Line = {
          settle(spoken) {
            clearTimeout(timer);
            current = line === current ? null : current;
            resolve(spoken);
          },
        };
        current = line;
        utter(line, text, locale, rates[pace]).catch(() => line.settle(false));
      });
    },
  };
}

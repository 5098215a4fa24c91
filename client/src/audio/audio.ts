import type { AgeBand, Locale } from '@unaga/core';
import type { i18n } from 'i18next';
import type { Device, Playback } from '../device/types';
import type { SpokenLine } from '../i18n';
import { chimeClip, speechClip, type Chime } from './clipNames';

/** The one owner of sound: a new line ends the one before it. */
export interface Audio {
  /** Settles when the line ends or is cut off. Play never waits for it. */
  say(line: SpokenLine, band?: AgeBand): Promise<void>;
  /** Speaks user-written `text`, or `fallbackLine` if the device has no voice for `locale`. */
  readText(
    text: string,
    locale: Locale,
    fallbackLine: SpokenLine,
  ): Promise<void>;
  hush(): void;
  chime(name: Chime, band: AgeBand): void;
  /** Suspending ends the current line, and drops new lines and chimes until resumed. */
  setSuspended(suspended: boolean): void;
}

export function createAudio(
  { voice, clips }: Pick<Device, 'voice' | 'clips'>,
  translator: i18n,
): Audio {
  let playing: Playback | null = null;
  let turn = 0;
  let isSuspended = false;

  function hush() {
    turn++;
    voice.stop();
    playing?.stop();
    playing = null;
  }

  async function say(line: SpokenLine, band?: AgeBand) {
    hush();
    if (isSuspended) {
      return;
    }
    const ownTurn = turn;
    const locale = translator.language as Locale;
    const spoken = await voice.speak(
      translator.t(line),
      locale,
      band === 'little' ? 'gentle' : 'normal',
    );
    if (!spoken && locale === 'mn' && ownTurn === turn) {
      playing = clips.play(speechClip(line));
      await playing.ended;
    }
  }

  translator.on('languageChanged', hush);

  return {
    hush,
    say,
    async readText(text, locale, fallbackLine) {
      hush();
      const ownTurn = turn;
      const spoken = await voice.speak(text, locale, 'gentle');
      if (!spoken && ownTurn === turn) {
        await say(fallbackLine, 'little');
      }
    },
    chime(name, band) {
      if (!isSuspended) {
        clips.play(chimeClip(name, band));
      }
    },
    setSuspended(suspended) {
      isSuspended = suspended;
      if (suspended) {
        hush();
      }
    },
  };
}

import type { AgeBand, Locale } from '@unaga/core';
import type { i18n } from 'i18next';
import type { Device, Playback } from '../device/types';
import type { SpokenLine } from '../i18n';
import { chimeClip, speechClip, type Chime } from './clipNames';

/** The one owner of sound: a new line ends the one before it. */
export interface Audio {
  /** Settles when the line ends or is cut off. Play never waits for it. */
  say(line: SpokenLine, band?: AgeBand): Promise<void>;
  hush(): void;
  chime(name: Chime, band: AgeBand): void;
}

export function createAudio(
  { voice, clips }: Pick<Device, 'voice' | 'clips'>,
  translator: i18n,
): Audio {
  let playing: Playback | null = null;
  let turn = 0;

  function hush() {
    turn++;
    voice.stop();
    playing?.stop();
    playing = null;
  }

  translator.on('languageChanged', hush);

  return {
    hush,
    async say(line, band) {
      hush();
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
    },
    chime(name, band) {
      clips.play(chimeClip(name, band));
    },
  };
}

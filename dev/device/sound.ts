import type { ClipPlayer, Voice } from '../../client/src/device/types';

const clipUrls = import.meta.glob<string>('../../client/assets/sounds/*.mp3', {
  eager: true,
  query: '?no-inline',
  import: 'default',
});

export const browserClips: ClipPlayer = {
  play(name) {
    const clip = new Audio(clipUrls[`../../client/assets/sounds/${name}.mp3`]);
    const ended = new Promise<void>(resolve => {
      clip.onpause = () => resolve();
      clip.play().catch(() => resolve());
    });
    return { ended, stop: () => clip.pause() };
  },
};

export const browserVoice: Voice = {
  async speak(text, locale, pace) {
    const voice = speechSynthesis
      .getVoices()
      .find(
        ({ lang, localService }) => localService && lang.startsWith(locale),
      );
    if (!voice) {
      return false;
    }
    const utterance = Object.assign(new SpeechSynthesisUtterance(text), {
      voice,
      rate: pace === 'gentle' ? 0.85 : 1,
    });
    await new Promise(resolve => {
      utterance.onend = resolve;
      utterance.onerror = resolve;
      speechSynthesis.speak(utterance);
    });
    return true;
  },
  stop: () => speechSynthesis.cancel(),
};

import type { Page } from '@playwright/test';

/**
 * Gives `page` an English voice only, like a stock phone, and records what it speaks and plays. Call it before the page loads.
 * Utterances never finish and clips loop, so speech stops only when the app stops it.
 */
export const installSpeechRecorder = (page: Page) =>
  page.addInitScript(() => {
    const recorder = { utterance: null, clips: [] };
    window.speechRecorder = recorder;

    window.SpeechSynthesisUtterance = function (text) {
      this.text = text;
    };
    speechSynthesis.getVoices = () => [{ lang: 'en-GB', localService: true }];
    speechSynthesis.speak = utterance => {
      recorder.utterance = utterance;
    };
    speechSynthesis.cancel = () => {
      recorder.utterance?.onerror();
      recorder.utterance = null;
    };

    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      if (this.src.includes('/mn_')) {
        this.loop = true;
        recorder.clips.push(this);
      }
      return play.call(this);
    };
  });

/** The text that the device's voice is speaking, or null. */
export const getUtterance = (page: Page) =>
  page.evaluate(() => window.speechRecorder.utterance?.text ?? null);

/** `playedSeconds` exceeds zero only once the browser has fetched and decoded the clip. */
export const getPlayingClips = (page: Page) =>
  page.evaluate(() =>
    window.speechRecorder.clips
      .filter(clip => !clip.paused)
      .map(({ src, played }) => ({
        url: src,
        playedSeconds: played.length > 0 ? played.end(0) : 0,
      })),
  );

import { EventEmitter } from 'node:events';

export const english = { id: 'en-us-local', language: 'en-US', quality: 300 };
export const mongolian = { id: 'mn-local', language: 'mn-MN', quality: 300 };

/** Lets promises and the doubles' callbacks run, under fake timers. */
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** What a promise has settled with by now. */
export async function outcomeOf(promise) {
  await pass();
  return Promise.race([promise, 'pending']);
}

/**
 * react-native-tts as patched. Android refuses every call until its engine has started, `speak`
 * queues and answers before the speech ends, and a cancel event arrives after `stop` has answered.
 */
export function ttsDouble({
  isAndroid = true,
  voices = [english],
  startUpMs = 0,
  hasEngine = true,
} = {}) {
  const events = new EventEmitter();
  let ready = false;
  let lastId = 0;
  const settings = {};

  const whenReady =
    call =>
    async (...values) => {
      if (isAndroid && !ready) {
        throw new Error('TTS is not ready');
      }
      return call(...values);
    };
  const selectBy = field =>
    whenReady(value => {
      const voice = tts.installed.find(each => each[field] === value);
      if (!voice) {
        throw new Error('not_found');
      }
      settings.voice = voice.id;
    });

  const tts = {
    installed: voices,
    queue: [],
    emit: event => events.emit(event, { utteranceId: tts.queue.shift().id }),

    addListener(event, listener) {
      if (!isAndroid && event === 'tts-error') {
        throw new Error('`tts-error` is not a supported event type');
      }
      events.on(event, listener);
    },
    async getInitStatus() {
      await new Promise(resolve => setTimeout(resolve, startUpMs));
      if (!hasEngine) {
        throw new Error('No TTS engine installed');
      }
      ready = true;
    },
    voices: whenReady(() => [...tts.installed]),
    setIgnoreSilentSwitch: async silentSwitch =>
      Object.assign(settings, { silentSwitch }),
    setDefaultRate: whenReady(rate => Object.assign(settings, { rate })),
    setDefaultVoice: selectBy('id'),
    setDefaultLanguage: selectBy('language'),
    speak: whenReady(text => {
      tts.queue.push({ ...settings, text, id: ++lastId });
      return lastId;
    }),
    stop: whenReady(onWordBoundary => {
      if (!isAndroid && onWordBoundary === undefined) {
        throw new Error('Cannot convert undefined to BOOL');
      }
      for (const { id } of tts.queue.splice(0)) {
        setTimeout(() => events.emit('tts-cancel', { utteranceId: id }), 20);
      }
    }),
  };
  return tts;
}

/**
 * react-native-sound. Loading takes time, a sound that has not loaded ignores `release`, and a
 * released sound never calls back.
 */
export function soundDouble({ isAndroid = true } = {}) {
  const root = isAndroid ? 'asset:/sounds/' : '/Unaga.app/sounds/';
  return class Sound {
    static MAIN_BUNDLE = isAndroid ? '' : '/Unaga.app';
    static loaded = new Set();
    static setCategory = jest.fn();
    static audible = () =>
      [...Sound.loaded].filter(sound => sound.finish).map(sound => sound.file);

    constructor(name, base, onLoad) {
      const path = base ? `${base}/${name}` : name;
      this.file = path.slice(root.length);
      setTimeout(() => {
        if (!path.startsWith(root) || this.file === 'missing.mp3') {
          return onLoad({ code: -1, message: 'resource not found' });
        }
        Sound.loaded.add(this);
        onLoad(null);
      }, 10);
    }
    getDuration = () => 3;
    release = () => Sound.loaded.delete(this);
    play(onEnd) {
      this.finish = () => onEnd(true);
    }
  };
}

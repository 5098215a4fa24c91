import { createInstance } from 'i18next';
import { createAudio } from '../src/audio/audio';
import { createClipPlayer } from '../src/device/native/clips';
import { createVoice } from '../src/device/native/voice';
import {
  mongolian,
  outcomeOf,
  pass,
  soundDouble,
  ttsDouble,
} from './native/soundDoubles';

jest.useFakeTimers();

function phone(lng, engine) {
  const translator = createInstance();
  void translator.init({
    lng,
    initAsync: false,
    resources: {
      en: { translation: { sky: { say: { sun: 'Sun', moon: 'Moon' } } } },
      mn: { translation: { sky: { say: { sun: 'Нар', moon: 'Сар' } } } },
    },
  });
  const tts = ttsDouble(engine);
  const Sound = soundDouble();
  return {
    tts,
    translator,
    audio: createAudio(
      { voice: createVoice(tts, true), clips: createClipPlayer(Sound, true) },
      translator,
    ),
    async heardAfter(ms) {
      await pass(ms);
      return [...tts.queue.map(line => line.text), ...Sound.audible()];
    },
  };
}

describe.each([
  ['en', 'Sun', 'Moon'],
  ['mn', 'mn_sky_say_sun.mp3', 'mn_sky_say_moon.mp3'],
])('in %s', (locale, sun, moon) => {
  test.each([0, 5, 100])(
    'a line said %i ms after another replaces it',
    async ms => {
      const { audio, heardAfter } = phone(locale);
      const first = audio.say('sky.say.sun');
      await pass(ms);
      void audio.say('sky.say.moon');
      expect(await heardAfter(100)).toEqual([moon]);
      expect(await outcomeOf(first)).toBeUndefined();
    },
  );

  test("a stop during the voice's start-up wins", async () => {
    const { audio, heardAfter } = phone(locale, { startUpMs: 800 });
    const said = audio.say('sky.say.sun');
    await pass(100);
    audio.hush();
    expect(await outcomeOf(said)).toBeUndefined();
    expect(await heardAfter(1000)).toEqual([]);
  });

  test('a change of language ends the line', async () => {
    const { audio, translator, heardAfter } = phone(locale);
    void audio.say('sky.say.sun');
    expect(await heardAfter(100)).toEqual([sun]);
    await translator.changeLanguage(locale === 'en' ? 'mn' : 'en');
    expect(await heardAfter(0)).toEqual([]);
  });

  test('suspending ends the current line', async () => {
    const { audio, heardAfter } = phone(locale);
    void audio.say('sky.say.sun');
    expect(await heardAfter(100)).toEqual([sun]);
    audio.setSuspended(true);
    expect(await heardAfter(0)).toEqual([]);
  });

  test('no line or chime starts while suspended', async () => {
    const { audio, heardAfter } = phone(locale);
    audio.setSuspended(true);
    void audio.say('sky.say.sun');
    audio.chime('tap', 'little');
    expect(await heardAfter(100)).toEqual([]);
  });

  test('lines play again after resuming', async () => {
    const { audio, heardAfter } = phone(locale);
    audio.setSuspended(true);
    audio.setSuspended(false);
    void audio.say('sky.say.sun');
    expect(await heardAfter(100)).toEqual([sun]);
  });

  test('a chime does not cut a line off', async () => {
    const { audio, heardAfter } = phone(locale);
    void audio.say('sky.say.sun');
    await pass(100);
    audio.chime('tap', 'little');
    expect(await heardAfter(10)).toEqual([sun, 'chime_little_tap.mp3']);
  });
});

test("the phone's own Mongolian voice comes first, and the clip if it fails", async () => {
  const { audio, tts, heardAfter } = phone('mn', { voices: [mongolian] });
  void audio.say('sky.say.sun');
  expect(await heardAfter(100)).toEqual(['Нар']);
  tts.emit('tts-error');
  expect(await heardAfter(100)).toEqual(['mn_sky_say_sun.mp3']);
});

test('an English line with no voice is over at once', async () => {
  const { audio, heardAfter } = phone('en', { hasEngine: false });
  expect(await outcomeOf(audio.say('sky.say.sun'))).toBeUndefined();
  expect(await heardAfter(100)).toEqual([]);
});

describe('readText', () => {
  test('speaks the text when the device has a voice for its locale', async () => {
    const { audio, heardAfter } = phone('en');
    void audio.readText('Hello', 'en', 'sky.say.sun');
    expect(await heardAfter(100)).toEqual(['Hello']);
  });

  test('plays the fallback line when the device has no such voice', async () => {
    const { audio, heardAfter } = phone('mn');
    void audio.readText('Сайн уу', 'mn', 'sky.say.sun');
    expect(await heardAfter(100)).toEqual(['mn_sky_say_sun.mp3']);
  });

  test('skips the fallback line after a stop', async () => {
    const { audio, heardAfter } = phone('mn');
    void audio.readText('Сайн уу', 'mn', 'sky.say.sun');
    audio.hush();
    expect(await heardAfter(100)).toEqual([]);
  });
});

test('the youngest are spoken to more slowly', async () => {
  const { audio, tts } = phone('en');
  void audio.say('sky.say.sun', 'little');
  await pass();
  const [{ rate }] = tts.queue;
  void audio.say('sky.say.sun', 'teen');
  await pass();
  expect(rate).toBeLessThan(tts.queue[0].rate);
});

import { createVoice } from '../../src/device/native/voice';
import { english, mongolian, outcomeOf, pass, ttsDouble } from './soundDoubles';

jest.useFakeTimers();

function phone({ isAndroid = true, ...engine } = {}) {
  const tts = ttsDouble({ isAndroid, ...engine });
  return { tts, voice: createVoice(tts, isAndroid) };
}

describe.each([
  ['Android', true],
  ['iOS', false],
])('on %s', (_, isAndroid) => {
  test('a line settles when its speech ends, not when it is queued', async () => {
    const { tts, voice } = phone({ isAndroid });
    const spoken = voice.speak('Hello', 'en', 'gentle');
    expect(await outcomeOf(spoken)).toBe('pending');
    expect(tts.queue).toMatchObject([
      { text: 'Hello', voice: english.id, rate: 0.42, silentSwitch: 'ignore' },
    ]);
    tts.emit('tts-finish');
    expect(await spoken).toBe(true);
  });

  test('a replay cuts its line off and outlives the late cancel event', async () => {
    const { tts, voice } = phone({ isAndroid });
    const first = voice.speak('Hello', 'en', 'normal');
    await pass();
    const replay = voice.speak('Hello', 'en', 'normal');
    await pass(100);
    expect(await first).toBe(true);
    expect(await outcomeOf(replay)).toBe('pending');
    expect(tts.queue).toHaveLength(1);
  });

  test('Mongolian is never given to an English voice', async () => {
    const { tts, voice } = phone({ isAndroid });
    expect(await outcomeOf(voice.speak('Сайн', 'mn', 'normal'))).toBe(false);
    expect(tts.queue).toEqual([]);
  });

  test('nothing is spoken after the system refuses a listed voice', async () => {
    const { tts, voice } = phone({ isAndroid, voices: [english, mongolian] });
    await pass();
    tts.installed = [english];
    expect(await voice.speak('Сайн', 'mn', 'normal')).toBe(false);
    expect(tts.queue).toEqual([]);
  });

  test('a line whose end is never reported is stopped', async () => {
    const { tts, voice } = phone({ isAndroid });
    const spoken = voice.speak('Hello', 'en', 'normal');
    await pass(6000);
    expect(await outcomeOf(spoken)).toBe(true);
    expect(tts.queue).toEqual([]);
  });
});

test.each([
  ['needs the network', { networkConnectionRequired: true }],
  ['is not downloaded', { notInstalled: true }],
  ['is Manipuri', { language: 'mni-IN' }],
])('a voice that %s is not used', async (_, fault) => {
  const { voice } = phone({ voices: [{ ...mongolian, ...fault }] });
  expect(await outcomeOf(voice.speak('Сайн', 'mn', 'normal'))).toBe(false);
});

test('a line asked for during start-up is spoken once the engine is ready', async () => {
  const { tts, voice } = phone({ startUpMs: 800 });
  void voice.speak('Hello', 'en', 'normal');
  await pass(800);
  expect(tts.queue).toMatchObject([{ text: 'Hello' }]);
});

test('a phone with no engine answers at once', async () => {
  const { voice } = phone({ hasEngine: false });
  expect(await outcomeOf(voice.speak('Hello', 'en', 'normal'))).toBe(false);
});

test('a slow engine is waited for once, and used when it is ready', async () => {
  const { tts, voice } = phone({ startUpMs: 60_000 });
  await pass(3000);
  expect(await outcomeOf(voice.speak('Early', 'en', 'normal'))).toBe(false);
  await pass(60_000);
  void voice.speak('Late', 'en', 'normal');
  await pass();
  expect(tts.queue).toMatchObject([{ text: 'Late' }]);
});

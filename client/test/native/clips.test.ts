import { createClipPlayer } from '../../src/device/native/clips';
import { outcomeOf, pass, soundDouble } from './soundDoubles';

jest.useFakeTimers();

describe.each([
  ['Android', true],
  ['iOS', false],
])('on %s', (_, isAndroid) => {
  let Sound;
  let clips;

  beforeEach(() => {
    Sound = soundDouble({ isAndroid });
    clips = createClipPlayer(Sound, isAndroid);
  });

  test('a clip plays from the bundled folder at the media volume', async () => {
    const { ended } = clips.play('hello');
    await pass(2900);
    expect(Sound.audible()).toEqual(['hello.mp3']);
    expect(await outcomeOf(ended)).toBe('pending');
    expect(Sound.setCategory).toHaveBeenCalledWith('Playback', false);
  });

  test.each([
    ['ends', 'hello', 10, () => Sound.loaded.forEach(each => each.finish())],
    ['is stopped', 'hello', 10, playback => playback.stop()],
    ['is stopped while it loads', 'hello', 0, playback => playback.stop()],
    ['is paused by a call', 'hello', 10, () => pass(5000)],
    ['is missing', 'missing', 0, () => {}],
  ])('a clip that %s settles and is released', async (_how, name, ms, act) => {
    const playback = clips.play(name);
    await pass(ms);
    await act(playback);
    await pass(10);
    expect(await outcomeOf(playback.ended)).toBeUndefined();
    expect(Sound.loaded.size).toBe(0);
  });
});

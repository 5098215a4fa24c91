import type Sound from 'react-native-sound';
import type { ClipPlayer } from '../types';

const GRACE_MS = 2000;

export function createClipPlayer(
  Player: typeof Sound,
  isAndroid: boolean,
): ClipPlayer {
  // Follows the media volume, and is heard with the silent switch on.
  Player.setCategory('Playback', false);
  const folder = isAndroid ? 'asset:/sounds' : 'sounds';

  return {
    play(name) {
      let over = false;
      let timer: ReturnType<typeof setTimeout> | undefined;
      let settle: () => void;
      const ended = new Promise<void>(resolve => {
        settle = resolve;
      });

      // Releasing also stops the sound, and never calls play's callback.
      function stop() {
        over = true;
        clearTimeout(timer);
        sound.release();
        settle();
      }

      const sound = new Player(
        `${folder}/${name}.mp3`,
        Player.MAIN_BUNDLE,
        error => {
          if (error || over) {
            return stop();
          }
          // A call or unplugged headphones pause the clip without telling us.
          timer = setTimeout(stop, sound.getDuration() * 1000 + GRACE_MS);
          sound.play(stop);
        },
      );
      return { ended, stop };
    },
  };
}

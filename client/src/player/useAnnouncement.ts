import { useEffect } from 'react';
import type { SpokenLine } from '../i18n';
import { usePlayer } from './context';

/** Says a line between exercises, for as long as its card is shown. */
export function useAnnouncement(line: SpokenLine, withStar: boolean) {
  const { paused, say, hush, chime } = usePlayer();

  useEffect(() => {
    if (paused) {
      return;
    }
    if (withStar) {
      chime('star');
    }
    void say(line);
    return hush;
  }, [line, withStar, paused, say, hush, chime]);
}

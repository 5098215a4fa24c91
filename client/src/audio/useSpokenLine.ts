import { useFocusEffect } from '@react-navigation/native';
import type { AgeBand } from '@unaga/core';
import { useCallback } from 'react';
import type { SpokenLine } from '../i18n';
import { useAudio } from './context';

/** Says the line as the screen comes to the front, and stops when it leaves. */
export function useSpokenLine(line: SpokenLine | null, band?: AgeBand) {
  const audio = useAudio();

  useFocusEffect(
    useCallback(() => {
      if (line) {
        void audio.say(line, band);
        return audio.hush;
      }
    }, [audio, line, band]),
  );
}

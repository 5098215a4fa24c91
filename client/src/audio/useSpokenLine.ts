import { useIsFocused } from '@react-navigation/native';
import type { AgeBand } from '@unaga/core';
import { useEffect } from 'react';
import type { SpokenLine } from '../i18n';
import { useAudio } from './context';

/** Says the line as the screen comes to the front, and stops when it leaves. */
export function useSpokenLine(line: SpokenLine | null, band?: AgeBand) {
  const audio = useAudio();
  const isFocused = useIsFocused();

  // With useFocusEffect, the previous screen's cleanup would run last and stop this line.
  useEffect(() => {
    if (isFocused && line) {
      void audio.say(line, band);
      return audio.hush;
    }
  }, [audio, isFocused, line, band]);
}

import type { AgeBand } from '@unaga/core';
import { useEffect } from 'react';
import { useAudio } from '../../../audio/context';
import { useSpokenLine } from '../../../audio/useSpokenLine';
import type { SpokenLine } from '../../../i18n';
import { useChildProfile } from '../../../store/hooks';

export function useCelebration(line: SpokenLine, band: AgeBand) {
  const audio = useAudio();
  const { muted } = useChildProfile();

  useSpokenLine(muted ? null : line, band);
  useEffect(() => {
    if (!muted) {
      audio.chime('fanfare', band);
    }
  }, [audio, band, muted]);
}

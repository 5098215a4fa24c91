import type { AgeBand, Size } from '@unaga/core';
import type { Chime } from '../audio/clipNames';
import { requiredContext } from '../lib/requiredContext';
import type { SpokenLine } from '../i18n';

interface Player {
  band: AgeBand;
  paused: boolean;
  muted: boolean;
  /** True while the speaker button's instruction is being repeated. */
  isRepeating: boolean;
  /** The strip between the controls and the stage, where the foal and the prompt stand. */
  guideHeight: number;
  stage: Size;
  say(line: SpokenLine): Promise<void>;
  hush(): void;
  chime(name: Chime): void;
  setIdleLimit(ms: number): void;
  resetIdleTimer(): void;
  /** The second timeout without a touch in between pauses play, and returns `isAbsent`. */
  reportTimeout(): { isAbsent: boolean };
}

export const [PlayerContext, usePlayer] = requiredContext<Player>('Player');

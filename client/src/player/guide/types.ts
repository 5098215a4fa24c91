import type { SkillKey, TurnKind } from '@unaga/core';
import type { FoalPose } from '../../components/foal/Foal';
import type { SpokenLine } from '../../i18n';
import type { Cue } from '../trial/cue';
import type { Rewards } from './rewards';

export interface GuideProps {
  turn: TurnKind;
  cue: Cue | null;
  pose: FoalPose;
  prompt: SpokenLine;
  skill: SkillKey;
  /** Null in a test, where a falling level would mark an answer wrong. */
  level: number | null;
  rewards: Rewards;
  /** Ends the demonstration. Offered from age 10. */
  onSkip(): void;
}

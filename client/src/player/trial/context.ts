import type { View } from 'react-native';
import { requiredContext } from '../../lib/requiredContext';
import type { Outcome } from '../scene';

interface TrialControls {
  level: number;
  /** The targets that take a tap now; empty while input is locked. */
  open: ReadonlySet<string>;
  /** The target that the outcome is about. */
  marked: string | null;
  outcome: Outcome | null;
  questionIndex: number;
  /** The open targets bounce each time this grows. */
  nudgeCount: number;
  tap(target: string): void;
  /** Where the pointing hand finds each target. */
  views: Map<string, View>;
}

export const [TrialContext, useTrialControls] =
  requiredContext<TrialControls>('Trial');

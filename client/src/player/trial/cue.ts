import { ANSWER, type Phase, type TurnKind } from '@unaga/core';
import { sumBy } from 'es-toolkit';
import type { TrialSetup, TrialState } from './trialState';

/** What the child should do at this instant. `hold` means that the right answer is no tap. */
export type Cue = 'watch' | 'tap' | 'hold';

/** A shorter input lock is only a gap between questions, and needs no cue. */
const MIN_WATCH_MS = 1000;

const hasWatchPhase = (phases: readonly Phase[]) =>
  sumBy(phases, ({ open, ms = 0 }) => (open ? 0 : ms)) >= MIN_WATCH_MS;

/** Returns null in a scored stream, where a cue would distract or reveal the answer. */
export function getCue(
  { exercise, trial }: TrialSetup,
  { step, questionIndex, phaseIndex, verdicts }: TrialState,
  turn: TurnKind,
): Cue | null {
  const question = trial.questions[questionIndex];
  const phases = exercise.phases(question);

  if (turn === 'scored' && (exercise.continuous || !hasWatchPhase(phases))) {
    return null;
  }
  if (turn === 'demonstration' || phases[phaseIndex].name !== ANSWER) {
    return 'watch';
  }
  if (exercise.continuous && exercise.solve(question).length === 0) {
    return 'hold';
  }
  const isCorrecting =
    step !== 'asking' &&
    verdicts[questionIndex] === 'wrong' &&
    trial.purpose !== 'placement';
  return isCorrecting ? 'watch' : 'tap';
}

import { ANSWER, type Phase, type TurnKind } from '@unaga/core';
import { sumBy } from 'es-toolkit';
import type { TrialSetup, TrialState } from './trialState';

/** What the child should do at this instant. `hold` means that the right answer is no tap. */
export type Cue = 'watch' | 'tap' | 'hold';

/** A shorter input lock is only a gap between questions, and needs no cue. */
const MIN_WATCH_MS = 1000;

/** The total duration of the `phases` that take no input. */
export const getWatchMs = (phases: readonly Phase[]) =>
  sumBy(phases, ({ open, ms = 0 }) => (open ? 0 : ms));

/** True from the answer phase of a no-go question onwards. */
export function isHoldDue(
  { exercise, trial }: TrialSetup,
  { questionIndex, phaseIndex }: TrialState,
) {
  const question = trial.questions[questionIndex];
  const answerIndex = exercise
    .phases(question)
    .findIndex(({ name }) => name === ANSWER);
  // Only streams have no-go questions, and solving a puzzle can be slow.
  return (
    exercise.continuous &&
    phaseIndex >= answerIndex &&
    exercise.solve(question).length === 0
  );
}

/** Returns null in a scored stream, where a cue would distract or reveal the answer. */
export function getCue(
  setup: TrialSetup,
  state: TrialState,
  turn: TurnKind,
): Cue | null {
  const { exercise, trial } = setup;
  const { step, questionIndex, phaseIndex, verdicts } = state;
  const question = trial.questions[questionIndex];
  const phases = exercise.phases(question);
  const hasWatchPhase = getWatchMs(phases) >= MIN_WATCH_MS;

  if (turn === 'scored' && (exercise.continuous || !hasWatchPhase)) {
    return null;
  }
  if (isHoldDue(setup, state)) {
    return 'hold';
  }
  if (turn === 'demonstration' || phases[phaseIndex].name !== ANSWER) {
    return 'watch';
  }
  const isCorrecting =
    step !== 'asking' &&
    verdicts[questionIndex] === 'wrong' &&
    trial.purpose !== 'placement';
  return isCorrecting ? 'watch' : 'tap';
}

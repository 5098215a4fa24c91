import { isUntimedPuzzle, pace, type Exercise, type Trial } from '@unaga/core';
import { range, sum, sumBy } from 'es-toolkit';

// How fast the simulated child is. Everything else comes from the player's own timings.
const childPace = {
  firstTapMs: 2000,
  puzzleThoughtMs: 4500,
  nextTapMs: 700,
  shareOfDeadline: 0.7,
};
const SPOKEN_LESSON_MS = 7000;
const OPENING_CARD_MS = 3000;

/** The time from a question's start to its verdict, with `tappingMs` for the taps in their phase. */
function askingMs(exercise: Exercise, question: unknown, tappingMs) {
  const phases = exercise.phases(question);
  const taps = exercise.solve(question);
  const tapPhase = phases.findIndex(({ name }) => name === taps.at(-1)?.phase);
  return tapPhase < 0
    ? sumBy(phases, ({ ms }) => ms)
    : sumBy(phases.slice(0, tapPhase), ({ ms }) => ms) +
        tappingMs(phases[tapPhase], taps.length);
}

/** How long a question takes when answered right and when answered wrong, feedback included. */
export function questionTimes(
  exercise: Exercise,
  trial: Trial,
  question: unknown,
) {
  const firstMs = isUntimedPuzzle(exercise, trial)
    ? childPace.puzzleThoughtMs
    : childPace.firstTapMs;
  const nextMs = childPace.nextTapMs + (exercise.moveMs ?? 0);
  const answeredMs = askingMs(exercise, question, (phase, taps) =>
    Math.min(
      firstMs + (taps - 1) * nextMs,
      (phase.ms ?? Infinity) * childPace.shareOfDeadline,
    ),
  );
  const taps = exercise.solve(question).length;
  const shownMs =
    trial.purpose === 'placement'
      ? 0
      : sumBy(range(1, Math.max(taps, 1) + 1), shown =>
          pace.shownTapMs(exercise, trial.level, taps, shown),
        );

  return {
    right: answeredMs + pace.feedbackMs(exercise, trial.purpose, 'right'),
    wrong:
      answeredMs + pace.feedbackMs(exercise, trial.purpose, 'wrong') + shownMs,
  };
}

/** A placement block's opening card, its demonstration and its one try. */
export function blockOpeningMs(exercise: Exercise, lesson: Trial) {
  const demonstrationMs = sumBy(
    lesson.questions,
    question =>
      exercise.feedbackMs +
      askingMs(exercise, question, (phase, taps) =>
        sum(
          range(taps).map(made =>
            pace.demonstratedTapMs(phase, lesson.level, taps, made),
          ),
        ),
      ),
  );
  const tryMs = sumBy(
    lesson.questions,
    question => questionTimes(exercise, lesson, question).right,
  );
  return OPENING_CARD_MS + Math.max(demonstrationMs, SPOKEN_LESSON_MS) + tryMs;
}

import type { Exercise, Trial } from '../exercises';
import type { SkillKey } from '../skills';

const memorySkills: SkillKey[] = ['working_memory', 'visual_memory'];

/** Such a puzzle waits through a pause as it stands. A timed or memory trial starts afresh. */
export const isUntimedPuzzle = (exercise: Exercise, trial: Trial) =>
  !exercise.continuous &&
  !memorySkills.includes(exercise.skillKey) &&
  trial.questions.every(question =>
    exercise.phases(question).every(phase => phase.ms === undefined),
  );

/** With no touch for this long the child has walked away, and play pauses. */
export const idleLimitMs = (untimedPuzzle: boolean) =>
  untimedPuzzle ? 120_000 : 60_000;

import {
  isTrialOver,
  type Exercise,
  type Tap,
  type Trial,
  type Verdict,
} from '@unaga/core';

export interface TrialState {
  step: 'asking' | 'judged' | 'showing' | 'over';
  questionIndex: number;
  phaseIndex: number;
  taps: Tap[];
  verdicts: Verdict[];
  /** From the start of the open phase to the question's first tap. */
  reactionMs: number | null;
  expired: boolean;
}

export type TrialEvent =
  | { type: 'tap'; target: string; questionIndex: number; reactionMs: number }
  | { type: 'timeUp'; moment: string };

export interface TrialSetup {
  exercise: Exercise;
  trial: Trial;
}

const unanswered = {
  step: 'asking',
  phaseIndex: 0,
  taps: [],
  reactionMs: null,
  expired: false,
} satisfies Partial<TrialState>;

export const trialStart: TrialState = {
  ...unanswered,
  questionIndex: 0,
  verdicts: [],
};

/** Names the stretch of a trial that one timer belongs to. */
export const momentOf = ({
  questionIndex,
  step,
  phaseIndex,
  taps,
}: TrialState) =>
  `${questionIndex}/${step}/${step === 'showing' ? taps.length : phaseIndex}`;

export function advanceTrial(
  setup: TrialSetup,
  state: TrialState,
  event: TrialEvent,
): TrialState {
  const { exercise, trial } = setup;
  const question = trial.questions[state.questionIndex];
  const phases = exercise.phases(question);

  function judged(next: TrialState): TrialState {
    const verdict = exercise.judge(question, next.taps, next.expired);
    return verdict
      ? { ...next, step: 'judged', verdicts: [...next.verdicts, verdict] }
      : next;
  }

  function nextQuestion(): TrialState {
    return isTrialOver(trial, state.verdicts)
      ? { ...state, step: 'over' }
      : { ...state, ...unanswered, questionIndex: state.questionIndex + 1 };
  }

  function shown(count: number): TrialState {
    const taps = exercise.solve(question).slice(0, count);
    const tapPhase = phases.findIndex(
      ({ name }) => name === taps.at(-1)?.phase,
    );
    return {
      ...state,
      step: 'showing',
      taps,
      phaseIndex: tapPhase < 0 ? phases.length - 1 : tapPhase,
    };
  }

  if (event.type === 'tap') {
    const phase = phases[state.phaseIndex];
    const counts =
      state.step === 'asking' &&
      event.questionIndex === state.questionIndex &&
      phase.open &&
      exercise.targets(question, state.taps).includes(event.target);
    return counts
      ? judged({
          ...state,
          taps: [...state.taps, { target: event.target, phase: phase.name }],
          reactionMs: state.reactionMs ?? event.reactionMs,
        })
      : state;
  }

  if (event.moment !== momentOf(state)) {
    return state;
  }
  switch (state.step) {
    case 'asking':
      return state.phaseIndex < phases.length - 1
        ? { ...state, phaseIndex: state.phaseIndex + 1 }
        : judged({ ...state, expired: true });
    case 'judged':
      return state.verdicts.at(-1) === 'wrong' && trial.purpose !== 'placement'
        ? shown(1)
        : nextQuestion();
    case 'showing':
      return state.taps.length < exercise.solve(question).length
        ? shown(state.taps.length + 1)
        : nextQuestion();
    case 'over':
      return state;
  }
}

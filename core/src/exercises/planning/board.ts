import { answerPhase, tapsOn } from '../answers';
import type { Play, Tap, Verdict } from '../types';

interface Board<Question, State> {
  stateAfter(question: Question, taps: readonly string[]): State;
  options(state: State, question: Question): readonly (string | number)[];
  verdict(state: State, question: Question): Verdict | null;
}

/** An untimed puzzle. It is judged by the state that the taps lead to, so every way of solving it counts. */
export function playOnBoard<
  Question extends { solution: readonly (string | number)[] },
  State,
>({ stateAfter, options, verdict }: Board<Question, State>): Play<Question> {
  const stateOf = (question: Question, taps: readonly Tap[]) =>
    stateAfter(
      question,
      taps.map(tap => tap.target),
    );

  return {
    phases: () => [answerPhase()],
    targets: (question, taps) =>
      options(stateOf(question, taps), question).map(String),
    judge: (question, taps) => verdict(stateOf(question, taps), question),
    solve: ({ solution }) => tapsOn(solution),
  };
}

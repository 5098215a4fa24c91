import { pace } from '@unaga/core';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useMemo,
  useReducer,
  useRef,
} from 'react';
import { useDevice } from '../../device/context';
import { usePlayer } from '../context';
import {
  advanceTrial,
  momentOf,
  trialStart,
  type TrialEvent,
  type TrialSetup,
  type TrialState,
} from './trialState';

/** Runs a trial's timers and takes its taps. In a demonstration it also makes the taps. */
export function useTrial(setup: TrialSetup, demonstrating: boolean) {
  const { exercise, trial } = setup;
  const { moveMs = 0 } = exercise;
  const { clock } = useDevice();
  const { paused } = usePlayer();
  const [latestState, dispatch] = useReducer(
    (before: TrialState, event: TrialEvent) =>
      advanceTrial(setup, before, event),
    trialStart,
  );
  // The reducer judges a tap at once. The scene renders it at low priority, so that a slow render delays neither the press animation nor the next touch.
  const deferredState = useDeferredValue(latestState);
  const hasUnrenderedTap =
    deferredState.step === 'asking' &&
    latestState.taps.length > deferredState.taps.length;
  const state = hasUnrenderedTap ? deferredState : latestState;

  const { questionIndex, step, taps } = state;
  const question = trial.questions[questionIndex];
  const phases = useMemo(() => exercise.phases(question), [exercise, question]);
  const solution = useMemo(
    () => exercise.solve(question),
    [exercise, question],
  );
  const phase = phases[state.phaseIndex];
  const moment = momentOf(state);

  const due =
    demonstrating && step === 'asking' ? solution.at(taps.length) : undefined;
  const demonstrated = due?.phase === phase.name ? due.target : null;
  const demonstratedMs =
    pace.demonstratedTapMs(phase, trial.level, solution.length, taps.length) +
    (taps.length > 0 ? moveMs : 0);

  const waitMs = {
    asking: demonstrated === null ? phase.ms : undefined,
    judged: pace.feedbackMs(
      exercise,
      trial.purpose,
      state.verdicts[questionIndex],
    ),
    showing: pace.shownTapMs(
      exercise,
      trial.level,
      solution.length,
      taps.length,
    ),
    over: undefined,
  }[step];

  useEffect(() => {
    if (waitMs !== undefined && !paused) {
      const timer = setTimeout(
        () => dispatch({ type: 'timeUp', moment }),
        waitMs,
      );
      return () => clearTimeout(timer);
    }
  }, [moment, waitMs, paused]);

  useEffect(() => {
    if (demonstrated !== null && !paused) {
      const timer = setTimeout(
        () =>
          dispatch({
            type: 'tap',
            target: demonstrated,
            questionIndex,
            reactionMs: 0,
          }),
        demonstratedMs,
      );
      return () => clearTimeout(timer);
    }
  }, [demonstrated, demonstratedMs, questionIndex, taps.length, paused]);

  const touch = useRef({ questionIndex, phaseBegan: 0, lockedUntil: 0 });
  useLayoutEffect(() => {
    touch.current.phaseBegan = clock.monotonic();
  }, [clock, moment]);
  useLayoutEffect(() => {
    touch.current.questionIndex = questionIndex;
    touch.current.lockedUntil = clock.monotonic() + pace.SETTLE_MS;
  }, [clock, questionIndex, paused]);

  const tap = useCallback(
    (target: string) => {
      const now = clock.monotonic();
      if (now >= touch.current.lockedUntil) {
        touch.current.lockedUntil = now + Math.max(pace.TAP_GAP_MS, moveMs);
        dispatch({
          type: 'tap',
          target,
          questionIndex: touch.current.questionIndex,
          reactionMs: Math.round(now - touch.current.phaseBegan),
        });
      }
    },
    [clock, moveMs],
  );

  return {
    state,
    question,
    phase,
    solution,
    tap,
    demonstrated,
    demonstratedMs,
  };
}

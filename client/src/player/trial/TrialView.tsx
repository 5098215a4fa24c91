import { ANSWER, type Trial, type TurnKind, type Verdict } from '@unaga/core';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { View } from 'react-native';
import { usePlayer } from '../context';
import type { Outcome, SceneEntry } from '../scene';
import { TrialContext } from './context';
import { getCue, isHoldDue, type Cue } from './cue';
import { DeadlineBar } from './DeadlineBar';
import { Hand } from './Hand';
import { getHintTarget } from './hint';
import { momentOf, type TrialState } from './trialState';
import { useNudge } from './useNudge';
import { useTrial } from './useTrial';

export interface Answer {
  /** Of all the trial's questions so far. */
  verdicts: Verdict[];
  reactionMs: number | null;
}

interface Props {
  scene: SceneEntry;
  trial: Trial;
  turn: TurnKind;
  onCueChange(cue: Cue | null): void;
  /** Called when an untimed question has waited too long for a tap. */
  onIdle(): void;
  onAnswer(answer: Answer): void;
  onOver(): void;
}

/** The hand starts moving this long before a demonstrated tap, so that the child sees the question first. */
const HAND_LEAD_MS = 800;

function outcomeOf(
  { step, verdicts }: TrialState,
  inTest: boolean,
): Outcome | null {
  if (step === 'asking') {
    return null;
  }
  if (inTest) {
    return 'noted';
  }
  if (verdicts.at(-1) === 'right') {
    return 'right';
  }
  return step === 'judged' ? 'wrong' : 'shown';
}

/** Plays one trial. Give each trial its own key, so that nothing outlives it. */
export function TrialView({
  scene: { exercise, Scene, showsDeadline },
  trial,
  turn,
  onCueChange,
  onIdle,
  onAnswer,
  onOver,
}: Props) {
  const { band, stage, chime } = usePlayer();
  const demonstrating = turn === 'demonstration';
  const {
    state,
    question,
    phase,
    solution,
    tap,
    demonstrated,
    demonstratedMs,
  } = useTrial({ exercise, trial }, demonstrating);
  const { step, questionIndex, verdicts } = state;
  const [views] = useState(() => new Map<string, View>());

  const outcome = outcomeOf(state, trial.purpose === 'placement');
  const taps = useMemo(
    () => state.taps.map(({ target }) => target),
    [state.taps],
  );
  const lastTap = taps.at(-1) ?? null;
  const marked =
    outcome === 'shown' || (outcome && !state.expired) ? lastTap : null;
  const listening = step === 'asking' && phase.open === true && !demonstrating;
  const awaitsAnswer = listening && phase.name === ANSWER;

  const { nudgeCount, handleStrayTouch } = useNudge({
    inputKey: awaitsAnswer ? `${questionIndex}/${taps.length}` : null,
    hasDeadline: phase.ms !== undefined,
    onIdle,
  });
  const hintTarget =
    turn === 'try' && nudgeCount > 0 ? getHintTarget(solution, taps) : null;

  const cue = getCue({ exercise, trial }, state, turn);
  useLayoutEffect(() => onCueChange(cue), [cue, onCueChange]);

  const controls = useMemo(
    () => ({
      level: trial.level,
      open: new Set(listening ? exercise.targets(question, state.taps) : []),
      marked,
      outcome,
      questionIndex,
      nudgeCount,
      tap,
      views,
    }),
    [
      trial.level,
      listening,
      exercise,
      question,
      state.taps,
      marked,
      outcome,
      questionIndex,
      nudgeCount,
      tap,
      views,
    ],
  );

  const reportAnswer = useEffectEvent(() => {
    chime(outcome === 'right' || outcome === 'noted' ? outcome : 'miss');
    onAnswer({ verdicts, reactionMs: state.reactionMs });
  });
  const reportOver = useEffectEvent(onOver);
  const tick = useEffectEvent(() => chime('tap'));

  useEffect(() => {
    if (step === 'judged') {
      reportAnswer();
    } else if (step === 'over') {
      reportOver();
    } else if (step === 'asking' && taps.length > 0) {
      tick();
    }
  }, [step, questionIndex, taps.length]);

  const pointedAt = demonstrating
    ? (demonstrated ?? lastTap)
    : outcome === 'shown'
      ? lastTap
      : hintTarget;
  const who = demonstrating ? 'foal' : 'child';

  return (
    <View
      testID={`trial/${trial.exerciseId}/${trial.level}/${trial.seed}/${trial.purpose}/${who}/${momentOf(state)}/${taps.length}`}
      collapsable={false}
      onStartShouldSetResponder={handleStrayTouch}
      style={stage}
    >
      {/* Unflattened, or on a phone the scene's raised parts would cover the hand. */}
      <View collapsable={false} style={stage}>
        <TrialContext value={controls}>
          <Scene
            key={exercise.continuous ? 0 : questionIndex}
            question={question}
            index={questionIndex}
            phase={phase.name}
            taps={taps}
            outcome={outcome}
            stage={stage}
            band={band}
          />
        </TrialContext>
      </View>
      {band !== 'little' &&
        awaitsAnswer &&
        phase.ms !== undefined &&
        showsDeadline && <DeadlineBar key={momentOf(state)} ms={phase.ms} />}
      {(demonstrating || outcome === 'shown' || hintTarget !== null) && (
        <Hand
          target={pointedAt}
          views={views}
          delayMs={
            demonstrating ? Math.max(0, demonstratedMs - HAND_LEAD_MS) : 0
          }
          travelMs={
            outcome === 'shown' ? 160 : Math.min(500, demonstratedMs * 0.7)
          }
          pressCount={taps.length}
          holding={isHoldDue({ exercise, trial }, state)}
        />
      )}
    </View>
  );
}

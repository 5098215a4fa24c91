import { ANSWER, type Trial, type Verdict } from '@unaga/core';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { View } from 'react-native';
import { usePlayer } from '../context';
import type { Outcome, SceneEntry } from '../scene';
import { TrialContext } from './context';
import { DeadlineBar } from './DeadlineBar';
import { Hand } from './Hand';
import { momentOf, type TrialState } from './trialState';
import { useTrial } from './useTrial';

export interface Answer {
  /** Of all the trial's questions so far. */
  verdicts: Verdict[];
  reactionMs: number | null;
}

interface Props {
  scene: SceneEntry;
  trial: Trial;
  demonstrating: boolean;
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
  demonstrating,
  onAnswer,
  onOver,
}: Props) {
  const { band, stage, chime } = usePlayer();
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

  const controls = useMemo(
    () => ({
      level: trial.level,
      open: new Set(listening ? exercise.targets(question, state.taps) : []),
      marked,
      outcome,
      questionIndex,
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
      : null;
  const who = demonstrating ? 'foal' : 'child';

  return (
    <View
      testID={`trial/${trial.exerciseId}/${trial.level}/${trial.seed}/${trial.purpose}/${who}/${momentOf(state)}/${taps.length}`}
      collapsable={false}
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
        listening &&
        phase.name === ANSWER &&
        phase.ms !== undefined &&
        showsDeadline && <DeadlineBar key={momentOf(state)} ms={phase.ms} />}
      {(demonstrating || outcome === 'shown') && (
        <Hand
          target={pointedAt}
          views={views}
          delayMs={
            demonstrating ? Math.max(0, demonstratedMs - HAND_LEAD_MS) : 0
          }
          travelMs={demonstrating ? Math.min(500, demonstratedMs * 0.7) : 160}
          pressCount={taps.length}
          holding={
            (outcome !== null || phase.open === true) && solution.length === 0
          }
        />
      )}
    </View>
  );
}

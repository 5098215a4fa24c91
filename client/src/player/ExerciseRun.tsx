import {
  firstTurn,
  itemResults,
  nextTurn,
  idleLimitMs,
  isUntimedPuzzle,
  type Exercise,
  type Scored,
  type Trial,
  type Turn,
  type Verdict,
} from '@unaga/core';
import { randomInt } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FoalPose } from '../components/foal/Foal';
import type { SpokenLine } from '../i18n';
import { usePlayer } from './context';
import { getDemonstrationLevel } from './demonstrationLevel';
import { Guide } from './guide/Guide';
import { countAnswer, initialRewards } from './guide/rewards';
import type { SceneEntry } from './scene';
import { Subtitle } from './Subtitle';
import type { Cue } from './trial/cue';
import { TrialView, type Answer } from './trial/TrialView';
import { useTurnSpeech } from './useTurnSpeech';

interface Props {
  scene: SceneEntry;
  /** Of the next trial. */
  level: number;
  purpose: 'practice' | 'placement';
  /** Each trial takes the next seed. Left out, the first is drawn at random. */
  firstSeed?: number;
  isTaught(lesson: SpokenLine): boolean;
  /** Once true, the trial on screen is the last. */
  closing: boolean;
  onTaught(lesson: SpokenLine): void;
  onScored(scored: Scored): void;
  onDone(): void;
}

interface Round {
  turn: Turn;
  trial: Trial;
  verdicts: Verdict[];
}

function poseFor(
  { turn, trial, verdicts }: Round,
  exercise: Exercise,
): FoalPose {
  if (turn.kind === 'demonstration') {
    return 'pointing';
  }
  // In a stream the foal would draw the eye, and in a test it would give the verdict away.
  if (exercise.continuous || trial.purpose === 'placement') {
    return 'waiting';
  }
  const result = itemResults(trial, verdicts).at(0);
  if (result === undefined) {
    return 'waiting';
  }
  return result ? 'cheering' : 'thinking';
}

/** One exercise from its lesson to its last trial, in a test or a session. */
export function ExerciseRun({
  scene,
  level,
  purpose,
  firstSeed,
  isTaught,
  closing,
  onTaught,
  onScored,
  onDone,
}: Props) {
  const {
    paused,
    muted,
    say,
    hush,
    resetIdleTimer,
    setIdleLimit,
    reportTimeout,
  } = usePlayer();
  const { exercise } = scene;

  const roundFor = (turn: Turn, seed: number): Round => ({
    turn,
    trial: exercise.generate(
      turn.kind === 'demonstration'
        ? getDemonstrationLevel(scene, level, seed)
        : level,
      seed,
      turn.kind === 'scored' ? purpose : 'lesson',
    ),
    verdicts: [],
  });
  const [round, setRound] = useState(() =>
    roundFor(
      firstTurn(purpose, isTaught(scene.linesAt(level).lesson)),
      firstSeed ?? randomInt(2 ** 30),
    ),
  );
  const { turn, trial } = round;
  const lines = scene.linesAt(trial.level);
  const [cue, setCue] = useState<Cue | null>(null);
  const [rewards, setRewards] = useState(initialRewards);

  function moveOn(following: Turn) {
    hush();
    if (turn.kind === 'try' && following.kind === 'scored') {
      onTaught(lines.lesson);
    }
    if (closing) {
      onDone();
    } else {
      setRound(roundFor(following, trial.seed + 1));
    }
  }

  const turnAfter = () =>
    nextTurn(turn, itemResults(trial, round.verdicts), purpose);
  const [overTrial, setOverTrial] = useState<Trial | null>(null);
  const explaining = useTurnSpeech(turn.kind, lines);

  const isOver = overTrial === trial && !paused;
  // Some rules are stated only in the lesson line, so a muted reader gets it in writing.
  const showsLesson = isOver && turn.kind === 'demonstration' && muted;

  const startNextTurn = () => moveOn(turnAfter());
  const finishTrial = useEffectEvent(startNextTurn);
  const finished = isOver && !explaining && !showsLesson;
  useEffect(() => {
    if (finished) {
      finishTrial();
    }
  }, [finished]);

  const untimed = isUntimedPuzzle(exercise, trial);
  useEffect(() => setIdleLimit(idleLimitMs(untimed)), [setIdleLimit, untimed]);

  // Watching a lesson is not idleness. The help after misses gets no reset, since an absent child also misses.
  const isWatchingLesson = turn.kind === 'demonstration' && turn.triesLeft > 0;
  useEffect(() => {
    if (isWatchingLesson) {
      resetIdleTimer();
      return resetIdleTimer;
    }
  }, [isWatchingLesson, resetIdleTimer]);

  const dropTrial = useEffectEvent(() => {
    if (turn.kind === 'demonstration') {
      moveOn(turn);
    } else if (!untimed) {
      startNextTurn();
    }
  });
  useEffect(() => {
    if (paused) {
      dropTrial();
    }
  }, [paused]);

  function takeAnswer({ verdicts, reactionMs }: Answer) {
    const verdict = verdicts[verdicts.length - 1];
    const isTimeout = verdict === 'wrong' && reactionMs === null;
    // A whole timed block can run out before the idle timeout, which would place an absent child at level 1.
    if (
      trial.purpose === 'placement' &&
      isTimeout &&
      reportTimeout().isAbsent
    ) {
      return;
    }
    setRound({ ...round, verdicts });
    if (turn.kind !== 'demonstration') {
      setRewards(countAnswer(rewards, trial.purpose, verdict));
    }
    if (turn.kind === 'scored') {
      const decidedBefore = itemResults(trial, verdicts.slice(0, -1)).length;
      onScored({
        results: itemResults(trial, verdicts).slice(decidedBefore),
        reactionMs,
      });
    }
  }

  return (
    <>
      <Guide
        turn={turn.kind}
        cue={cue}
        pose={poseFor(round, exercise)}
        prompt={lines.prompt}
        skill={exercise.skillKey}
        level={purpose === 'practice' ? trial.level : null}
        rewards={rewards}
        onSkip={startNextTurn}
      />
      <TrialView
        key={trial.seed}
        scene={scene}
        trial={trial}
        turn={turn.kind}
        onCueChange={setCue}
        onIdle={() => say(lines.prompt)}
        onAnswer={takeAnswer}
        onOver={() => setOverTrial(trial)}
      />
      {showsLesson && <Subtitle line={lines.lesson} onClose={startNextTurn} />}
    </>
  );
}

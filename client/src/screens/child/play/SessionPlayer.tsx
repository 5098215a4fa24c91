import {
  answerExercise,
  bandForAge,
  endExercise,
  exerciseClock,
  noteTaught,
  setRunning,
  skipExercise,
  type BySkill,
  type Practice,
  type Scored,
  type Session,
  type SkillLevel,
} from '@unaga/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useBackInterceptor } from '../../../hooks/useBackInterceptor';
import { ExerciseRun } from '../../../player/ExerciseRun';
import { PlayerFrame } from '../../../player/PlayerFrame';
import { ProgressPips } from '../../../player/ProgressPips';
import type { Rule } from '../../../sync/practiceController';
import { sceneOf } from '../../exercises';
import { CrashCard } from './CrashCard';
import { StarsCard, TitleCard } from './ExerciseCards';
import { useSessionClock } from './useSessionClock';
import { useSoundChoice } from './useSoundChoice';

interface Props {
  practice: Practice;
  session: Session;
  skills: BySkill<SkillLevel>;
  apply(rule: Rule): void;
  onLeave(): void;
  onFinish(): void;
}

export function SessionPlayer({
  practice,
  session,
  skills,
  apply,
  onLeave,
  onFinish,
}: Props) {
  // The session moves on when an exercise ends; the screen follows after its stars.
  const [place, setPlace] = useState(session.results.length);
  const [titled, setTitled] = useState(false);
  const [crashed, setCrashed] = useState(false);
  const { cut, closing, share, nextDeadlineMs } = exerciseClock(
    practice,
    session,
  );
  const catchUp = useSessionClock({ ...session, nextDeadlineMs }, apply);

  const band = bandForAge(session.age);
  const planned = session.plan[place];
  const scene = sceneOf(planned.exerciseId);
  const result = session.results.at(place);
  const { level } = skills[planned.skillKey];

  function applyNow(rule: Rule) {
    catchUp();
    apply(rule);
  }
  const pause = () => applyNow(before => setRunning(before, false));

  function score(scored: Scored) {
    apply((before, moment) => answerExercise(before, scored, moment));
    catchUp();
  }

  function handleCrash() {
    setCrashed(true);
    applyNow((before, moment) => skipExercise(before, place, moment));
  }

  function goOn() {
    if (place + 1 < session.plan.length) {
      setPlace(place + 1);
      setTitled(false);
      setCrashed(false);
    } else {
      onFinish();
    }
  }

  useBackInterceptor(session.running, pause);
  const leave = useEffectEvent(pause);
  useEffect(() => () => leave(), []);

  const stop = useEffectEvent(() => applyNow(endExercise));
  useEffect(() => {
    if (cut && !result) {
      stop();
    }
  }, [cut, result]);

  // A pip that filled with time would be a timer, which no child under 6 is shown.
  const done = result ? place + 1 : place + (band === 'little' ? 0 : share);

  return (
    <PlayerFrame
      {...useSoundChoice()}
      band={band}
      paused={!session.running && session.results.length < session.plan.length}
      progress={<ProgressPips done={done} total={session.plan.length} />}
      instruction={scene.linesAt(level).lesson}
      onPause={pause}
      onResume={() => applyNow(before => setRunning(before, true))}
      onLeave={onLeave}
    >
      {crashed && <CrashCard onDone={goOn} />}
      {result && !crashed && <StarsCard result={result} onDone={goOn} />}
      {!result && !titled && (
        <TitleCard planned={planned} onDone={() => setTitled(true)} />
      )}
      {!result && titled && (
        <ErrorBoundary fallback={null} onError={handleCrash}>
          <ExerciseRun
            scene={scene}
            level={level}
            purpose="practice"
            isTaught={lesson => practice.taught.includes(lesson)}
            closing={closing}
            onTaught={lesson => apply(before => noteTaught(before, lesson))}
            onScored={score}
            onDone={() => applyNow(endExercise)}
          />
        </ErrorBoundary>
      )}
    </PlayerFrame>
  );
}

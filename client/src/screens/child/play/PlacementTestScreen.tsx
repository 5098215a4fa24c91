import {
  abandonTest,
  answerTest,
  bandForAge,
  currentBlock,
  ITEMS_PER_BLOCK,
  noteTaught,
  placementBlock,
  placementExerciseFor,
  skillKeys,
  skipBlock,
  startTest,
  type Scored,
} from '@unaga/core';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import type { ChildProps } from '../../../navigation/routes';
import { useBackInterceptor } from '../../../hooks/useBackInterceptor';
import { ExerciseRun } from '../../../player/ExerciseRun';
import { PlayerFrame } from '../../../player/PlayerFrame';
import { ProgressPips } from '../../../player/ProgressPips';
import { sceneOf } from '../../exercises';
import { usePractice } from '../usePractice';
import { BlockIntro } from './BlockIntro';
import { getBlockIntroKind } from './blockIntroKind';
import { CrashCard } from './CrashCard';
import { useSoundChoice } from './useSoundChoice';

export function PlacementTestScreen({
  navigation,
}: ChildProps<'PlacementTest'>) {
  const { t } = useTranslation();
  const { practice, apply, age: ageToday } = usePractice();
  const [age] = useState(practice.test?.record.age ?? ageToday);
  const test = practice.test?.record ?? { age, answers: [] };
  const [entryBlock] = useState(currentBlock(test));
  // The saved test moves on at the answer; the screen follows once the answer's feedback is over.
  const [block, setBlock] = useState(entryBlock);
  const [playing, setPlaying] = useState(false);
  const [undecidedAnswerCount, setUndecidedAnswerCount] = useState(0);
  const [paused, setPaused] = useState(false);

  const { skillKey, answered, nextLevel } = placementBlock(test, block);
  const scene = sceneOf(placementExerciseFor(skillKey, age).id);
  const placed = practice.test === null && practice.progress.skills !== null;
  // An item takes a varying number of answers, so each one fills a fraction of what is left of its pip.
  const itemProgress = 1 - 0.7 ** undecidedAnswerCount;

  useBackInterceptor(playing && !paused, () => setPaused(true));
  useEffect(() => {
    apply((before, moment) => startTest(before, age, moment));
    return () => apply(abandonTest);
  }, [apply, age]);

  function recordLesson(lesson: string) {
    // The test's lesson has only one try, so ages 3–5 get the full lesson in practice too.
    if (bandForAge(age) !== 'little') {
      apply(before => noteTaught(before, lesson));
    }
  }

  function recordAnswer(scored: Scored) {
    apply((before, moment) => answerTest(before, scored, moment));
    setUndecidedAnswerCount(count =>
      scored.results.length > 0 ? 0 : count + 1,
    );
  }

  function endBlock() {
    setUndecidedAnswerCount(0);
    if (placed) {
      navigation.replace('PlacementResult');
    } else {
      setBlock(block + 1);
      setPlaying(false);
    }
  }

  return (
    <PlayerFrame
      {...useSoundChoice()}
      band={bandForAge(age)}
      paused={paused}
      progress={
        playing ? (
          <ProgressPips
            done={placed ? ITEMS_PER_BLOCK : answered + itemProgress}
            total={ITEMS_PER_BLOCK}
          />
        ) : (
          <ProgressPips done={block} total={skillKeys.length} />
        )
      }
      instruction={scene.linesAt(nextLevel).lesson}
      onPause={() => setPaused(true)}
      onResume={() => setPaused(false)}
      onLeave={navigation.goBack}
    >
      {playing ? (
        <ErrorBoundary
          fallback={<CrashCard onDone={endBlock} />}
          onError={() =>
            apply((before, moment) => skipBlock(before, block, moment))
          }
        >
          <ExerciseRun
            scene={scene}
            level={nextLevel}
            purpose="placement"
            isTaught={() => false}
            closing={placed || answered === ITEMS_PER_BLOCK}
            onTaught={recordLesson}
            onScored={recordAnswer}
            onDone={endBlock}
          />
        </ErrorBoundary>
      ) : (
        <BlockIntro
          kind={getBlockIntroKind(bandForAge(age), entryBlock, block)}
          block={block}
          exerciseName={t(scene.name)}
          skill={skillKey}
          onStart={() => setPlaying(true)}
          onRest={navigation.goBack}
        />
      )}
    </PlayerFrame>
  );
}

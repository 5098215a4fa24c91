import { mapValues, range } from 'es-toolkit';
import type { TestRecord } from '../api/practice';
import { placementExerciseFor } from '../exercises';
import {
  currentBlock,
  ITEMS_PER_BLOCK,
  PLACEMENT_ITEMS,
  placementBlock,
  placementResults,
} from './placement';
import { placedAt } from './skillLevels';
import { changed, type Moment, type Practice } from './state';
import { attemptFigures, emptyTally, withScored, type Scored } from './tally';

/** Begins the placement test, or resumes an abandoned one at its next item. */
export function startTest(
  practice: Practice,
  age: number,
  { now, newId }: Moment,
) {
  if (practice.progress.skills) {
    return changed(practice);
  }
  const record: TestRecord = practice.test
    ? { ...practice.test.record, state: 'in_progress' }
    : {
        kind: 'test',
        id: newId(),
        age,
        answers: [],
        state: 'in_progress',
        startedAt: now,
        completedAt: null,
      };
  return changed({
    ...practice,
    test: { record, tally: practice.test?.tally ?? emptyTally },
  });
}

export function abandonTest(practice: Practice) {
  const { test } = practice;
  return changed(
    test
      ? {
          ...practice,
          test: { ...test, record: { ...test.record, state: 'abandoned' } },
        }
      : practice,
  );
}

export function answerTest(
  practice: Practice,
  scored: Scored,
  { now, newId }: Moment,
) {
  if (!practice.test) {
    return changed(practice);
  }
  const block = currentBlock(practice.test.record);
  const record = {
    ...practice.test.record,
    answers: [...practice.test.record.answers, ...scored.results],
  };
  const tally = withScored(practice.test.tally, scored);
  if (currentBlock(record) === block) {
    return changed({ ...practice, test: { record, tally } });
  }

  const { skillKey, placedLevel } = placementBlock(record, block);
  const attempt = {
    kind: 'attempt',
    id: newId(),
    sessionId: null,
    testId: record.id,
    exerciseId: placementExerciseFor(skillKey, record.age).id,
    skillKey,
    level: placedLevel,
    ...attemptFigures(tally),
    createdAt: now,
  } as const;
  if (record.answers.length < PLACEMENT_ITEMS) {
    return changed(
      { ...practice, test: { record, tally: emptyTally } },
      attempt,
    );
  }

  const skills =
    practice.progress.skills ?? mapValues(placementResults(record), placedAt);
  return changed(
    { ...practice, test: null, progress: { ...practice.progress, skills } },
    attempt,
    {
      ...record,
      state: 'completed',
      completedAt: now,
    },
  );
}

/** Ends `block` after a crash. The interrupted item counts as right, so the child is placed no lower than the level reached. */
export function skipBlock(practice: Practice, block: number, moment: Moment) {
  const record = practice.test?.record;
  if (!record || currentBlock(record) !== block) {
    return changed(practice);
  }
  const remainingCount =
    ITEMS_PER_BLOCK - placementBlock(record, block).answered;
  const results = range(remainingCount).map(index => index === 0);
  return answerTest(practice, { results, reactionMs: null }, moment);
}

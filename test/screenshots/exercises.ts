import { ANSWER, type Exercise } from '@unaga/core';
import {
  playStep,
  readSnapshot,
  openExercise,
  type TrialSnapshot,
} from '../support/player';
import type { Recorder } from './recorder';

const askingAt = (snapshot: TrialSnapshot, share: number) =>
  snapshot.phase?.name === ANSWER &&
  snapshot.tapCount >=
    Math.floor(snapshot.exercise.solve(snapshot.question).length * share);

function longestWatch({ exercise, question }: TrialSnapshot) {
  const phases = exercise.phases(question);
  const before = phases.slice(
    0,
    phases.findIndex(phase => phase.name === ANSWER),
  );
  return before.toSorted((one, other) => other.ms - one.ms)[0] ?? phases[0];
}

/** Each moment of a trial that is worth a picture, in order, and whether to answer right on the way to it. */
const moments = [
  {
    name: 'watching',
    right: true,
    reached: (snapshot: TrialSnapshot) =>
      snapshot.phase?.name === longestWatch(snapshot).name,
  },
  {
    name: 'asking',
    right: true,
    reached: (snapshot: TrialSnapshot) => askingAt(snapshot, 0),
  },
  {
    name: 'halfway',
    right: true,
    reached: (snapshot: TrialSnapshot) => askingAt(snapshot, 0.5),
  },
  {
    name: 'right',
    right: true,
    reached: (snapshot: TrialSnapshot) => snapshot.step === 'judged',
  },
  {
    name: null,
    right: true,
    reached: (snapshot: TrialSnapshot) => snapshot.step === 'asking',
  },
  {
    name: 'wrong',
    right: false,
    reached: (snapshot: TrialSnapshot) => snapshot.step === 'judged',
  },
  {
    name: 'shown',
    right: false,
    reached: (snapshot: TrialSnapshot) =>
      snapshot.step === 'showing' &&
      snapshot.tapCount === snapshot.exercise.solve(snapshot.question).length,
  },
];

function bandFor(exercise: Exercise, level: number) {
  if (level < 5 && exercise.minAge < 6) {
    return 'little';
  }
  return level <= 8 ? 'middle' : 'teen';
}

/** With `story`, every moment of a right and a wrong answer; without it, the question alone. */
async function captureExercise(
  { page, locale, capture }: Recorder,
  exercise: Exercise,
  level: number,
  { story, seed },
) {
  await openExercise(page, {
    exercise: exercise.id,
    level,
    band: bandFor(exercise, level),
    locale,
    seed,
  });

  for (const { name, right, reached } of moments.filter(
    moment => story || moment.name === 'asking',
  )) {
    let snapshot = await readSnapshot(page);
    for (let steps = 0; !reached(snapshot); steps++) {
      if (steps > 400) {
        throw new Error(`${exercise.id} never reached "${name}"`);
      }
      await playStep(page, snapshot, right);
      snapshot = await readSnapshot(page);
    }
    if (name) {
      const lasts = snapshot.phase
        ? (snapshot.phase.ms ?? Infinity) * 0.3
        : snapshot.exercise.feedbackMs * 0.8;
      await page.clock.runFor(Math.floor(Math.min(lasts, 400)));
      await capture(`${exercise.id} · ${level} · ${name}`);
    }
  }
}

export async function captureExercises(
  recorder: Recorder,
  exercises: Exercise[],
  { levels, ...options },
) {
  for (const exercise of exercises) {
    for (const level of levels.split(',')) {
      await captureExercise(recorder, exercise, Number(level), options);
    }
  }
}

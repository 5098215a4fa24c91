import { maxBy } from 'es-toolkit';
import { bandForAge } from '../bands';
import type { SkillKey } from '../skills';
import { attentionExercises } from './attention';
import { workingMemoryExercises } from './working-memory';
import { logicExercises } from './logic';
import { spatialExercises } from './spatial';
import { processingSpeedExercises } from './processing-speed';
import { planningExercises } from './planning';
import { emotionRecognitionExercises } from './emotion-recognition';
import { inhibitionExercises } from './inhibition';
import { flexibilityExercises } from './flexibility';
import { visualMemoryExercises } from './visual-memory';
import type { Exercise } from './types';

export const exercises: Exercise[] = [
  ...attentionExercises,
  ...workingMemoryExercises,
  ...logicExercises,
  ...spatialExercises,
  ...processingSpeedExercises,
  ...planningExercises,
  ...emotionRecognitionExercises,
  ...inhibitionExercises,
  ...flexibilityExercises,
  ...visualMemoryExercises,
];

const byId = new Map(exercises.map(exercise => [exercise.id, exercise]));

export function exerciseById(id: string): Exercise {
  const exercise = byId.get(id);
  if (!exercise) {
    throw new RangeError(`No exercise is called "${id}"`);
  }
  return exercise;
}

export function exercisesFor(skill: SkillKey, age: number): Exercise[] {
  return exercises.filter(
    exercise =>
      exercise.skillKey === skill &&
      exercise.minAge <= age &&
      (exercise.pictureOnly || bandForAge(age) !== 'little'),
  );
}

export function placementExerciseFor(skill: SkillKey, age: number): Exercise {
  const fromAge = (exercise: Exercise) => exercise.placementFromAge ?? Infinity;
  const exercise = maxBy(
    exercisesFor(skill, age).filter(candidate => fromAge(candidate) <= age),
    fromAge,
  );
  if (!exercise) {
    throw new RangeError(`No exercise places ${skill} at age ${age}`);
  }
  return exercise;
}

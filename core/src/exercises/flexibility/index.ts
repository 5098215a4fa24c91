import type { Exercise } from '../types';

export const flexibilityExercises: Exercise[] = [];

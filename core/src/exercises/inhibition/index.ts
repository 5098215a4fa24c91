import type { Exercise } from '../types';

export const inhibitionExercises: Exercise[] = [];

import type { Exercise } from '../types';

export const visualMemoryExercises: Exercise[] = [];

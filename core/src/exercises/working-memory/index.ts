import type { Exercise } from '../types';

export const workingMemoryExercises: Exercise[] = [];

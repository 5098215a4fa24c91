import type { Exercise } from '../types';

export const planningExercises: Exercise[] = [];

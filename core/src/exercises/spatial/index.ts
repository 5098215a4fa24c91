import type { Exercise } from '../types';

export const spatialExercises: Exercise[] = [];

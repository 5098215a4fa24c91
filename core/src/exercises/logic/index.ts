import type { Exercise } from '../types';

export const logicExercises: Exercise[] = [];

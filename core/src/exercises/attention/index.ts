import type { Exercise } from '../types';

export const attentionExercises: Exercise[] = [];

import type { Exercise } from '../types';

export const processingSpeedExercises: Exercise[] = [];

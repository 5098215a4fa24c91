import type { Exercise } from '../types';

export const emotionRecognitionExercises: Exercise[] = [];

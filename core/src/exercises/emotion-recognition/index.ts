import type { Exercise } from '../types';
import { sameFeeling } from './sameFeeling';

export const emotionRecognitionExercises: Exercise[] = [sameFeeling];

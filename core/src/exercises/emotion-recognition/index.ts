import type { Exercise } from '../types';
import { makeAFace } from './makeAFace';
import { sameFeeling } from './sameFeeling';

export const emotionRecognitionExercises: Exercise[] = [sameFeeling, makeAFace];

import type { Exercise } from '../types';
import { makeAFace } from './makeAFace';
import { sameFeeling } from './sameFeeling';
import { slowSmile } from './slowSmile';

export const emotionRecognitionExercises: Exercise[] = [
  sameFeeling,
  makeAFace,
  slowSmile,
];

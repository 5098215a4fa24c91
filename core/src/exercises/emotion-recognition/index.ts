import type { Exercise } from '../types';
import { makeAFace } from './makeAFace';
import { sameFeeling } from './sameFeeling';
import { slowSmile } from './slowSmile';
import { whatHappened } from './whatHappened';

export const emotionRecognitionExercises: Exercise[] = [
  sameFeeling,
  makeAFace,
  whatHappened,
  slowSmile,
];

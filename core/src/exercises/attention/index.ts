import type { Exercise } from '../types';
import { findThemAll } from './findThemAll';
import { followTheLamb } from './followTheLamb';
import { middleFish } from './middleFish';
import { watchTheHorse } from './watchTheHorse';

export const attentionExercises: Exercise[] = [
  findThemAll,
  followTheLamb,
  watchTheHorse,
  middleFish,
];

import type { Exercise } from '../types';
import { seenIt } from './seenIt';
import { whatChanged } from './whatChanged';
import { whoLivesWhere } from './whoLivesWhere';

export const visualMemoryExercises: Exercise[] = [
  whatChanged,
  seenIt,
  whoLivesWhere,
];

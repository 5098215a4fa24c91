import type { Exercise } from '../types';
import { seenIt } from './seenIt';
import { starPattern } from './starPattern';
import { whatChanged } from './whatChanged';
import { whoLivesWhere } from './whoLivesWhere';

export const visualMemoryExercises: Exercise[] = [
  whatChanged,
  seenIt,
  whoLivesWhere,
  starPattern,
];

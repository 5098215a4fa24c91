import type { Exercise } from '../types';
import { seenIt } from './seenIt';
import { whatChanged } from './whatChanged';

export const visualMemoryExercises: Exercise[] = [whatChanged, seenIt];

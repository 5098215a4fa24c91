import type { Exercise } from '../types';
import { whatChanged } from './whatChanged';

export const visualMemoryExercises: Exercise[] = [whatChanged];

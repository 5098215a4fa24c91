import type { Exercise } from '../types';
import { towers } from './towers';

export const planningExercises: Exercise[] = [towers];

import type { Exercise } from '../types';
import { followTheLamb } from './followTheLamb';

export const attentionExercises: Exercise[] = [followTheLamb];

import type { Exercise } from '../types';
import { findThemAll } from './findThemAll';
import { followTheLamb } from './followTheLamb';

export const attentionExercises: Exercise[] = [findThemAll, followTheLamb];

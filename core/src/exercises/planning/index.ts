import type { Exercise } from '../types';
import { towers } from './towers';
import { wayHome } from './wayHome';

export const planningExercises: Exercise[] = [towers, wayHome];

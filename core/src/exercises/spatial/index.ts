import type { Exercise } from '../types';
import { whichFits } from './whichFits';

export const spatialExercises: Exercise[] = [whichFits];

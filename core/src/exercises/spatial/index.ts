import type { Exercise } from '../types';
import { feltRug } from './feltRug';
import { whichFits } from './whichFits';

export const spatialExercises: Exercise[] = [whichFits, feltRug];

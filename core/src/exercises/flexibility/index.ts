import type { Exercise } from '../types';
import { sortingGame } from './sortingGame';

export const flexibilityExercises: Exercise[] = [sortingGame];

import type { Exercise } from '../types';
import { freeTheCart } from './freeTheCart';
import { roundUp } from './roundUp';
import { towers } from './towers';
import { wayHome } from './wayHome';

export const planningExercises: Exercise[] = [
  towers,
  wayHome,
  roundUp,
  freeTheCart,
];

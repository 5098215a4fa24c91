import type { Exercise } from '../types';
import { echo } from './echo';
import { peekOnce } from './peekOnce';
import { steppingStones } from './steppingStones';
import { whoIsInTheGer } from './whoIsInTheGer';

export const workingMemoryExercises: Exercise[] = [
  steppingStones,
  peekOnce,
  whoIsInTheGer,
  echo,
];

import type { Exercise } from '../types';
import { peekOnce } from './peekOnce';
import { steppingStones } from './steppingStones';

export const workingMemoryExercises: Exercise[] = [steppingStones, peekOnce];

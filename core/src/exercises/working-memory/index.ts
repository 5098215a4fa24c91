import type { Exercise } from '../types';
import { steppingStones } from './steppingStones';

export const workingMemoryExercises: Exercise[] = [steppingStones];

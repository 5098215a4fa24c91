import type { Exercise } from '../types';
import { opposites } from './opposites';
import { sheepNotWolf } from './sheepNotWolf';

export const inhibitionExercises: Exercise[] = [sheepNotWolf, opposites];

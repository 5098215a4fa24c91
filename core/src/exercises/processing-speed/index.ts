import type { Exercise } from '../types';
import { marmot } from './marmot';

export const processingSpeedExercises: Exercise[] = [marmot];

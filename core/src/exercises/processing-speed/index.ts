import type { Exercise } from '../types';
import { marmot } from './marmot';
import { quickTwin } from './quickTwin';

export const processingSpeedExercises: Exercise[] = [marmot, quickTwin];

import type { Exercise } from '../types';
import { feedingKey } from './feedingKey';
import { marmot } from './marmot';
import { quickTwin } from './quickTwin';

export const processingSpeedExercises: Exercise[] = [
  marmot,
  quickTwin,
  feedingKey,
];

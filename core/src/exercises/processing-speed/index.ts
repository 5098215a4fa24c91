import type { Exercise } from '../types';
import { feedingKey } from './feedingKey';
import { glimpse } from './glimpse';
import { marmot } from './marmot';
import { quickTwin } from './quickTwin';

export const processingSpeedExercises: Exercise[] = [
  marmot,
  quickTwin,
  feedingKey,
  glimpse,
];

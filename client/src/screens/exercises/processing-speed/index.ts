import { feedingKeyScene } from './FeedingKey';
import { marmotScene } from './Marmot';
import { quickTwinScene } from './QuickTwin';

export const processingSpeedScenes = [
  marmotScene,
  quickTwinScene,
  feedingKeyScene,
];

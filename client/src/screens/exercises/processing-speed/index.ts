import { feedingKeyScene } from './FeedingKey';
import { glimpseScene } from './Glimpse';
import { marmotScene } from './Marmot';
import { quickTwinScene } from './QuickTwin';

export const processingSpeedScenes = [
  marmotScene,
  quickTwinScene,
  feedingKeyScene,
  glimpseScene,
];

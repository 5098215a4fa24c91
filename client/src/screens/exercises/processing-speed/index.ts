import { marmotScene } from './Marmot';

export const processingSpeedScenes = [marmotScene];

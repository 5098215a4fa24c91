import type { SceneEntry } from '../../../player/scene';

export const processingSpeedScenes: SceneEntry[] = [];

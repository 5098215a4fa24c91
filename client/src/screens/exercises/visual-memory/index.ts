import type { SceneEntry } from '../../../player/scene';

export const visualMemoryScenes: SceneEntry[] = [];

import type { SceneEntry } from '../../../player/scene';

export const flexibilityScenes: SceneEntry[] = [];

import type { SceneEntry } from '../../../player/scene';

export const planningScenes: SceneEntry[] = [];

import type { SceneEntry } from '../../../player/scene';

export const logicScenes: SceneEntry[] = [];

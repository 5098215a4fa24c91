import type { SceneEntry } from '../../../player/scene';

export const spatialScenes: SceneEntry[] = [];

import type { SceneEntry } from '../../../player/scene';

export const attentionScenes: SceneEntry[] = [];

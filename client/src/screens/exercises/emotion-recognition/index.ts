import type { SceneEntry } from '../../../player/scene';

export const emotionRecognitionScenes: SceneEntry[] = [];

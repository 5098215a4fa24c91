import { keyBy } from 'es-toolkit';
import { attentionScenes } from './attention';
import { workingMemoryScenes } from './working-memory';
import { logicScenes } from './logic';
import { spatialScenes } from './spatial';
import { processingSpeedScenes } from './processing-speed';
import { planningScenes } from './planning';
import { emotionRecognitionScenes } from './emotion-recognition';
import { inhibitionScenes } from './inhibition';
import { flexibilityScenes } from './flexibility';
import { visualMemoryScenes } from './visual-memory';

const scenes = keyBy(
  [
    ...attentionScenes,
    ...workingMemoryScenes,
    ...logicScenes,
    ...spatialScenes,
    ...processingSpeedScenes,
    ...planningScenes,
    ...emotionRecognitionScenes,
    ...inhibitionScenes,
    ...flexibilityScenes,
    ...visualMemoryScenes,
  ],
  scene => scene.exercise.id,
);

export const sceneOf = (exerciseId: string) => scenes[exerciseId];

import { sameFeelingScene } from './SameFeeling';

export const emotionRecognitionScenes = [sameFeelingScene];

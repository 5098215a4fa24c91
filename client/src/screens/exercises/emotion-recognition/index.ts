import { makeAFaceScene } from './MakeAFace';
import { sameFeelingScene } from './SameFeeling';

export const emotionRecognitionScenes = [sameFeelingScene, makeAFaceScene];

import { makeAFaceScene } from './MakeAFace';
import { sameFeelingScene } from './SameFeeling';
import { slowSmileScene } from './SlowSmile';

export const emotionRecognitionScenes = [
  sameFeelingScene,
  makeAFaceScene,
  slowSmileScene,
];

import { makeAFaceScene } from './MakeAFace';
import { sameFeelingScene } from './SameFeeling';
import { slowSmileScene } from './SlowSmile';
import { whatHappenedScene } from './WhatHappened';

export const emotionRecognitionScenes = [
  sameFeelingScene,
  makeAFaceScene,
  whatHappenedScene,
  slowSmileScene,
];

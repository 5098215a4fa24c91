import { seenItScene } from './SeenIt';
import { starPatternScene } from './StarPattern';
import { whatChangedScene } from './WhatChanged';
import { whoLivesWhereScene } from './WhoLivesWhere';

export const visualMemoryScenes = [
  whatChangedScene,
  seenItScene,
  whoLivesWhereScene,
  starPatternScene,
];

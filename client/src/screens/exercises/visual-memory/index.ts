import { seenItScene } from './SeenIt';
import { whatChangedScene } from './WhatChanged';
import { whoLivesWhereScene } from './WhoLivesWhere';

export const visualMemoryScenes = [
  whatChangedScene,
  seenItScene,
  whoLivesWhereScene,
];

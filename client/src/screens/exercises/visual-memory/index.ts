import { seenItScene } from './SeenIt';
import { whatChangedScene } from './WhatChanged';

export const visualMemoryScenes = [whatChangedScene, seenItScene];

import { whatChangedScene } from './WhatChanged';

export const visualMemoryScenes = [whatChangedScene];

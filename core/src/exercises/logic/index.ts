import type { Exercise } from '../types';
import { beadString } from './beadString';
import { missingTile } from './missingTile';
import { oddOneOut } from './oddOneOut';
import { oneOfEach } from './oneOfEach';

export const logicExercises: Exercise[] = [
  oddOneOut,
  beadString,
  missingTile,
  oneOfEach,
];

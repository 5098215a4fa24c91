import type { Exercise } from '../types';
import { beadString } from './beadString';
import { missingTile } from './missingTile';
import { oddOneOut } from './oddOneOut';

export const logicExercises: Exercise[] = [oddOneOut, beadString, missingTile];

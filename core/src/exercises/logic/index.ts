import type { Exercise } from '../types';
import { missingTile } from './missingTile';
import { oddOneOut } from './oddOneOut';

export const logicExercises: Exercise[] = [oddOneOut, missingTile];

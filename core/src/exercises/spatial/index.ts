import type { Exercise } from '../types';
import { camelView } from './camelView';
import { feltRug } from './feltRug';
import { treasureMap } from './treasureMap';
import { whichFits } from './whichFits';

export const spatialExercises: Exercise[] = [
  whichFits,
  feltRug,
  treasureMap,
  camelView,
];

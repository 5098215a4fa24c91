import type { Exercise } from '../types';
import { anotherWay } from './anotherWay';
import { secretFavourite } from './secretFavourite';
import { sortingGame } from './sortingGame';
import { takeTurnsTrail } from './takeTurnsTrail';

export const flexibilityExercises: Exercise[] = [
  sortingGame,
  secretFavourite,
  takeTurnsTrail,
  anotherWay,
];

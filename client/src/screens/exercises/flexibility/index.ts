import { anotherWayScene } from './AnotherWay';
import { secretFavouriteScene } from './SecretFavourite';
import { sortingGameScene } from './SortingGame';
import { takeTurnsTrailScene } from './TakeTurnsTrail';

export const flexibilityScenes = [
  sortingGameScene,
  secretFavouriteScene,
  takeTurnsTrailScene,
  anotherWayScene,
];

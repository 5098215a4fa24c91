import { sortingGameScene } from './SortingGame';

export const flexibilityScenes = [sortingGameScene];

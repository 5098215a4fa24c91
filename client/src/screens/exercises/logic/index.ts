import { beadStringScene } from './BeadString';
import { missingTileScene } from './MissingTile';
import { oddOneOutScene } from './OddOneOut';
import { oneOfEachScene } from './OneOfEach';

export const logicScenes = [
  oddOneOutScene,
  beadStringScene,
  missingTileScene,
  oneOfEachScene,
];

import { beadStringScene } from './BeadString';
import { missingTileScene } from './MissingTile';
import { oddOneOutScene } from './OddOneOut';

export const logicScenes = [oddOneOutScene, beadStringScene, missingTileScene];

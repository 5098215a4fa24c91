import { missingTileScene } from './MissingTile';
import { oddOneOutScene } from './OddOneOut';

export const logicScenes = [oddOneOutScene, missingTileScene];

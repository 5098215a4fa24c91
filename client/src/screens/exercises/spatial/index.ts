import { camelViewScene } from './CamelView';
import { feltRugScene } from './FeltRug';
import { treasureMapScene } from './TreasureMap';
import { whichFitsScene } from './WhichFits';

export const spatialScenes = [
  whichFitsScene,
  feltRugScene,
  treasureMapScene,
  camelViewScene,
];

import { feltRugScene } from './FeltRug';
import { whichFitsScene } from './WhichFits';

export const spatialScenes = [whichFitsScene, feltRugScene];

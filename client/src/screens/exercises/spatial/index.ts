import { whichFitsScene } from './WhichFits';

export const spatialScenes = [whichFitsScene];

import { towersScene } from './Towers';

export const planningScenes = [towersScene];

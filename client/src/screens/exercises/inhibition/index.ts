import { oppositesScene } from './Opposites';
import { sheepNotWolfScene } from './SheepNotWolf';

export const inhibitionScenes = [sheepNotWolfScene, oppositesScene];

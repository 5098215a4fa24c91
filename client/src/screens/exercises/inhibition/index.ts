import { archerScene } from './Archer';
import { heartsAndFlowersScene } from './HeartsAndFlowers';
import { oppositesScene } from './Opposites';
import { sheepNotWolfScene } from './SheepNotWolf';

export const inhibitionScenes = [
  sheepNotWolfScene,
  oppositesScene,
  heartsAndFlowersScene,
  archerScene,
];

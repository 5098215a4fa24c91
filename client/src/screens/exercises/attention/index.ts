import { findThemAllScene } from './FindThemAll';
import { followTheLambScene } from './FollowTheLamb';
import { watchTheHorseScene } from './WatchTheHorse';

export const attentionScenes = [
  findThemAllScene,
  followTheLambScene,
  watchTheHorseScene,
];

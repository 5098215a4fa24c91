import { findThemAllScene } from './FindThemAll';
import { followTheLambScene } from './FollowTheLamb';
import { middleFishScene } from './MiddleFish';
import { watchTheHorseScene } from './WatchTheHorse';

export const attentionScenes = [
  findThemAllScene,
  followTheLambScene,
  watchTheHorseScene,
  middleFishScene,
];

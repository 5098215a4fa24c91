import { findThemAllScene } from './FindThemAll';
import { followTheLambScene } from './FollowTheLamb';

export const attentionScenes = [findThemAllScene, followTheLambScene];

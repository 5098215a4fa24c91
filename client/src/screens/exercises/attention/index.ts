import { followTheLambScene } from './FollowTheLamb';

export const attentionScenes = [followTheLambScene];

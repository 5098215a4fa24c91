import { steppingStonesScene } from './SteppingStones';

export const workingMemoryScenes = [steppingStonesScene];

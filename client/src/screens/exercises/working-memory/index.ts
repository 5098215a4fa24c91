import { peekOnceScene } from './PeekOnce';
import { steppingStonesScene } from './SteppingStones';

export const workingMemoryScenes = [steppingStonesScene, peekOnceScene];

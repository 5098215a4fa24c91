import { echoScene } from './Echo';
import { peekOnceScene } from './PeekOnce';
import { steppingStonesScene } from './SteppingStones';
import { whoIsInTheGerScene } from './WhoIsInTheGer';

export const workingMemoryScenes = [
  steppingStonesScene,
  peekOnceScene,
  whoIsInTheGerScene,
  echoScene,
];

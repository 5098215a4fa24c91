import { freeTheCartScene } from './FreeTheCart';
import { roundUpScene } from './RoundUp';
import { towersScene } from './Towers';
import { wayHomeScene } from './WayHome';

export const planningScenes = [
  towersScene,
  wayHomeScene,
  roundUpScene,
  freeTheCartScene,
];

import type { Exercise } from '../types';
import { archer } from './archer';
import { heartsAndFlowers } from './heartsAndFlowers';
import { opposites } from './opposites';
import { sheepNotWolf } from './sheepNotWolf';

export const inhibitionExercises: Exercise[] = [
  sheepNotWolf,
  opposites,
  heartsAndFlowers,
  archer,
];

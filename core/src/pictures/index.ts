import type { drawnPictures } from './drawn';
import type { fluentPictures } from './fluent';

export type PictureName =
  (typeof fluentPictures)[number] | (typeof drawnPictures)[number];

export const avatars = [
  'fox',
  'bear',
  'owl',
  'rabbit-face',
  'cat-face',
  'dog-face',
  'panda',
  'tiger-face',
  'lion',
  'frog',
  'penguin',
  'unicorn',
] as const satisfies PictureName[];

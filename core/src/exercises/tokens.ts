import { without } from 'es-toolkit';
import type { PictureName } from '../pictures';
import { shapes, type Ink, type Shape } from './figures';

/** Things that a three-year-old can name, no two of which look alike. */
export const toys = [
  'automobile',
  'balloon',
  'banana',
  'bell',
  'carrot',
  'crown',
  'drum',
  'grapes',
  'kite',
  'mushroom',
  'red-apple',
  'rocket',
  'sailboat',
  'soccer-ball',
  'sunflower',
  'teddy-bear',
  'umbrella',
  'watermelon',
] as const satisfies PictureName[];

export const faces = [
  'bear',
  'chicken',
  'dog-face',
  'fox',
  'frog',
  'lion',
  'owl',
  'panda',
  'rabbit-face',
] as const satisfies PictureName[];

export type Toy = (typeof toys)[number];
export type Named = Toy | (typeof faces)[number];

/** The shapes with a middle to draw in. */
export const solidShapes = without(shapes, 'moon');

export interface FigureToken {
  shape: Shape;
  ink: Ink;
  /** A small sign in the figure's middle. */
  emblem?: Shape;
}

/** Something to remember: a picture with a name, or a figure that is harder to put into a word. */
export type Token = Named | FigureToken;

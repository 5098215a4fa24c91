import type { PictureName } from '../../pictures';
import type { Ink, Shape } from '../figures';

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

export type Toy = (typeof toys)[number];

export interface FigureToken {
  shape: Shape;
  ink: Ink;
  /** A small sign in the figure's middle. */
  emblem?: Shape;
}

/** Something to remember: a picture with a name, or a figure that is harder to put into a word. */
export type Token = Toy | FigureToken;

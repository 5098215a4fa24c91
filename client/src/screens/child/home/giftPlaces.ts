import type { SteppeGift } from '@unaga/core';

export interface Place {
  /** The picture's centre, as a share of the width. */
  across: number;
  /** Its foot: 0 on the horizon, 1 at the bottom edge and -1 at the top edge. */
  down: number;
  /** Its side, in dp on a phone of ordinary width. */
  size: number;
}

export const giftPlaces: Record<SteppeGift['picture'], Place> = {
  'glowing-star': { across: 0.66, down: -0.42, size: 20 },
  'crescent-moon': { across: 0.08, down: -0.3, size: 22 },
  eagle: { across: 0.28, down: -0.27, size: 28 },
  kite: { across: 0.76, down: -0.26, size: 28 },

  'evergreen-tree': { across: 0.05, down: 0.1, size: 36 },
  ovoo: { across: 0.17, down: 0.05, size: 30 },
  horse: { across: 0.31, down: 0.13, size: 30 },
  'deciduous-tree': { across: 0.955, down: 0.1, size: 32 },
  cart: { across: 0.69, down: 0.2, size: 28 },
  ger: { across: 0.83, down: 0.3, size: 64 },

  'two-hump-camel': { across: 0.21, down: 0.44, size: 46 },
  yak: { across: 0.075, down: 0.56, size: 46 },
  well: { across: 0.945, down: 0.54, size: 34 },
  fiddle: { across: 0.845, down: 0.56, size: 30 },
  goat: { across: 0.73, down: 0.53, size: 34 },
  butterfly: { across: 0.32, down: 0.36, size: 16 },
  crane: { across: 0.63, down: 0.62, size: 36 },

  lamb: { across: 0.26, down: 0.9, size: 50 },
  'herding-dog': { across: 0.7, down: 0.92, size: 44 },
  marmot: { across: 0.82, down: 0.88, size: 30 },
  hedgehog: { across: 0.145, down: 0.82, size: 24 },
  tulip: { across: 0.06, down: 0.88, size: 24 },
  sunflower: { across: 0.925, down: 0.88, size: 28 },
  mushroom: { across: 0.6, down: 0.96, size: 16 },
};

import type { AgeBand, SteppeGift } from '@unaga/core';
import type { FootingKind } from './Footing';

export interface Place {
  /** The picture's centre, as a share of the width. */
  across: number;
  /** Its foot: 0 on the horizon, 1 at the bottom edge and -1 at the top edge. */
  down: number;
  /** Its side, in dp on a phone of ordinary width. */
  size: number;
  /** What it stands on or in. Whatever flies, or borrows a neighbour's pond, has none. */
  footing?: FootingKind;
  mirrored?: boolean;
}

const grounded = (across: number, down: number, size: number): Place => ({
  across,
  down,
  size,
  footing: 'shadow',
});

export const foalPlace = (band: AgeBand) =>
  grounded(0.49, 0.88, band === 'teen' ? 100 : 146);

export const giftPlaces: Record<SteppeGift['picture'], Place> = {
  // The sky.
  eagle: { across: 0.33, down: -0.34, size: 26, mirrored: true },
  kite: { across: 0.71, down: -0.28, size: 30 },

  // The far hill.
  'deciduous-tree': grounded(0.1, 0.05, 28),
  'evergreen-tree': grounded(0.05, 0.11, 42),
  ovoo: grounded(0.2, 0.08, 34),
  'snow-leopard': grounded(0.31, 0.12, 28),
  horse: { ...grounded(0.385, 0.14, 28), mirrored: true },

  // The camp.
  cart: { ...grounded(0.705, 0.2, 32), mirrored: true },
  well: grounded(0.95, 0.2, 28),
  ger: grounded(0.825, 0.31, 76),
  fiddle: { ...grounded(0.9, 0.36, 27), mirrored: true },
  'herding-dog': grounded(0.73, 0.52, 38),

  // The pasture.
  yak: grounded(0.08, 0.5, 48),
  'camel-calf': grounded(0.225, 0.52, 52),
  goat: { ...grounded(0.16, 0.74, 32), mirrored: true },
  lamb: grounded(0.26, 0.9, 48),

  // The flowers.
  sunflower: grounded(0.04, 0.8, 24),
  tulip: grounded(0.08, 0.87, 20),
  butterfly: { across: 0.085, down: 0.67, size: 14 },
  hedgehog: { ...grounded(0.15, 0.94, 19), mirrored: true },

  // The pond.
  crane: { across: 0.85, down: 0.8, size: 42, footing: 'pond', mirrored: true },
  duck: { across: 0.91, down: 0.85, size: 19 },
  mushroom: grounded(0.755, 0.96, 16),
  marmot: { across: 0.68, down: 0.9, size: 28, footing: 'burrow' },
};

/** Our own drawings: one SVG each in client/assets/drawings. */
export const drawnPictures = [
  // Keep sorted.
  'cart',
  'crane',
  'fiddle',
  'foal-head',
  'ger',
  'herding-dog',
  'lamb',
  'marmot',
  'ovoo',
  'well',
  'yak',
] as const;

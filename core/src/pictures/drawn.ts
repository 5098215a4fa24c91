/** Our own drawings: one SVG each in client/assets/drawings. */
export const drawnPictures = [
  // Keep sorted.
  'ger',
] as const;

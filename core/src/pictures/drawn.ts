/** Our own drawings: one SVG each in client/assets/drawings. */
export const drawnPictures = [
  // Keep sorted.
  'camel-calf',
  'cart',
  'crane',
  'fiddle',
  'foal-head',
  'ger',
  'herding-dog',
  'lamb',
  'lamb-front',
  'marmot',
  'ovoo',
  'snow-leopard',
  'pointer',
  'well',
  'yak',
] as const;

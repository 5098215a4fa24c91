/** Our own drawings: one SVG each in client/assets/drawings. */
export const drawnPictures = [
  // Keep sorted.
  'camel-calf',
  'carp',
  'cart',
  'crane',
  'fiddle',
  'foal-head',
  'ger',
  'herding-dog',
  'lamb',
  'lamb-back',
  'lamb-front',
  'marmot',
  'ovoo',
  'snow-leopard',
  'pointer',
  'treasure-chest',
  'well',
  'yak',
] as const;

/** The abstract figures that several exercises are built from. */
export const shapes = [
  'circle',
  'square',
  'triangle',
  'star',
  'heart',
  'diamond',
  'hexagon',
  'moon',
] as const;

/** Each is drawn with a pattern of its own, so that colour never carries meaning alone. */
export const inks = [
  'red',
  'blue',
  'yellow',
  'green',
  'violet',
  'orange',
] as const;

export type Shape = (typeof shapes)[number];
export type Ink = (typeof inks)[number];

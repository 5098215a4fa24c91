/** In the order in which children learn to name them, so a level takes the first few. */
export const feelings = [
  'happy',
  'sad',
  'angry',
  'scared',
  'surprised',
  'disgusted',
] as const;

export const children = [
  'girlWithBraids',
  'boyInCap',
  'girlWithBows',
  'boyWithTuft',
  'girlInFurHat',
] as const;

export const people = [
  ...children,
  'mother',
  'father',
  'grandmother',
  'grandfather',
] as const;

export type Feeling = (typeof feelings)[number];
export type Person = (typeof people)[number];
export type FacePart = 'brows' | 'eyes' | 'mouth';

export interface Look {
  feeling: Feeling;
  /** From 0, a calm face, to 1. */
  strength: number;
}

export interface Portrait extends Look {
  person: Person;
}

/** A part that is left out is not drawn. */
export type Expression = Partial<Record<FacePart, Look>>;

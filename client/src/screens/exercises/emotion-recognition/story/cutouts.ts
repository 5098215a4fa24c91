import type { PictureName } from '@unaga/core';
import type {
  Feeling,
  Look,
  Person,
} from '@unaga/core/exercises/emotion-recognition/faces';
import type { Cover } from '../face/covers';
import type { Sketch } from './sketches';

export const PANEL = { width: 160, height: 104 };

export type Subject =
  | PictureName
  | { sketch: Sketch }
  | { mask: Feeling }
  /** Reaches to the right until it is turned. */
  | { armOf: Person }
  | { person: Person; look?: Look; brows?: Look; cover?: Cover }
  | { half: 'left' | 'right'; of: PictureName };

/** A square in a panel, by its centre, turned by so many degrees. */
export type Cutout = [
  subject: Subject,
  x: number,
  y: number,
  size: number,
  turn?: number,
];

/** Worn before the end of every story, so that no earlier face hints at the answer. */
export const attentive: Look = { feeling: 'happy', strength: 0.15 };

export const inTheLead = (subject: Subject): Cutout => [subject, 44, 61, 86];

/** The hero of the last panel, whose face is a question until `feeling` is known. */
export const heroAtTheEnd = (
  person: Person,
  feeling: Feeling | null,
): Cutout[] =>
  feeling
    ? [inTheLead({ person, look: { feeling, strength: 1 } })]
    : [inTheLead({ person }), [{ sketch: 'query' }, 44, 66, 38]];

import type { AgeBand } from '@unaga/core';
import { snakeCase } from 'es-toolkit';

/** `noted` answers a placement item without marking it right or wrong. */
export const chimes = [
  'tap',
  'right',
  'miss',
  'noted',
  'star',
  'fanfare',
] as const;
export type Chime = (typeof chimes)[number];

// Android resource names allow only lower-case letters, digits and underscores.
export const speechClip = (line: string) => `mn_${snakeCase(line)}`;
export const chimeClip = (name: Chime, band: AgeBand) =>
  `chime_${band}_${name}`;

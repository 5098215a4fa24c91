import { attempt } from 'es-toolkit';

/** Every key names its format, so that a later release can tell what it is reading. */
export const storageKey = (...parts: string[]) => ['v1', ...parts].join('/');

/** Null for an absent or damaged value. */
export const parseStored = <Value>(text: string | null) =>
  attempt<Value | null, Error>(() => JSON.parse(text ?? 'null'))[1];

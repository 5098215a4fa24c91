import { attempt } from 'es-toolkit';
import type { z } from 'zod';

const STORAGE_VERSION = 'v1';

/** Every key starts with the format version, so that a later release can tell what it is reading. */
export const storageKey = (...parts: string[]) =>
  [STORAGE_VERSION, ...parts].join('/');

/** Returns null if `text` is absent, is not JSON or does not match `schema`. */
export function parseStored<Value>(
  schema: z.ZodType<Value>,
  text: string | null,
) {
  const [, json] = attempt<unknown, Error>(() => JSON.parse(text ?? 'null'));
  return schema.safeParse(json).data ?? null;
}

import { difference, pick } from 'es-toolkit';
import type { z } from 'zod';
import type { KeyValueStorage } from '../device/types';
import { settleChanges } from './bufferedStorage';
import { parseStored, storageKey } from './records';

interface CollectionOptions<Value> {
  /** The key segments that precede each record's id. */
  path: string[];
  schema: z.ZodType<Value>;
  /** For records whose outdated copy is worse than none: a failed write deletes that copy. */
  removeIfStale?: boolean;
}

/** Records of one kind in buffered storage, each under its own key, so that a damaged one affects no other. */
export function createCollection<Value>(
  storage: KeyValueStorage,
  { path, schema, removeIfStale = false }: CollectionOptions<Value>,
) {
  const prefix = storageKey(...path, '');
  let savedTexts: Record<string, string> = {};

  async function writeChanged(keys: string[]) {
    try {
      await storage.write(pick(savedTexts, keys));
    } catch {
      if (removeIfStale) {
        // The removal cancels the buffered write, so the latest values are buffered again.
        await settleChanges(
          storage.remove(keys),
          storage.write(pick(savedTexts, keys)),
        );
      }
    }
  }

  return {
    /** Returns the valid records by id. */
    async load() {
      const keys = (await storage.keys()).filter(key => key.startsWith(prefix));
      const records: Record<string, Value> = {};
      for (const [key, text] of Object.entries(await storage.read(keys))) {
        savedTexts[key] = text ?? '';
        const record = parseStored(schema, text);
        if (record !== null) {
          records[key.slice(prefix.length)] = record;
        }
      }
      return records;
    },

    /** Replaces everything loaded or saved before with `records`, and writes only the differences. */
    async save(records: Partial<Record<string, Value>>) {
      const previousTexts = savedTexts;
      savedTexts = Object.fromEntries(
        Object.entries(records).map(([id, record]) => [
          prefix + id,
          JSON.stringify(record),
        ]),
      );
      const keys = Object.keys(savedTexts);
      await settleChanges(
        storage.remove(difference(Object.keys(previousTexts), keys)),
        writeChanged(
          keys.filter(key => savedTexts[key] !== previousTexts[key]),
        ),
      );
    },
  };
}

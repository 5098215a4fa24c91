import {
  newPractice,
  type Change,
  type Practice,
  type PracticeRecord,
} from '@unaga/core';
import { difference, noop, union } from 'es-toolkit';
import type { KeyValueStorage } from '../device/types';
import { newId } from './newId';
import { parseStored, storageKey } from './stored';

interface Saved {
  practice: Practice;
  /** Tells the server which records were played one after another. */
  deviceId: string;
  queuedEver: number;
}

export interface Queued {
  key: string;
  record: PracticeRecord;
}

/**
 * One child's practice on this device, and the queue of what the server has not confirmed.
 * Each record has its own key, so neither starting nor saving reads the queue, and a damaged one harms no other.
 */
export async function openArchive(storage: KeyValueStorage, childId: string) {
  const keyOf = (...parts: string[]) =>
    storageKey('practice', childId, ...parts);
  const stateKey = keyOf('state');
  let saved: Saved = parseStored<Saved>(
    (await storage.read([stateKey]))[stateKey],
  ) ?? {
    practice: newPractice,
    deviceId: newId(),
    queuedEver: 0,
  };
  // Holds what a failed write left behind, until a later write or an upload takes it.
  const unwritten = new Map<string, string>();

  let lastTask: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(task: () => Promise<Result>) {
    const result = lastTask.then(task);
    lastTask = result.catch(noop);
    return result;
  }

  async function keysUnder(...parts: string[]) {
    return union(await storage.keys(), [...unwritten.keys()])
      .filter(key => key.startsWith(keyOf(...parts, '')))
      .sort();
  }

  async function read(keys: string[]) {
    const stored = await storage.read(keys);
    return keys.map(key => ({
      key,
      text: unwritten.get(key) ?? stored[key] ?? '',
    }));
  }

  async function remove(keys: string[]) {
    keys.forEach(key => unwritten.delete(key));
    await storage.remove(keys);
  }

  async function setAside(keys: string[]) {
    if (keys.length > 0) {
      const moved = (await read(keys)).map(({ key, text }) => [
        key.replace('/queue/', '/aside/'),
        text,
      ]);
      await storage.write(Object.fromEntries(moved));
      await remove(keys);
    }
  }

  return {
    current: () => saved,

    save({ practice, records }: Change) {
      records.forEach((record, index) => {
        const place = String(saved.queuedEver + index).padStart(9, '0');
        unwritten.set(
          keyOf('queue', `${place}-${record.id}`),
          JSON.stringify(record),
        );
      });
      saved = {
        ...saved,
        practice,
        queuedEver: saved.queuedEver + records.length,
      };

      return inTurn(async () => {
        const writing = [...unwritten];
        await storage.write({
          ...Object.fromEntries(writing),
          [stateKey]: JSON.stringify(saved),
        });
        writing.forEach(([key]) => unwritten.delete(key));
      });
    },

    /** The oldest unsent records, and whether more wait behind them. */
    oldest: (limit: number) =>
      inTurn(async () => {
        const keys = await keysUnder('queue');
        const entries = (await read(keys.slice(0, limit))).map(
          ({ key, text }) => ({
            key,
            record: parseStored<PracticeRecord>(text),
          }),
        );
        const queued = entries.filter((entry): entry is Queued =>
          entry.key.endsWith(`-${entry.record?.id}`),
        );
        await setAside(difference(entries, queued).map(({ key }) => key));
        return { queued, more: keys.length > limit };
      }),

    confirm: (keys: string[]) => inTurn(() => remove(keys)),
    setAside: (keys: string[]) => inTurn(() => setAside(keys)),
    wipe: () => inTurn(async () => remove(await keysUnder())),
  };
}

export type Archive = Awaited<ReturnType<typeof openArchive>>;

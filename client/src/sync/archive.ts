import { newPractice, type Change } from '@unaga/core';
import { omit, pick, union } from 'es-toolkit';
import { z } from 'zod';
import type { KeyValueStorage } from '../device/types';
import { settleChanges } from '../storage/bufferedStorage';
import { parseStored, storageKey } from '../storage/records';
import { newId } from '../lib/newId';
import { practiceSchema } from './practiceSchema';

const SEQUENCE_DIGITS = 9;

const stateSchema = z.object({
  practice: practiceSchema,
  /** Tells the server which records were played one after another. */
  deviceId: z.uuid(),
  /** The server time at which nothing was unsent. The server corrects a changed clock with it. */
  playedAfter: z.iso.datetime().nullable(),
  /** The sequence number of the next queued record. */
  nextSequence: z.int(),
  /**
   * Copies, by key, of the queue records that may not be on disk yet.
   * The state and its records thus commit in one entry, and an interrupted write neither loses nor repeats an attempt.
   */
  journal: z.record(z.string(), z.string()),
});

// The server validates the other fields.
const queuedRecordSchema = z.looseObject({ id: z.string() });

export interface QueueEntry {
  key: string;
  record: z.infer<typeof queuedRecordSchema>;
}

/**
 * One child's practice in buffered storage, and the queue of records that the server has not acknowledged.
 * Each record has its own key, so neither starting nor saving reads the queue, and a damaged one affects no other.
 */
export async function openArchive(storage: KeyValueStorage, childId: string) {
  const childPrefix = storageKey('practice', childId, '');
  const stateKey = `${childPrefix}state`;
  const queuePrefix = `${childPrefix}queue/`;
  const asidePrefix = `${childPrefix}aside/`;

  const listQueueKeys = async () =>
    (await storage.keys()).filter(key => key.startsWith(queuePrefix)).sort();

  /** A queue can outlive a damaged state, and new records must sort after it. */
  async function createState() {
    const lastKey = (await listQueueKeys()).at(-1);
    return {
      practice: newPractice,
      deviceId: newId(),
      playedAfter: null,
      nextSequence: lastKey
        ? parseInt(lastKey.slice(queuePrefix.length), 10) + 1
        : 0,
      journal: {},
    };
  }

  let state: z.infer<typeof stateSchema> =
    parseStored(stateSchema, (await storage.read([stateKey]))[stateKey]) ??
    (await createState());

  function removeFromJournal(keys: string[]) {
    state = { ...state, journal: omit(state.journal, keys) };
  }

  async function writeState() {
    const journalKeys = Object.keys(state.journal);
    await storage.write({ [stateKey]: JSON.stringify(state) });
    if (journalKeys.length > 0) {
      await storage.write(pick(state.journal, journalKeys));
      removeFromJournal(journalKeys);
    }
  }

  async function readTexts(keys: string[]) {
    const { journal } = state;
    const stored = await storage.read(keys);
    return keys
      .map(key => ({ key, text: journal[key] ?? stored[key] }))
      .filter(({ text }) => text !== null);
  }

  function removeRecords(keys: string[]) {
    removeFromJournal(keys);
    return settleChanges(storage.remove(keys));
  }

  async function setAside(keys: string[]) {
    if (keys.length > 0) {
      const copies = (await readTexts(keys)).map(({ key, text }) => [
        key.replace(queuePrefix, asidePrefix),
        text,
      ]);
      await settleChanges(storage.write(Object.fromEntries(copies)));
      await removeRecords(keys);
    }
  }

  let lastSave = Promise.resolve();

  return {
    getState: () => state,

    /** Takes effect on disk with the next `save`. */
    setPlayedAfter(playedAfter: string) {
      state = { ...state, playedAfter };
    },

    save({ practice, records }: Change) {
      const journal = { ...state.journal };
      let { nextSequence } = state;
      for (const record of records) {
        const sequence = String(nextSequence++).padStart(SEQUENCE_DIGITS, '0');
        journal[`${queuePrefix}${sequence}-${record.id}`] =
          JSON.stringify(record);
      }
      state = { ...state, practice, nextSequence, journal };
      lastSave = settleChanges(writeState());
    },

    /** Returns up to `limit` of the oldest unsent records, and sets the damaged ones aside. */
    async readOldest(limit: number) {
      // A record uploaded before its state is saved would be created again, with a new id, after a crash.
      const journalKeys = Object.keys(state.journal);
      await lastSave;
      const keys = union(await listQueueKeys(), journalKeys).sort();

      const entries: QueueEntry[] = [];
      const damagedKeys: string[] = [];
      for (const { key, text } of await readTexts(keys.slice(0, limit))) {
        const record = parseStored(queuedRecordSchema, text);
        if (record && key.endsWith(`-${record.id}`)) {
          entries.push({ key, record });
        } else {
          damagedKeys.push(key);
        }
      }
      await setAside(damagedKeys);
      return { entries, hasMore: keys.length > limit };
    },

    acknowledge: removeRecords,
    setAside,

    /** Stops a save in progress from writing its records after the child's keys are deleted. */
    discardJournal() {
      state = { ...state, journal: {} };
    },
  };
}

export type Archive = Awaited<ReturnType<typeof openArchive>>;

import { chatApi } from '@unaga/core';
import { compact, keyBy, union } from 'es-toolkit';
import { z } from 'zod';
import type { KeyValueStorage } from '../device/types';
import { settleChanges } from '../storage/bufferedStorage';
import { createCollection } from '../storage/collection';
import { parseStored, storageKey } from '../storage/records';
import type { OwnChat } from '../store/chat';
import { newestOf, type Thread } from './thread';

const KEPT_MESSAGES = 100;

export interface Chatter {
  id: string;
  familyId: string;
}

const threadSchema = chatApi.page.reply
  .pick({ messages: true, members: true, hasOlder: true })
  .extend({ wholeToSeq: z.int() });

const unsentSchema = z.object({
  id: z.string(),
  body: z.string(),
  status: z.enum(['sending', 'failed']),
  failedTries: z.int(),
});

const ownSchema = z.object({
  /** In sending order. */
  outboxIds: z.array(z.string()),
  draft: z.string(),
  readSeq: z.int(),
  reminded: z.boolean(),
});

const defaultOwn = { outboxIds: [], draft: '', readSeq: 0, reminded: false };

// One copy serves a family's profiles, so what one of them learns has been deleted is gone for all.
const threadKey = ({ familyId }: Chatter) =>
  storageKey('chat', familyId, 'thread');
const ownKey = ({ id, familyId }: Chatter) => storageKey('chat', familyId, id);

/** One profile's chat in buffered storage. Each unsent message has its own key. */
export function createChatArchive(storage: KeyValueStorage, chatter: Chatter) {
  const outboxRecords = createCollection(storage, {
    path: ['chat', chatter.familyId, chatter.id, 'outbox'],
    schema: unsentSchema,
  });
  const writeJson = (key: string, value: unknown) =>
    settleChanges(storage.write({ [key]: JSON.stringify(value) }));

  return {
    async read(): Promise<{ own: OwnChat; thread: Thread | null }> {
      const [stored, unsentById] = await Promise.all([
        storage.read([ownKey(chatter), threadKey(chatter)]),
        outboxRecords.load(),
      ]);
      const { outboxIds, ...own } =
        parseStored(ownSchema, stored[ownKey(chatter)]) ?? defaultOwn;
      const outbox = compact(
        union(outboxIds, Object.keys(unsentById)).map(id => unsentById[id]),
      );
      return {
        own: { ...own, outbox },
        thread: parseStored(threadSchema, stored[threadKey(chatter)]),
      };
    },
    saveOwn({ outbox, ...own }: OwnChat) {
      void outboxRecords.save(keyBy(outbox, ({ id }) => id));
      void writeJson(ownKey(chatter), {
        ...own,
        outboxIds: outbox.map(({ id }) => id),
      });
    },
    saveThread: (thread: Thread) =>
      writeJson(threadKey(chatter), newestOf(thread, KEPT_MESSAGES)),
    removeThread: () => settleChanges(storage.remove([threadKey(chatter)])),
    async removeOwn() {
      const keys = await storage.keys();
      await settleChanges(
        storage.remove(keys.filter(key => key.startsWith(ownKey(chatter)))),
      );
    },
  };
}

export type ChatArchive = ReturnType<typeof createChatArchive>;

import { chatApi } from '@unaga/core';
import { compact, keyBy, union } from 'es-toolkit';
import { z } from 'zod';
import type { KeyValueStorage } from '../device/types';
import { settleChanges } from '../storage/bufferedStorage';
import { createCollection } from '../storage/collection';
import { parseStored, storageKey } from '../storage/records';
import type { OwnChat } from '../store/chat';
import { newestOf, type Thread } from '../store/thread';

const STORED_MESSAGE_COUNT = 100;

export interface ChatOwner {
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
const threadKey = ({ familyId }: ChatOwner) =>
  storageKey('chat', familyId, 'thread');
const ownKey = ({ id, familyId }: ChatOwner) =>
  storageKey('chat', familyId, id);

/** One profile's chat in buffered storage. Each unsent message has its own key. */
export function createChatArchive(storage: KeyValueStorage, owner: ChatOwner) {
  const outboxRecords = createCollection(storage, {
    path: ['chat', owner.familyId, owner.id, 'outbox'],
    schema: unsentSchema,
  });
  const writeJson = (key: string, value: unknown) =>
    settleChanges(storage.write({ [key]: JSON.stringify(value) }));

  return {
    async read(): Promise<{ own: OwnChat; thread: Thread | null }> {
      const [stored, unsentById] = await Promise.all([
        storage.read([ownKey(owner), threadKey(owner)]),
        outboxRecords.load(),
      ]);
      const { outboxIds, ...own } =
        parseStored(ownSchema, stored[ownKey(owner)]) ?? defaultOwn;
      const outbox = compact(
        union(outboxIds, Object.keys(unsentById)).map(id => unsentById[id]),
      );
      return {
        own: { ...own, outbox },
        thread: parseStored(threadSchema, stored[threadKey(owner)]),
      };
    },
    saveOwn({ outbox, ...own }: OwnChat) {
      void outboxRecords.save(keyBy(outbox, ({ id }) => id));
      void writeJson(ownKey(owner), {
        ...own,
        outboxIds: outbox.map(({ id }) => id),
      });
    },
    saveThread: (thread: Thread) =>
      writeJson(threadKey(owner), newestOf(thread, STORED_MESSAGE_COUNT)),
    removeThread: () => settleChanges(storage.remove([threadKey(owner)])),
  };
}

export type ChatArchive = ReturnType<typeof createChatArchive>;

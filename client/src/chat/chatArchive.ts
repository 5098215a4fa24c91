import { limitAsync } from 'es-toolkit';
import type { KeyValueStorage } from '../device/types';
import type { OwnChat } from '../store/chat';
import { parseStored, storageKey } from '../sync/stored';
import { newestOf, type Thread } from './thread';

const KEPT_MESSAGES = 100;

export interface Chatter {
  id: string;
  familyId: string;
}

// One copy serves a family's profiles, so what one of them learns has been deleted is gone for all.
const threadKey = (familyId: string) => storageKey('chat', familyId, 'thread');
const ownKey = ({ id, familyId }: Chatter) => storageKey('chat', familyId, id);

/** The chat in the device's storage. Calls take effect in order, so a late write never brings back what was removed. */
export function createChatArchive(storage: KeyValueStorage) {
  const inTurn = limitAsync(<Result>(work: () => Promise<Result>) => work(), 1);
  const write = (key: string, value: unknown) =>
    inTurn(() => storage.write({ [key]: JSON.stringify(value) }));

  return {
    async read(chatter: Chatter) {
      const keys = [ownKey(chatter), threadKey(chatter.familyId)];
      const stored = await inTurn(() => storage.read(keys));
      return {
        own: parseStored<OwnChat>(stored[keys[0]]),
        thread: parseStored<Thread>(stored[keys[1]]),
      };
    },
    saveOwn: (chatter: Chatter, own: OwnChat) => write(ownKey(chatter), own),
    saveThread: ({ familyId }: Chatter, thread: Thread) =>
      write(threadKey(familyId), newestOf(thread, KEPT_MESSAGES)),
    removeThread: ({ familyId }: Chatter) =>
      inTurn(() => storage.remove([threadKey(familyId)])),
    removeOwn: (chatter: Chatter) =>
      inTurn(() => storage.remove([ownKey(chatter)])),
  };
}

export type ChatArchive = ReturnType<typeof createChatArchive>;

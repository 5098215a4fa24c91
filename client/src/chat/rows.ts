import { localDay, MINUTE_MS, type ChatMember, type Day } from '@unaga/core';
import { keyBy } from 'es-toolkit';
import type { Unsent } from '../store/chat';
import type { Thread } from '../store/thread';

const SAME_RUN_MS = 5 * MINUTE_MS;

export interface ChatRow {
  id: string;
  body: string;
  status: Unsent['status'] | 'sent';
  timeMs: number;
  own: boolean;
  /** Unknown only for one's own message, before the thread has ever arrived. */
  sender?: ChatMember;
  /** Set on the first message of a day. */
  opensDay: Day | null;
  /** The first of several that one person sent in a row. */
  opensRun: boolean;
}

/** The thread in the server's order and then what is still unsent, newest first. */
export function rowsOf(
  thread: Thread | null,
  outbox: Unsent[],
  readerId: string,
  now: Date,
): ChatRow[] {
  const members = keyBy(thread?.members ?? [], ({ id }) => id);
  const lines = [
    ...(thread?.messages ?? [])
      .filter(({ senderId }) => senderId in members)
      .map(message => ({ ...message, time: new Date(message.createdAt) })),
    ...outbox.map(unsent => ({ ...unsent, senderId: readerId, time: now })),
  ];

  return lines
    .map(({ id, body, status, senderId, time }, index) => {
      const earlier = index > 0 ? lines[index - 1] : null;
      const day = localDay(time);
      const newDay = !earlier || localDay(earlier.time) < day;
      return {
        id,
        body,
        status,
        timeMs: time.getTime(),
        own: senderId === readerId,
        sender: members[senderId],
        opensDay: newDay ? day : null,
        opensRun:
          newDay ||
          earlier.senderId !== senderId ||
          time.getTime() - earlier.time.getTime() > SAME_RUN_MS,
      };
    })
    .reverse();
}

import type { ChatMember, Message, ThreadPage } from '@unaga/core';
import { sortBy, unionBy } from 'es-toolkit';

/** The part of the family's thread that this device holds. */
export interface Thread {
  /** Oldest first. */
  messages: Message[];
  members: ChatMember[];
  hasOlder: boolean;
  /** From the oldest message held up to this number, none is missing. */
  wholeToSeq: number;
}

const merged = (held: Message[], added: Message[]) =>
  sortBy(
    unionBy(held, added, ({ id }) => id),
    ['seq'],
  );

export const withMessage = (thread: Thread, message: Message): Thread => ({
  ...thread,
  // A resend can be answered with a message that belongs to a page not held.
  messages:
    message.seq > thread.wholeToSeq
      ? merged(thread.messages, [message])
      : thread.messages,
  wholeToSeq:
    message.seq === thread.wholeToSeq + 1 ? message.seq : thread.wholeToSeq,
});

/** After more than a page was missed, what was held is let go, and comes back by paging. So there is never a hole. */
export function withNewestPage(
  thread: Thread | null,
  page: ThreadPage,
): Thread {
  const { members, lastSeq } = page;
  const firstSeq = page.messages[0]?.seq ?? lastSeq + 1;
  const joinsUp =
    thread !== null && page.hasOlder && thread.wholeToSeq >= firstSeq - 1;
  const kept = (thread?.messages ?? []).filter(
    ({ seq, senderId }) =>
      (joinsUp || seq >= firstSeq) && members.some(({ id }) => id === senderId),
  );

  return {
    members,
    messages: merged(kept, page.messages),
    hasOlder: joinsUp ? thread.hasOlder : page.hasOlder,
    wholeToSeq: lastSeq,
  };
}

export const withOlderPage = (thread: Thread, page: ThreadPage): Thread => ({
  ...thread,
  messages: merged(thread.messages, page.messages),
  hasOlder: page.hasOlder,
});

export const newestOf = (thread: Thread, count: number): Thread => ({
  ...thread,
  messages: thread.messages.slice(-count),
  hasOlder: thread.hasOlder || thread.messages.length > count,
});

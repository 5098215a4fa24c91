import type { OutgoingMessage } from '@unaga/core';
import { callerOf, inFamily, type Caller } from '../auth/access';
import { lockFamily } from '../db/families';
import { findMessage, insertMessage } from '../db/messages';
import { inTransaction } from '../db/pool';
import { found, Refusal } from '../http/errors';
import type { Context } from '../http/route';

/** Stores a message once, however often and on however many servers it arrives. */
export async function postMessage(
  sender: Caller,
  outgoing: OutgoingMessage,
  { pool, now, limits }: Context,
) {
  await limits.messagesByMember.count(sender.id);

  return inTransaction(pool, async db => {
    const { familyId } = inFamily(sender);
    await lockFamily(db, familyId);
    // The sender's sign-in or family may have changed while this message was queued.
    if ((await callerOf(db, sender)).familyId !== familyId) {
      throw new Refusal(403, 'not_allowed');
    }

    const existing = await findMessage(db, outgoing.id);
    if (existing && existing.senderId !== sender.id) {
      throw new Refusal(403, 'not_allowed');
    }
    return {
      isNew: !existing,
      message:
        existing ??
        found(await insertMessage(db, familyId, sender, outgoing, now())),
    };
  });
}

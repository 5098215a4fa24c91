import type { OutgoingMessage } from '@unaga/core';
import { callerOf, inFamily, type Caller } from '../auth/access';
import { lockFamily } from '../db/families';
import { findMessage, insertMessage } from '../db/messages';
import { inTransaction } from '../db/pool';
import { found, Refusal } from '../http/errors';
import type { Context } from '../http/route';

/** Stores a message once, however often and on however many servers it arrives. */
export const postMessage = (
  sender: Caller,
  outgoing: OutgoingMessage,
  { pool, now }: Context,
) =>
  inTransaction(pool, async db => {
    const { familyId } = inFamily(sender);
    await lockFamily(db, familyId);
    // The message may have waited its turn while its sender was shut out.
    if ((await callerOf(db, sender)).familyId !== familyId) {
      throw new Refusal(403, 'not_allowed');
    }

    const earlier = await findMessage(db, outgoing.id);
    if (earlier && earlier.senderId !== sender.id) {
      throw new Refusal(403, 'not_allowed');
    }
    return {
      isNew: !earlier,
      message:
        earlier ??
        found(await insertMessage(db, familyId, sender, outgoing, now())),
    };
  });

import { chatApi } from '@unaga/core';
import { familyMember } from '../auth/access';
import { findThread, readPage, saveReadSeq } from '../db/messages';
import { found } from '../http/errors';
import { route } from '../http/route';

export const chatRoutes = [
  route(chatApi.page, familyMember, async ({ input, caller }, { pool }) => {
    const thread = found(await findThread(pool, caller.familyId, caller.id));
    const before = input.before ?? thread.lastSeq + 1;
    return { ...(await readPage(pool, caller.familyId, before)), ...thread };
  }),

  route(chatApi.markRead, familyMember, async ({ input, caller }, { pool }) => {
    await saveReadSeq(pool, caller, input.seq);
  }),
];

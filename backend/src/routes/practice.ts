import { practiceApi } from '@unaga/core';
import { checkCodeAccess, theChild } from '../auth/access';
import { inTransaction } from '../db/pool';
import { route } from '../http/route';
import { processUpload } from '../practice/upload';

export const practiceRoutes = [
  route(
    practiceApi.sync,
    theChild,
    async ({ input, caller }, { pool, now, live }) => {
      const reply = await inTransaction(pool, db =>
        processUpload(db, caller.childId, input, now()),
      );
      await checkCodeAccess(pool, caller, [reply.child]);
      // A device that is told syncs the children it holds, and that must not be news in turn.
      if (!input.repeat) {
        live.tellGuardians(caller.familyId, 'children');
      }
      if (!input.repeat && input.records.length > 0) {
        live.tellChild(caller.childId, 'children', caller.signInId);
      }
      return reply;
    },
  ),
];

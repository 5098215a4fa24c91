import { guardiansApi } from '@unaga/core';
import { familyGuardian, owner, requireOwner } from '../auth/access';
import { changeMembers, depart } from '../auth/membership';
import { requirePassword } from '../auth/passwords';
import { listInvitations } from '../db/emailCodes';
import { deleteFamily, saveOwner } from '../db/families';
import { listGuardians } from '../db/guardians';
import { found, idIn } from '../http/errors';
import { route } from '../http/route';

export const guardianRoutes = [
  route(
    guardiansApi.list,
    familyGuardian,
    async ({ caller }, { pool, now }) => ({
      guardians: await listGuardians(pool, caller.familyId),
      invitations: await listInvitations(pool, caller.familyId, now()),
    }),
  ),

  route(guardiansApi.remove, familyGuardian, ({ caller, request }, context) =>
    changeMembers(context, caller, (db, { guardians }) =>
      depart(
        db,
        caller.familyId,
        found(guardians.find(({ id }) => id === idIn(request))),
        context.now(),
      ),
    ),
  ),

  route(
    guardiansApi.handOver,
    owner,
    async ({ input, caller, request }, context) => {
      await requirePassword(context, caller.id, input.password);
      await changeMembers(context, caller, async (db, { self, guardians }) => {
        requireOwner(self);
        const heir = found(guardians.find(({ id }) => id === idIn(request)));
        await saveOwner(db, caller.familyId, heir.id);
      });
    },
  ),

  route(
    guardiansApi.deleteFamily,
    owner,
    async ({ input, caller }, context) => {
      await requirePassword(context, caller.id, input.password);
      await changeMembers(context, caller, async (db, { self }) => {
        requireOwner(self);
        await deleteFamily(db, caller.familyId);
      });
    },
  ),
];

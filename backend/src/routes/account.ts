import { accountApi } from '@unaga/core';
import { callerOf, guardian } from '../auth/access';
import { askToConfirm, confirmAddress } from '../auth/addresses';
import { checkCode, spendCode, wrongCode } from '../auth/mailedCodes';
import { changeMembers, depart } from '../auth/membership';
import { requirePassword } from '../auth/passwords';
import { hashSecret } from '../auth/secrets';
import { deleteCodesOf } from '../db/emailCodes';
import { deleteGuardian, findGuardian, updateGuardian } from '../db/guardians';
import { inTransaction } from '../db/pool';
import { deleteGuardianSignIns } from '../db/signIns';
import { found } from '../http/errors';
import { route, type Context } from '../http/route';

/** Makes the family's guardians, including the caller's other devices, refetch their account data. */
function notifyAccountChanged({ live }: Context, familyId: string | null) {
  if (familyId) {
    live.tellGuardians(familyId, 'family');
  }
}

export const accountRoutes = [
  route(accountApi.change, guardian, async ({ input, caller }, context) => {
    await updateGuardian(context.pool, caller.id, input);
    notifyAccountChanged(context, caller.familyId);
  }),

  route(
    accountApi.changeEmail,
    guardian,
    async ({ input, caller }, context) => {
      await requirePassword(context, caller.id, input.password);
      const account = found(await findGuardian(context.pool, caller.id));
      await askToConfirm(context, account, input.email);
      notifyAccountChanged(context, caller.familyId);
    },
  ),

  route(
    accountApi.cancelEmailChange,
    guardian,
    async ({ caller }, { pool }) => {
      await deleteCodesOf(pool, caller.id, ['confirm']);
    },
  ),

  route(accountApi.resendEmailCode, guardian, async ({ caller }, context) => {
    const account = found(await findGuardian(context.pool, caller.id));
    await askToConfirm(context, account, account.pendingEmail ?? account.email);
  }),

  route(
    accountApi.confirmEmail,
    guardian,
    async ({ input, caller }, context) => {
      const code = await checkCode(context, 'confirm', input);
      if (code.guardianId !== caller.id) {
        throw wrongCode();
      }
      await inTransaction(context.pool, async db => {
        await spendCode(db, code);
        await confirmAddress(db, caller.id, input.email);
      });
      notifyAccountChanged(context, caller.familyId);
    },
  ),

  route(
    accountApi.changePassword,
    guardian,
    async ({ input, caller }, context) => {
      await requirePassword(context, caller.id, input.password);
      const passwordHash = await hashSecret(input.newPassword);
      await inTransaction(context.pool, async db => {
        await deleteCodesOf(db, caller.id, ['reset']);
        await updateGuardian(db, caller.id, { passwordHash });
        // Rolls back if a concurrent reset or change has signed the caller out.
        await callerOf(db, caller);
        await deleteGuardianSignIns(db, caller.id, caller.signInId);
      });
    },
  ),

  route(
    accountApi.remove,
    guardian,
    async ({ input, caller: { id, familyId } }, context) => {
      await requirePassword(context, id, input.password);
      if (familyId) {
        await changeMembers(context, { id, familyId }, async (db, { self }) => {
          await depart(db, familyId, self, context.now());
          await deleteGuardian(db, id);
        });
      } else {
        await deleteGuardian(context.pool, id);
      }
    },
  ),
];

import { guardiansApi } from '@unaga/core';
import { familyGuardian, guardian } from '../auth/access';
import { confirmAddress } from '../auth/addresses';
import { checkCode, countMail, spendCode } from '../auth/mailedCodes';
import { changeMembers } from '../auth/membership';
import { alertAboutArrival } from '../db/alerts';
import {
  deleteCode,
  deleteInvitation,
  listInvitations,
  orderCode,
} from '../db/emailCodes';
import { lockFamily } from '../db/families';
import { enterFamily, findGuardian } from '../db/guardians';
import { inTransaction } from '../db/pool';
import { fieldRefusal, found, idIn, Refusal } from '../http/errors';
import { route } from '../http/route';

/** Invitations count too. */
const MOST_GUARDIANS = 10;

export const invitationRoutes = [
  route(
    guardiansApi.invite,
    familyGuardian,
    async ({ input, caller }, context) => {
      const { id: guardianId, familyId } = caller;
      const isInvited = ({ email }: { email: string }) => email === input.email;
      await context.limits.mailsBySender.count(guardianId);
      await countMail(context, 'invitation', input.email);

      await changeMembers(context, caller, async (db, { guardians }) => {
        if (guardians.some(isInvited)) {
          throw fieldRefusal(409, 'email', 'already_guardian');
        }
        const invitations = await listInvitations(db, familyId, context.now());
        const earlier = invitations.find(isInvited);
        if (earlier) {
          await deleteCode(db, earlier.id);
        } else if (guardians.length + invitations.length >= MOST_GUARDIANS) {
          throw new Refusal(409, 'guardians_full');
        }
        await orderCode(
          db,
          { ...input, purpose: 'invitation', guardianId, familyId },
          context.now(),
        );
      });
    },
  ),

  route(
    guardiansApi.cancelInvitation,
    familyGuardian,
    ({ caller, request }, context) =>
      changeMembers(context, caller, async db => {
        found(await deleteInvitation(db, caller.familyId, idIn(request)));
      }),
  ),

  route(guardiansApi.join, guardian, async ({ input, caller }, context) => {
    if (caller.familyId) {
      throw new Refusal(409, 'family_exists');
    }
    const { email } = found(await findGuardian(context.pool, caller.id));
    const code = await checkCode(context, 'invitation', {
      email,
      code: input.code,
    });
    const familyId = found(code.familyId ?? undefined);

    await inTransaction(context.pool, async db => {
      await lockFamily(db, familyId);
      await spendCode(db, code);
      if (!(await enterFamily(db, caller.id, familyId, input.displayName))) {
        throw new Refusal(409, 'family_exists');
      }
      await confirmAddress(db, caller.id, email);
      await alertAboutArrival(db, familyId, caller.id, context.now());
    });
    context.live.tellGuardians(familyId, 'family');
  }),
];

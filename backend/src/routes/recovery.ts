import { authApi } from '@unaga/core';
import { anyone } from '../auth/access';
import { countMail } from '../auth/mailedCodes';
import { resetPassword } from '../auth/passwords';
import { orderCode } from '../db/emailCodes';
import { findAccountsAt } from '../db/guardians';
import { route } from '../http/route';

export const recoveryRoutes = [
  route(authApi.forgotPassword, anyone, async ({ input, caller }, context) => {
    const { pool, limits, now } = context;
    // Counted before the look-up, so that the limits too answer alike for an unknown address.
    await limits.resetsByNetwork.count(caller.network);
    await countMail(context, 'reset', input.email);
    const holder = (await findAccountsAt(pool, input.email)).at(0);
    if (holder) {
      await orderCode(
        pool,
        { ...input, purpose: 'reset', guardianId: holder.id },
        now(),
      );
    }
  }),

  route(authApi.resetPassword, anyone, ({ input, caller }, context) =>
    context.limits.passwordsByNetwork.countFailure(caller.network, () =>
      resetPassword(input, context),
    ),
  ),
];

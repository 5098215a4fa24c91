import { authApi } from '@unaga/core';
import { anyone, checkCodeAccess, lapsed, signedIn } from '../auth/access';
import { askToConfirm } from '../auth/addresses';
import { accountWith } from '../auth/passwords';
import { hashSecret } from '../auth/secrets';
import { openSignIn, signInChild } from '../auth/signingIn';
import { asChild, findChild } from '../db/children';
import { findFamily } from '../db/families';
import { findGuardian, insertGuardian, lockPassword } from '../db/guardians';
import { inTransaction } from '../db/pool';
import { deleteSignIn, rotateSignIn } from '../db/signIns';
import { fieldRefusal, found, Refusal } from '../http/errors';
import { route } from '../http/route';

export const authRoutes = [
  route(authApi.signUp, anyone, async ({ input, caller }, context) => {
    const { pool, limits, now } = context;
    await limits.signUpsByNetwork.count(caller.network);
    const created = await insertGuardian(
      pool,
      input.email,
      await hashSecret(input.password),
      input.locale,
      now(),
    );
    if (!created) {
      throw fieldRefusal(409, 'email', 'email_taken');
    }
    const account = { ...created, locale: input.locale, emailConfirmed: false };
    await askToConfirm(context, account, input.email).catch(error => {
      // A limit holds back the mail, which can be asked for later, and not the sign-up.
      if (!(error instanceof Refusal)) {
        throw error;
      }
    });
    return openSignIn(
      pool,
      context,
      { kind: 'guardian', id: created.id },
      input.deviceName,
    );
  }),

  route(authApi.signIn, anyone, ({ input, caller }, context) => {
    const { pool, limits } = context;
    return limits.passwordsByNetwork.countFailure(caller.network, () =>
      limits.passwordsByAccount.countFailure(input.email, async () => {
        const account = await accountWith(pool, input.email, input.password);
        return inTransaction(pool, async db => {
          // The password may have been changed while its hash was being verified.
          if (
            !account ||
            !(await lockPassword(db, account.id, account.passwordHash))
          ) {
            throw new Refusal(401, 'wrong_password');
          }
          return openSignIn(
            db,
            context,
            { kind: 'guardian', id: account.id },
            input.deviceName,
          );
        });
      }),
    );
  }),

  route(authApi.signInChild, anyone, ({ input, caller }, context) =>
    context.limits.pinsByNetwork.countFailure(caller.network, () =>
      signInChild(input, context),
    ),
  ),

  route(authApi.refresh, anyone, async ({ input }, context) => {
    const { pool, tokens, limits, now } = context;
    const claims = tokens.read(input.refreshToken, 'refresh');
    await limits.requestsBySignIn.count(claims.signInId);
    const rotated = await rotateSignIn(pool, claims, now());
    if (!rotated) {
      throw await lapsed(pool, claims);
    }
    return tokens.issue({ ...claims, ...rotated });
  }),

  route(authApi.signOut, signedIn, async ({ caller }, { pool }) => {
    await deleteSignIn(pool, caller.signInId);
  }),

  route(authApi.profile, signedIn, async ({ caller }, { pool, now }) => {
    const { kind, id, familyId } = caller;
    if (kind === 'guardian') {
      return {
        kind,
        guardian: found(await findGuardian(pool, id)),
        family: (await findFamily(pool, familyId)) ?? null,
      };
    }
    const child = found(await findChild(pool, id));
    await checkCodeAccess(pool, caller, [child]);
    return { kind, child: asChild(child, now()) };
  }),
];

import type { authApi, Received } from '@unaga/core';
import { deleteCodesOf } from '../db/emailCodes';
import {
  findAccountsAt,
  findPasswordHash,
  saveConfirmedAccount,
} from '../db/guardians';
import { inTransaction, type Db } from '../db/pool';
import { deleteGuardianSignIns } from '../db/signIns';
import { fieldRefusal } from '../http/errors';
import type { Context } from '../http/route';
import { confirmAddress } from './addresses';
import { checkCode, spendCode } from './mailedCodes';
import { hashSecret, secretMatches } from './secrets';
import { openSignIn } from './signingIn';

/** Takes as long for an address that has no account. */
export async function accountWith(db: Db, email: string, password: string) {
  const [first, second] = await findAccountsAt(db, email);
  const matches = await Promise.all([
    secretMatches(first?.passwordHash, password),
    second && secretMatches(second.passwordHash, password),
  ]);
  return [first, second].find((_, index) => matches[index]);
}

/** Asks a guardian who is signed in to show that it is still them. */
export const requirePassword = (
  { pool, limits }: Context,
  id: string,
  password: string,
) =>
  limits.passwordsByAccount.countFailure(id, async () => {
    if (!(await secretMatches(await findPasswordHash(pool, id), password))) {
      throw fieldRefusal(403, 'password', 'password_incorrect');
    }
  });

/**
 * The code proves only that the caller reads this address's mail. That opens the account which confirmed
 * the address, or else a new one: never an unconfirmed account, which may be a stranger's typo.
 */
export async function resetPassword(
  input: Received<typeof authApi.resetPassword>,
  context: Context,
) {
  const { email, password, deviceName } = input;
  const code = await checkCode(context, 'reset', input);
  const passwordHash = await hashSecret(password);
  const holder = (await findAccountsAt(context.pool, email)).at(0);
  const knowsPassword = await secretMatches(holder?.passwordHash, password);

  return inTransaction(context.pool, async db => {
    await spendCode(db, code);
    // With both the mail and the password, the account is the caller's, and a new one would only hide it.
    if (holder && knowsPassword) {
      await confirmAddress(db, holder.id, email);
    }
    const id = await saveConfirmedAccount(
      db,
      email,
      passwordHash,
      code.locale,
      context.now(),
    );
    await deleteCodesOf(db, code.guardianId, ['confirm', 'reset']);
    await deleteGuardianSignIns(db, id);
    return openSignIn(db, context, { kind: 'guardian', id }, deviceName);
  });
}

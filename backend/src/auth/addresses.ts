import type { Guardian } from '@unaga/core';
import { DatabaseError } from 'pg';
import {
  deleteCodesOf,
  deleteOtherConfirmations,
  orderCode,
} from '../db/emailCodes';
import { findAccountsAt, saveEmail } from '../db/guardians';
import { inTransaction, type Db } from '../db/pool';
import { fieldRefusal } from '../http/errors';
import type { Context } from '../http/route';
import { countMail } from './mailedCodes';

const inUse = () => fieldRefusal(409, 'email', 'email_in_use');

function refuseIfInUse(error: unknown) {
  throw error instanceof DatabaseError &&
    error.constraint === 'guardians_email_key'
    ? inUse()
    : error;
}

/** Mails a code to `email`. A confirmed address stays the account's until that code is entered, so a typo locks nobody out. */
export async function askToConfirm(
  context: Context,
  {
    id,
    locale,
    emailConfirmed,
  }: Pick<Guardian, 'id' | 'locale' | 'emailConfirmed'>,
  email: string,
) {
  const { pool, limits, now } = context;
  await limits.mailsBySender.count(id);
  const holder = (await findAccountsAt(pool, email)).at(0);
  if (holder?.emailConfirmed) {
    throw holder.id === id
      ? fieldRefusal(409, 'email', 'email_already_yours')
      : inUse();
  }

  await countMail(context, 'confirm', email);
  await inTransaction(pool, async db => {
    await deleteOtherConfirmations(db, id, email);
    if (!emailConfirmed && !holder) {
      await saveEmail(db, id, email, false).catch(refuseIfInUse);
      await deleteCodesOf(db, id, ['reset']);
    }
    await orderCode(
      db,
      { purpose: 'confirm', guardianId: id, email, locale },
      now(),
    );
  });
}

/** For a guardian who has just shown a code that was mailed to `email`. */
export async function confirmAddress(db: Db, id: string, email: string) {
  await saveEmail(db, id, email, true).catch(refuseIfInUse);
  await deleteCodesOf(db, id, ['confirm', 'reset']);
}

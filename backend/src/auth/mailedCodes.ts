import { createHmac, randomInt } from 'node:crypto';
import { fields } from '@unaga/core';
import {
  deleteCode,
  guessCodes,
  type OpenCode,
  type Purpose,
} from '../db/emailCodes';
import type { Db } from '../db/pool';
import { fieldRefusal } from '../http/errors';
import type { Context } from '../http/route';

export const randomMailedCode = () =>
  String(randomInt(10 ** fields.MAILED_CODE_LENGTH)).padStart(
    fields.MAILED_CODE_LENGTH,
    '0',
  );

/** Keyed, since anyone with a copy of the table could try all eight digits against a plain hash. */
export const hashCode = (code: string, secret: string) =>
  createHmac('sha256', secret).update(`mailed code ${code}`).digest();

/** Many spellings reach one reader: name+tag@, and n.a.m.e@ at some providers. */
function mailboxOf(email: string) {
  const [name, domain] = email.split('@');
  return `${name.split('+')[0].replaceAll('.', '')}@${domain}`;
}

/** Refuses a mail that would add to a flood. Each purpose counts apart, so that invitations cannot use up someone's resets. */
export async function countMail(
  { limits }: Context,
  purpose: Purpose,
  email: string,
) {
  const reader = `${purpose} ${mailboxOf(email)}`;
  await limits.mailsByReaderHourly.count(reader);
  await limits.mailsByReaderDaily.count(reader);
}

export const wrongCode = () => fieldRefusal(403, 'code', 'mailed_code_wrong');

/** Runs outside any transaction, so that a miss stays counted. */
export async function checkCode(
  { pool, tokenSecret, now }: Context,
  purpose: Purpose,
  { email, code }: { email: string; code: string },
): Promise<OpenCode> {
  const open = await guessCodes(
    pool,
    purpose,
    email,
    hashCode(code, tokenSecret),
    now(),
  );
  const match = open.find(({ hit }) => hit);
  if (!match) {
    throw wrongCode();
  }
  return match;
}

/** Of two requests with the same code, only one gets past this. */
export async function spendCode(db: Db, { id }: OpenCode) {
  if (!(await deleteCode(db, id))) {
    throw wrongCode();
  }
}

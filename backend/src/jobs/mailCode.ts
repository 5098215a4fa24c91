import { fields } from '@unaga/core';
import { z } from 'zod';
import { hashCode, randomMailedCode } from '../auth/mailedCodes';
import { armCode, markSent } from '../db/emailCodes';
import { codeLetter } from '../mail/codeLetter';
import type { Services } from '../services';

const job = z.object({ id: fields.id });

/** The code is made here, so it is never stored in the clear and its time runs from the sending, however late. */
export async function mailCode(
  { pool, mailer, tokenSecret, now }: Services,
  payload: unknown,
) {
  const { id } = job.parse(payload);
  const code = randomMailedCode();
  const record = await armCode(pool, id, hashCode(code, tokenSecret), now());
  if (record) {
    await mailer.send(codeLetter(record, code));
    await markSent(pool, id);
  }
}

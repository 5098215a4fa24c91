import { DAY_MS } from '@unaga/core';
import { countBy, range } from 'es-toolkit';
import { cleanUp } from '../src/jobs/cleanUp';
import { createAccountHelpers, getGuardian } from './support/accounts';
import { testApi } from './support/api';
import { newAddress } from './support/client';
import {
  flushMail,
  listMailJobs,
  listMailsTo,
  outcome,
  waitUntil,
} from './support/mail';

const api = testApi();
const { createConfirmedFamily, requestReset } = createAccountHelpers(api);

afterEach(() => api.backend().inbox.setDown(false));

describe('mail', () => {
  it('is retried after an SMTP outage, and its code expires relative to delivery', async () => {
    await flushMail(api);
    api.backend().inbox.setDown(true);
    const { email } = (await api.family()).parent;
    await waitUntil(async () =>
      expect(await listMailJobs(api)).toEqual([
        {
          id: expect.anything(),
          payload: { id: expect.any(String) },
          last_error: expect.stringContaining('451'),
        },
      ]),
    );
    expect(JSON.stringify(await listMailJobs(api))).not.toContain(email);

    api.wait(3 * DAY_MS);
    await cleanUp({ pool: api.backend().pool, now: api.now });
    api.backend().inbox.setDown(false);
    expect(await listMailsTo(api, email)).toHaveLength(1);
    const parent = { ...(await api.signIn(email)), email };
    await api.confirmAddress(parent);
    expect(await getGuardian(parent)).toMatchObject({ emailConfirmed: true });
  });

  it('is in the recipient’s language, with the same code in its text and its HTML', async () => {
    const { email } = (await createConfirmedFamily()).parent;
    await requestReset(email, 'mn');
    const code = await api.mailedCode(email, /^Унага: нууц үг сэргээх$/);
    const [{ text, html }] = await listMailsTo(api, email);
    expect(text).not.toMatch(/[a-z]/i);
    expect(html).toContain('<html lang="mn">');
    expect(html).toContain(`>${code}<`);
  });

  it('escapes user input in the HTML and omits it from the subject', async () => {
    const { parent } = await api.family();
    await parent.must('PATCH /me', { displayName: '<a href="x">Mum</a>' });
    const email = newAddress();
    await parent.must('POST /invitations', { email, locale: 'en' });
    const [{ subject, html }] = await listMailsTo(api, email);
    expect(html).toContain('&lt;a href=&quot;x&quot;&gt;Mum');
    expect(html).not.toContain(parent.email);
    expect(subject).not.toContain('Mum');
  });

  it('is rate-limited per mailbox and purpose, across senders and address aliases', async () => {
    const recipient = await api.signUp('bold@example.com');
    await api.confirmAddress(recipient);
    const responses = await Promise.all(
      range(6).map(async tag =>
        (await api.family()).parent.call('POST /invitations', {
          email: `bo.ld+${tag}@example.com`,
        }),
      ),
    );
    expect(countBy(responses, outcome)).toEqual({ 204: 4, too_many_mails: 2 });
    expect(outcome(await requestReset(recipient.email))).toBe(204);
  });

  it('is skipped past the rate limit without failing the sign-up', async () => {
    const accounts = await Promise.all(
      range(6).map(tag => api.signUp(`saraa+${tag}@example.com`)),
    );
    const mails = await Promise.all(
      accounts.map(({ email }) => listMailsTo(api, email)),
    );
    expect(mails.flat()).toHaveLength(4);
  });
});

import { DAY_MS, MINUTE_MS } from '@unaga/core';
import { countBy, range } from 'es-toolkit';
import { cleanUp } from '../src/jobs/cleanUp';
import { testApi } from './support/api';
import { newAddress, PASSWORD } from './support/client';
import {
  eventually,
  flushMail,
  mailJobs,
  mailsTo,
  otherThan,
  outcome,
} from './support/mail';

const api = testApi();
const NEW_PASSWORD = 'another long password';
const forgot = (email, locale = 'en') =>
  api.call('POST /auth/forgot', { body: { email, locale } });
const reset = (email, code, password = NEW_PASSWORD) =>
  api.call('POST /auth/reset', { body: { email, code, password } });
const login = (email, password) =>
  api.call('POST /auth/login', { body: { email, password } });
const me = async device => (await device.must('GET /me')).guardian;

async function resetCode(email, nth?) {
  await forgot(email);
  return api.mailedCode(email, /password/, nth);
}

async function confirmedFamily() {
  const family = await api.family();
  await api.confirmAddress(family.parent);
  return family;
}

afterEach(() => api.backend().inbox.setDown(false));

describe('confirming an address', () => {
  it('takes the code as people type it, and keeps only its hash', async () => {
    const parent = await api.signUp();
    const { email } = parent;
    const code = await api.mailedCode(email, /^Confirm/);
    const [{ row }] = await api.sql(
      'SELECT c::text AS row FROM email_codes c WHERE email = $1',
      email,
    );
    expect(row).not.toContain(code.replace(' ', ''));
    expect(await me(parent)).toMatchObject({ emailConfirmed: false });

    await parent.must('POST /me/email/confirm', {
      email,
      code: ` ${code.replace(' ', '-')}\n`,
    });
    expect(await me(parent)).toMatchObject({ emailConfirmed: true });
  });

  it('works for no account but the one that asked', async () => {
    const [{ email }, other] = [await api.signUp(), await api.signUp()];
    const code = await api.mailedCode(email, /^Confirm/);
    expect(
      outcome(await other.call('POST /me/email/confirm', { email, code })),
    ).toBe('mailed_code_wrong');
  });

  it('corrects a typo at once, and ends the codes that went astray', async () => {
    const { parent } = await api.family();
    const typo = parent.email;
    const astray = [
      await api.mailedCode(typo, /^Confirm/),
      await resetCode(typo),
    ];
    const email = newAddress();
    await parent.must('PUT /me/email', { email, password: PASSWORD });

    expect(
      [
        await parent.call('POST /me/email/confirm', {
          email: typo,
          code: astray[0],
        }),
        await reset(typo, astray[1]),
        await login(typo, PASSWORD),
        await login(email, PASSWORD),
      ].map(outcome),
    ).toEqual([
      'mailed_code_wrong',
      'mailed_code_wrong',
      'wrong_password',
      200,
    ]);
  });

  it('keeps a confirmed address until the new one is confirmed', async () => {
    const { parent } = await confirmedFamily();
    const email = newAddress();
    expect(
      await parent.call('PUT /me/email', { email, password: 'not it' }),
    ).toMatchObject({
      status: 403,
      body: { error: { fields: { password: 'password_incorrect' } } },
    });
    await parent.must('PUT /me/email', { email, password: PASSWORD });
    expect(await me(parent)).toMatchObject({
      email: parent.email,
      emailConfirmed: true,
      pendingEmail: email,
    });

    const oldAddressCode = await resetCode(parent.email);
    await api.confirmAddress({ ...parent, email });
    expect(await me(parent)).toMatchObject({
      email,
      emailConfirmed: true,
      pendingEmail: null,
    });
    expect(outcome(await reset(parent.email, oldAddressCode))).toBe(
      'mailed_code_wrong',
    );
  });

  it('lets a change be called off, and refuses an address that another account has confirmed', async () => {
    const [{ parent }, other] = [
      await confirmedFamily(),
      await confirmedFamily(),
    ];
    const change = email =>
      parent.call('PUT /me/email', { email, password: PASSWORD });
    expect(outcome(await change(other.parent.email))).toBe('email_in_use');
    await change(newAddress());
    await parent.must('DELETE /me/email/code');
    expect(await me(parent)).toMatchObject({
      email: parent.email,
      pendingEmail: null,
    });
  });
});

describe('a forgotten password', () => {
  it('is reset once, which signs out the guardian’s other devices but no child', async () => {
    const { parent, child } = await confirmedFamily();
    const tablet = await api.childDevice(child);
    const code = await resetCode(parent.email);
    const replies = await Promise.all(
      range(3).map(() => reset(parent.email, code)),
    );

    expect(countBy(replies, outcome)).toEqual({ 200: 1, mailed_code_wrong: 2 });
    expect(
      [
        await parent.call('GET /me'),
        await tablet.call('GET /me'),
        await login(parent.email, PASSWORD),
      ].map(outcome),
    ).toEqual(['signed_out', 200, 'wrong_password']);
    expect(
      (await me(await api.signIn(parent.email, NEW_PASSWORD))).familyId,
    ).toBe(child.familyId);
  });

  it('gets the same replies for an unknown address, which is sent nothing', async () => {
    const repliesFor = async email => {
      const replies = [];
      while (replies.length < 5) {
        replies.push(await forgot(email));
      }
      return [...replies, await reset(email, '00000000')].map(
        ({ status, body }) => [status, body],
      );
    };
    const unknown = newAddress();
    expect(await repliesFor(unknown)).toEqual(
      await repliesFor((await confirmedFamily()).parent.email),
    );
    expect(await mailsTo(api, unknown)).toEqual([]);
  });

  it.each([
    [15 * MINUTE_MS - 1, 4, 200],
    [15 * MINUTE_MS, 0, 'mailed_code_wrong'],
    [0, 5, 'mailed_code_wrong'],
  ])(
    'after %d ms and %d wrong guesses made together answers %s',
    async (ms, guesses, expected) => {
      const { email } = (await confirmedFamily()).parent;
      const code = await resetCode(email);
      await Promise.all(
        range(guesses).map(() => reset(email, otherThan(code))),
      );
      api.wait(ms);
      expect(outcome(await reset(email, code))).toBe(expected);
    },
  );

  it('takes the first of two codes, and ends the second with it', async () => {
    const { email } = (await confirmedFamily()).parent;
    const codes = [await resetCode(email, 1), await resetCode(email, 2)];
    expect(
      [await reset(email, codes[0]), await reset(email, codes[1])].map(outcome),
    ).toEqual([200, 'mailed_code_wrong']);
  });

  it('gives the reader of a mistyped or squatted address an empty account, and leaves the family to its parent', async () => {
    const { parent, child } = await api.family();
    const reader = api.signedIn(
      (await reset(parent.email, await resetCode(parent.email))).body,
    );

    expect(
      (await mailsTo(api, parent.email)).map(({ text }) => text).join(),
    ).toContain('new, empty account');
    for (const device of [
      reader,
      await api.signIn(parent.email, NEW_PASSWORD),
    ]) {
      expect(await me(device)).toMatchObject({
        familyId: null,
        emailConfirmed: true,
      });
    }
    for (const device of [parent, await api.signIn(parent.email)]) {
      expect(await me(device)).toMatchObject({
        familyId: child.familyId,
        emailConfirmed: false,
      });
    }
    expect(outcome(await parent.call('POST /me/email/code'))).toBe(
      'email_in_use',
    );
  });

  it('keeps the family for someone who shows both the mail and the old password', async () => {
    const { parent, child } = await api.family();
    const { body } = await reset(
      parent.email,
      await resetCode(parent.email),
      PASSWORD,
    );
    expect(await me(api.signedIn(body))).toMatchObject({
      familyId: child.familyId,
      emailConfirmed: true,
    });
  });
});

it('changes a password, keeping this device and ending the others and any open reset', async () => {
  const { parent } = await confirmedFamily();
  const laptop = await api.signIn(parent.email);
  const code = await resetCode(parent.email);
  await parent.must('PUT /me/password', {
    password: PASSWORD,
    newPassword: NEW_PASSWORD,
  });

  expect(
    [
      await parent.call('GET /me'),
      await laptop.call('GET /me'),
      await reset(parent.email, code),
      await login(parent.email, NEW_PASSWORD),
    ].map(outcome),
  ).toEqual([200, 'signed_out', 'mailed_code_wrong', 200]);
});

describe('mail', () => {
  it('waits out a mail server that is down, and its code’s time runs from the sending', async () => {
    await flushMail(api);
    api.backend().inbox.setDown(true);
    const { email } = (await api.family()).parent;
    await eventually(async () =>
      expect(await mailJobs(api)).toEqual([
        {
          id: expect.anything(),
          payload: { id: expect.any(String) },
          last_error: expect.stringContaining('451'),
        },
      ]),
    );
    expect(JSON.stringify(await mailJobs(api))).not.toContain(email);

    api.wait(3 * DAY_MS);
    await cleanUp({ pool: api.backend().pool, now: api.now });
    api.backend().inbox.setDown(false);
    expect(await mailsTo(api, email)).toHaveLength(1);
    const parent = { ...(await api.signIn(email)), email };
    await api.confirmAddress(parent);
    expect(await me(parent)).toMatchObject({ emailConfirmed: true });
  });

  it('is in the reader’s language, with the same code in its text and its HTML', async () => {
    const { email } = (await confirmedFamily()).parent;
    await forgot(email, 'mn');
    const code = await api.mailedCode(email, /^Унага: нууц үг сэргээх$/);
    const [{ text, html }] = await mailsTo(api, email);
    expect(text).not.toMatch(/[a-z]/i);
    expect(html).toContain('<html lang="mn">');
    expect(html).toContain(`>${code}<`);
  });

  it('keeps what users typed as text, and out of the subject', async () => {
    const { parent } = await api.family();
    await parent.must('PATCH /me', { displayName: '<a href="x">Mum</a>' });
    const email = newAddress();
    await parent.must('POST /invitations', { email, locale: 'en' });
    const [{ subject, html }] = await mailsTo(api, email);
    expect(html).toContain('&lt;a href=&quot;x&quot;&gt;Mum');
    expect(html).not.toContain(parent.email);
    expect(subject).not.toContain('Mum');
  });

  it('cannot flood a stranger from many accounts or under many spellings, nor use up their resets', async () => {
    const reader = await api.signUp('bold@example.com');
    await api.confirmAddress(reader);
    const replies = await Promise.all(
      range(6).map(async tag =>
        (await api.family()).parent.call('POST /invitations', {
          email: `bo.ld+${tag}@example.com`,
        }),
      ),
    );
    expect(countBy(replies, outcome)).toEqual({ 204: 4, too_many_mails: 2 });
    expect(outcome(await forgot(reader.email))).toBe(204);
  });

  it('holds back a sign-up’s mail past the limit, but not the sign-up', async () => {
    const accounts = await Promise.all(
      range(6).map(tag => api.signUp(`saraa+${tag}@example.com`)),
    );
    const mails = await Promise.all(
      accounts.map(({ email }) => mailsTo(api, email)),
    );
    expect(mails.flat()).toHaveLength(4);
  });
});

it('cleans up codes, alerts and sign-ins as each lapses', async () => {
  const { parent, child } = await api.family();
  await api.childDevice(child);
  await parent.must('POST /invitations', { email: newAddress() });
  const { id } = await me(parent);
  await flushMail(api);

  const leftAfter = async days => {
    await cleanUp({
      pool: api.backend().pool,
      now: () => new Date(api.now().getTime() + days * DAY_MS),
    });
    const [{ counts }] = await api.sql(
      `SELECT ARRAY[(SELECT count(*) FROM email_codes WHERE guardian_id = $1),
                    (SELECT count(*) FROM alerts WHERE child_id = $2),
                    (SELECT count(*) FROM sign_ins WHERE guardian_id = $1 OR child_id = $2)]::int[] AS counts`,
      id,
      child.id,
    );
    return counts;
  };
  expect(await leftAfter(0)).toEqual([2, 1, 2]);
  expect(await leftAfter(29)).toEqual([1, 1, 2]);
  expect(await leftAfter(89)).toEqual([0, 1, 2]);
  expect(await leftAfter(179)).toEqual([0, 0, 2]);
  expect(await leftAfter(180)).toEqual([0, 0, 0]);
});

import { createAccountHelpers, getGuardian } from './support/accounts';
import { testApi } from './support/api';
import { newAddress, PASSWORD } from './support/client';
import { outcome } from './support/mail';

const api = testApi();
const {
  attemptSignIn,
  createConfirmedFamily,
  requestResetCode,
  resetPassword,
} = createAccountHelpers(api);

describe('confirming an address', () => {
  it('accepts a code with a dash and whitespace, and stores only its hash', async () => {
    const parent = await api.signUp();
    const { email } = parent;
    const code = await api.mailedCode(email, /^Confirm/);
    const [{ row }] = await api.sql(
      'SELECT c::text AS row FROM email_codes c WHERE email = $1',
      email,
    );
    expect(row).not.toContain(code.replace(' ', ''));
    expect(await getGuardian(parent)).toMatchObject({ emailConfirmed: false });

    await parent.must('POST /me/email/confirm', {
      email,
      code: ` ${code.replace(' ', '-')}\n`,
    });
    expect(await getGuardian(parent)).toMatchObject({ emailConfirmed: true });
  });

  it('rejects a code that another account requested', async () => {
    const [{ email }, other] = [await api.signUp(), await api.signUp()];
    const code = await api.mailedCode(email, /^Confirm/);
    expect(
      outcome(await other.call('POST /me/email/confirm', { email, code })),
    ).toBe('mailed_code_wrong');
  });

  it('replaces an unconfirmed address immediately and revokes its codes', async () => {
    const { parent } = await api.family();
    const typo = parent.email;
    const misdirectedCodes = [
      await api.mailedCode(typo, /^Confirm/),
      await requestResetCode(typo),
    ];
    const email = newAddress();
    await parent.must('PUT /me/email', { email, password: PASSWORD });

    expect(
      [
        await parent.call('POST /me/email/confirm', {
          email: typo,
          code: misdirectedCodes[0],
        }),
        await resetPassword(typo, misdirectedCodes[1]),
        await attemptSignIn(typo, PASSWORD),
        await attemptSignIn(email, PASSWORD),
      ].map(outcome),
    ).toEqual([
      'mailed_code_wrong',
      'mailed_code_wrong',
      'wrong_password',
      200,
    ]);
  });

  it('keeps a confirmed address until the new one is confirmed', async () => {
    const { parent } = await createConfirmedFamily();
    const email = newAddress();
    expect(
      await parent.call('PUT /me/email', { email, password: 'not it' }),
    ).toMatchObject({
      status: 403,
      body: { error: { fields: { password: 'password_incorrect' } } },
    });
    await parent.must('PUT /me/email', { email, password: PASSWORD });
    expect(await getGuardian(parent)).toMatchObject({
      email: parent.email,
      emailConfirmed: true,
      pendingEmail: email,
    });

    const oldAddressCode = await requestResetCode(parent.email);
    await api.confirmAddress({ ...parent, email });
    expect(await getGuardian(parent)).toMatchObject({
      email,
      emailConfirmed: true,
      pendingEmail: null,
    });
    expect(outcome(await resetPassword(parent.email, oldAddressCode))).toBe(
      'mailed_code_wrong',
    );
  });

  it('rejects an address that another account has confirmed', async () => {
    const { parent } = await createConfirmedFamily();
    const { email } = (await createConfirmedFamily()).parent;
    expect(
      outcome(
        await parent.call('PUT /me/email', { email, password: PASSWORD }),
      ),
    ).toBe('email_in_use');
  });

  it('cancels a pending change', async () => {
    const { parent } = await createConfirmedFamily();
    await parent.must('PUT /me/email', {
      email: newAddress(),
      password: PASSWORD,
    });
    await parent.must('DELETE /me/email/code');
    expect(await getGuardian(parent)).toMatchObject({
      email: parent.email,
      pendingEmail: null,
    });
  });
});

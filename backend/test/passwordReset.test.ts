import { MINUTE_MS } from '@unaga/core';
import { countBy, range } from 'es-toolkit';
import {
  createAccountHelpers,
  getGuardian,
  NEW_PASSWORD,
} from './support/accounts';
import { testApi } from './support/api';
import { newAddress, PASSWORD } from './support/client';
import { getWrongCode, listMailsTo, outcome } from './support/mail';

const api = testApi();
const {
  attemptSignIn,
  createConfirmedFamily,
  requestReset,
  requestResetCode,
  resetPassword,
} = createAccountHelpers(api);

describe('a forgotten password', () => {
  it('accepts a code once, which signs out the guardian’s other devices but no child', async () => {
    const { parent, child } = await createConfirmedFamily();
    const childDevice = await api.childDevice(child);
    const code = await requestResetCode(parent.email);
    const responses = await Promise.all(
      range(3).map(() => resetPassword(parent.email, code)),
    );

    expect(countBy(responses, outcome)).toEqual({
      200: 1,
      mailed_code_wrong: 2,
    });
    expect(
      [
        await parent.call('GET /me'),
        await childDevice.call('GET /me'),
        await attemptSignIn(parent.email, PASSWORD),
      ].map(outcome),
    ).toEqual(['signed_out', 200, 'wrong_password']);
    expect(
      (await getGuardian(await api.signIn(parent.email, NEW_PASSWORD)))
        .familyId,
    ).toBe(child.familyId);
  });

  it('gets the same responses for an unknown address, which is sent nothing', async () => {
    const collectResponses = async email => {
      const responses = [];
      while (responses.length < 5) {
        responses.push(await requestReset(email));
      }
      return [...responses, await resetPassword(email, '00000000')].map(
        ({ status, body }) => [status, body],
      );
    };
    const unknown = newAddress();
    expect(await collectResponses(unknown)).toEqual(
      await collectResponses((await createConfirmedFamily()).parent.email),
    );
    expect(await listMailsTo(api, unknown)).toEqual([]);
  });

  it.each([
    [15 * MINUTE_MS - 1, 4, 200],
    [15 * MINUTE_MS, 0, 'mailed_code_wrong'],
    [0, 5, 'mailed_code_wrong'],
  ])(
    'after %d ms and %d concurrent wrong guesses responds %s',
    async (ms, guesses, expected) => {
      const { email } = (await createConfirmedFamily()).parent;
      const code = await requestResetCode(email);
      await Promise.all(
        range(guesses).map(() => resetPassword(email, getWrongCode(code))),
      );
      api.wait(ms);
      expect(outcome(await resetPassword(email, code))).toBe(expected);
    },
  );

  it('accepts the first of two codes and revokes the second', async () => {
    const { email } = (await createConfirmedFamily()).parent;
    const codes = [
      await requestResetCode(email, 1),
      await requestResetCode(email, 2),
    ];
    expect(
      [
        await resetPassword(email, codes[0]),
        await resetPassword(email, codes[1]),
      ].map(outcome),
    ).toEqual([200, 'mailed_code_wrong']);
  });

  it('gives the recipient at an unconfirmed address an empty account, and leaves the family to its parent', async () => {
    const { parent, child } = await api.family();
    const recipient = api.signedIn(
      (await resetPassword(parent.email, await requestResetCode(parent.email)))
        .body,
    );

    expect(
      (await listMailsTo(api, parent.email)).map(({ text }) => text).join(),
    ).toContain('new, empty account');
    for (const device of [
      recipient,
      await api.signIn(parent.email, NEW_PASSWORD),
    ]) {
      expect(await getGuardian(device)).toMatchObject({
        familyId: null,
        emailConfirmed: true,
      });
    }
    for (const device of [parent, await api.signIn(parent.email)]) {
      expect(await getGuardian(device)).toMatchObject({
        familyId: child.familyId,
        emailConfirmed: false,
      });
    }
    expect(outcome(await parent.call('POST /me/email/code'))).toBe(
      'email_in_use',
    );
  });

  it('keeps the family for a caller who provides both the code and the old password', async () => {
    const { parent, child } = await api.family();
    const { body } = await resetPassword(
      parent.email,
      await requestResetCode(parent.email),
      PASSWORD,
    );
    expect(await getGuardian(api.signedIn(body))).toMatchObject({
      familyId: child.familyId,
      emailConfirmed: true,
    });
  });
});

it('changes a password, revoking the other sign-ins and any pending reset code', async () => {
  const { parent } = await createConfirmedFamily();
  const otherDevice = await api.signIn(parent.email);
  const code = await requestResetCode(parent.email);
  await parent.must('PUT /me/password', {
    password: PASSWORD,
    newPassword: NEW_PASSWORD,
  });

  expect(
    [
      await parent.call('GET /me'),
      await otherDevice.call('GET /me'),
      await resetPassword(parent.email, code),
      await attemptSignIn(parent.email, NEW_PASSWORD),
    ].map(outcome),
  ).toEqual([200, 'signed_out', 'mailed_code_wrong', 200]);
});

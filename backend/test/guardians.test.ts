import { DAY_MS } from '@unaga/core';
import { countBy, range } from 'es-toolkit';
import { testApi } from './support/api';
import { newAddress, PASSWORD, PIN } from './support/client';
import { flushMail, getWrongCode, outcome } from './support/mail';
import { testSockets } from './support/sockets';

const api = testApi();
const connect = testSockets(api.url);
const withPassword = { password: PASSWORD };
const join = (account, code) =>
  account.call('POST /families/join', {
    code,
    displayName: 'Granny',
    disclaimerAccepted: true,
  });
const roles = async device =>
  (await device.must('GET /guardians')).guardians.map(
    ({ displayName, role }) => `${displayName} ${role}`,
  );

async function invite(sender, email = newAddress(), nth = 1) {
  await sender.must('POST /invitations', {
    email: ` ${email.toUpperCase()}`,
    locale: 'en',
  });
  return { email, code: await api.mailedCode(email, /invited/, nth) };
}

let owner, child;
beforeEach(async () => {
  ({ parent: owner, child } = await api.family());
  owner.id = (await owner.must('GET /me')).guardian.id;
});

describe('an invitation', () => {
  it('admits only its own address, and confirms it', async () => {
    const { email, code } = await invite(owner);
    expect(outcome(await join(await api.signUp(), code))).toBe(
      'mailed_code_wrong',
    );

    api.wait(7 * DAY_MS - 1);
    const granny = await api.signUp(email);
    expect(
      [await join(granny, code), await join(granny, code)].map(outcome),
    ).toEqual([204, 'family_exists']);
    expect((await granny.must('GET /me')).guardian).toMatchObject({
      familyId: child.familyId,
      emailConfirmed: true,
    });
    expect(await roles(granny)).toEqual(['Mum owner', 'Granny guardian']);
    expect((await granny.must('GET /guardians')).invitations).toEqual([]);
  });

  it.each([
    [7, 0],
    [0, 5],
  ])(
    'is shown as lapsed after %d days and %d wrong codes, and can be sent again',
    async (days, guesses) => {
      const { email, code } = await invite(owner);
      await flushMail(api);
      api.wait(days * DAY_MS);
      const [granny, mum] = [
        await api.signUp(email),
        await api.signIn(owner.email),
      ];
      await Promise.all(
        range(guesses).map(() => join(granny, getWrongCode(code))),
      );

      expect(outcome(await join(granny, code))).toBe('mailed_code_wrong');
      expect((await mum.must('GET /guardians')).invitations).toMatchObject([
        { email, state: 'lapsed' },
      ]);
      expect(
        outcome(await join(granny, (await invite(mum, email, 2)).code)),
      ).toBe(204);
    },
  );

  it('can be cancelled by any guardian', async () => {
    const dad = await api.addGuardian(owner);
    const { email, code } = await invite(owner);
    const [{ id }] = (await dad.must('GET /guardians')).invitations;
    await dad.must(`DELETE /invitations/${id}`);
    expect(outcome(await join(await api.signUp(email), code))).toBe(
      'mailed_code_wrong',
    );
  });

  it('leads to the family whose code is entered, when two have invited', async () => {
    const { email, code } = await invite(owner);
    await invite((await api.family()).parent, email, 2);
    const granny = await api.signUp(email);
    await join(granny, code);
    expect((await granny.must('GET /me')).family.id).toBe(child.familyId);
  });

  it('is refused for a member, and past ten guardians even when sent together', async () => {
    const send = email => owner.call('POST /invitations', { email });
    expect(outcome(await send(owner.email))).toBe('already_guardian');
    const replies = await Promise.all(range(11).map(() => send(newAddress())));
    expect(countBy(replies, outcome)).toEqual({ 204: 9, guardians_full: 2 });
  });
});

it.each([
  ['is removed', dad => owner.must(`DELETE /guardians/${dad.id}`)],
  ['leaves', dad => dad.must(`DELETE /guardians/${dad.id}`)],
  ['deletes their account', dad => dad.must('POST /me/delete', withPassword)],
])('ends every way back in for a guardian who %s', async (_, depart) => {
  const dad = await api.addGuardian(owner);
  const tablet = await api.childDevice(child);
  const sockets = [await connect(dad), await connect(tablet)];
  const [his, hers] = [await invite(dad), await invite(owner)];
  await depart(dad);

  await Promise.all(sockets.map(({ closed }) => closed));
  expect(
    [
      await dad.call('GET /dashboard'),
      await api.call('POST /auth/refresh', {
        body: { refreshToken: dad.refreshToken },
      }),
      await tablet.call('GET /me'),
      await api.call('POST /auth/child', {
        body: { code: child.code, pin: PIN },
      }),
      await join(await api.signUp(his.email), his.code),
    ].map(outcome),
  ).toEqual([
    'signed_out',
    'signed_out',
    'signed_out',
    'wrong_code_or_pin',
    'mailed_code_wrong',
  ]);
  expect(await owner.must('GET /guardians')).toMatchObject({
    guardians: [{ id: owner.id }],
    invitations: [{ email: hers.email }],
  });
  expect((await owner.must('GET /alerts')).alerts).toMatchObject([
    { kind: 'guardian_left', about: null },
    { kind: 'new_device' },
  ]);
});

it('leaves a removed guardian an account with no family', async () => {
  const dad = await api.addGuardian(owner);
  await owner.must(`DELETE /guardians/${dad.id}`);
  const again = await api.signIn(dad.email);
  expect((await again.must('GET /me')).family).toBeNull();
  expect(outcome(await again.call(`GET /children/${child.id}`))).toBe(
    'not_found',
  );
});

it('keeps the owner until the family is handed over', async () => {
  const dad = await api.addGuardian(owner);
  expect(
    [
      await dad.call(`DELETE /guardians/${owner.id}`),
      await owner.call(`DELETE /guardians/${owner.id}`),
      await owner.call('POST /me/delete', withPassword),
      await dad.call('POST /families/delete', withPassword),
      await owner.call(`POST /guardians/${dad.id}/ownership`, {
        password: 'not it',
      }),
    ].map(outcome),
  ).toEqual([
    'owner_stays',
    'owner_stays',
    'owner_stays',
    'not_allowed',
    'password_incorrect',
  ]);

  await owner.must(`POST /guardians/${dad.id}/ownership`, withPassword);
  expect(await roles(dad)).toEqual(['Dad owner', 'Mum guardian']);
  await owner.must('POST /me/delete', withPassword);
  expect(await roles(dad)).toEqual(['Dad owner']);
});

it.each(range(3))(
  'keeps one of two guardians who remove each other at once (round %d)',
  async () => {
    const [dad, uncle] = [
      await api.addGuardian(owner),
      await api.addGuardian(owner, 'Uncle'),
    ];
    const replies = await Promise.all([
      dad.call(`DELETE /guardians/${uncle.id}`),
      uncle.call(`DELETE /guardians/${dad.id}`),
    ]);
    expect(countBy(replies, outcome)).toEqual({ 204: 1, signed_out: 1 });
    expect(await roles(owner)).toHaveLength(2);
  },
);

it.each(range(3))(
  'keeps an owner when the heir leaves during the hand-over (round %d)',
  async () => {
    const dad = await api.addGuardian(owner);
    const replies = await Promise.all([
      owner.call(`POST /guardians/${dad.id}/ownership`, withPassword),
      dad.call('POST /me/delete', withPassword),
    ]);
    expect([
      [204, 'owner_stays', 'Dad owner', 'Mum guardian'],
      ['not_found', 204, 'Mum owner'],
    ]).toContainEqual([...replies.map(outcome), ...(await roles(owner))]);
  },
);

it('lists a guardian’s own devices and the children’s, and signs one out', async () => {
  const dad = await api.addGuardian(owner);
  const tablet = await api.childDevice(child);
  const { devices } = await owner.must('GET /devices');
  expect(devices).toMatchObject([
    { current: true, child: null },
    { current: false, child: { id: child.id } },
  ]);

  expect(
    [
      await dad.call(`DELETE /devices/${devices[0].id}`),
      await dad.call('DELETE /devices/nonsense'),
      await dad.call(`DELETE /devices/${devices[1].id}`),
      await tablet.call('GET /me'),
    ].map(outcome),
  ).toEqual(['not_found', 'not_found', 204, 'signed_out']);
});

it('shows each guardian each new child device and each PIN lock, until they have seen it', async () => {
  const dad = await api.addGuardian(owner);
  const tryPin = (pin, deviceName) =>
    api.call('POST /auth/child', {
      body: { code: child.code, pin, deviceName },
    });
  const unseen = async device =>
    (await device.must('GET /alerts')).alerts.filter(({ seen }) => !seen);
  await tryPin(PIN, 'iPad');
  await owner.must('PUT /alerts/seen', { upTo: Number.MAX_SAFE_INTEGER });
  await Promise.all(range(8).map(() => tryPin('0000', 'Android')));

  const lock = {
    kind: 'pin_lock',
    about: child.nickname,
    deviceName: 'Android',
  };
  expect(await unseen(owner)).toMatchObject([lock]);
  expect(await unseen(dad)).toMatchObject([
    lock,
    { kind: 'new_device', deviceName: 'iPad' },
  ]);
});

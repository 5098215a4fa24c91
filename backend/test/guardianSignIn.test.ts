import { DAY_MS, MINUTE_MS } from '@unaga/core';
import { range } from 'es-toolkit';
import { testApi } from './support/api';
import { PASSWORD } from './support/client';

const api = testApi();
const login = (email, password) =>
  api.call('POST /auth/login', { body: { email, password } });
const refresh = refreshToken =>
  api.call('POST /auth/refresh', { body: { refreshToken } });

it('takes an address in any case and with outer spaces as the same one', async () => {
  const signUp = email =>
    api.call('POST /auth/signup', { body: { email, password: PASSWORD } });
  expect((await signUp(' Saraa@Example.COM ')).status).toBe(201);
  expect((await login('saraa@example.com  ', PASSWORD)).status).toBe(200);
  expect(await signUp('SARAA@example.com')).toMatchObject({
    status: 409,
    body: { error: { fields: { email: 'email_taken' } } },
  });
});

it('takes a password however the keyboard composed its letters', async () => {
  await api.call('POST /auth/signup', {
    body: {
      email: 'composed@example.com',
      password: 'сайн байна уу'.normalize('NFD'),
    },
  });
  expect(
    (await login('composed@example.com', 'сайн байна уу'.normalize('NFC')))
      .status,
  ).toBe(200);
});

it('stores only an argon2 hash of the password', async () => {
  const { email } = await api.signUp();
  const [row] = await api.sql(
    'SELECT * FROM guardians WHERE email = $1',
    email,
  );
  expect(row.password_hash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(row)).not.toContain(PASSWORD);
});

it('answers a wrong password and an unknown address alike', async () => {
  const { email } = await api.signUp();
  const [wrong, unknown] = [
    await login(email, 'not the password'),
    await login('nobody@example.com', PASSWORD),
  ];
  expect(wrong.status).toBe(401);
  expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
});

it('stops guesses at one account from many networks', async () => {
  const { email } = await api.signUp();
  const replies = await Promise.all(
    range(20).map(() => login(email, 'not the password')),
  );
  expect(replies.filter(({ status }) => status === 401)).toHaveLength(15);
  expect(
    Number(
      replies.find(({ status }) => status === 429).headers.get('Retry-After'),
    ),
  ).toBeGreaterThan(0);
});

it('lets an access token lapse after 15 minutes, and a refresh renew it', async () => {
  const parent = await api.signUp();
  api.wait(15 * MINUTE_MS);
  expect((await parent.call('GET /me')).status).toBe(401);
  const { body } = await refresh(parent.refreshToken);
  expect(
    (await api.call('GET /me', { token: body.accessToken })).body.guardian
      .email,
  ).toBe(parent.email);
});

it('repeats a refresh whose reply was lost, and refuses a token that has been succeeded', async () => {
  const { refreshToken: first } = await api.signUp();
  await refresh(first);
  const repeated = await refresh(first);
  expect(repeated.status).toBe(200);
  expect(repeated.body.refreshToken).not.toBe(first);
  expect((await refresh(repeated.body.refreshToken)).status).toBe(200);
  expect((await refresh(first)).status).toBe(401);
});

it('keeps a sign-in for 180 days from its last use', async () => {
  const { refreshToken } = await api.signUp();
  api.wait(179 * DAY_MS);
  const second = await refresh(refreshToken);
  api.wait(179 * DAY_MS);
  const third = await refresh(second.body.refreshToken);
  api.wait(181 * DAY_MS);
  expect([
    second.status,
    third.status,
    (await refresh(third.body.refreshToken)).status,
  ]).toEqual([200, 200, 401]);
});

it('takes neither kind of token for the other', async () => {
  const { accessToken, refreshToken } = await api.signUp();
  expect((await api.call('GET /me', { token: refreshToken })).status).toBe(401);
  expect((await refresh(accessToken)).status).toBe(401);
});

it('ends one device’s tokens at once on sign-out, and no other’s', async () => {
  const phone = await api.signUp();
  const tablet = await api.signIn(phone.email);
  await phone.must('POST /auth/logout');
  expect((await phone.call('GET /me')).status).toBe(401);
  expect((await refresh(phone.refreshToken)).status).toBe(401);
  expect((await tablet.call('GET /me')).status).toBe(200);
});

import { MINUTE_MS } from '@unaga/core';
import { countBy, range } from 'es-toolkit';
import { testApi } from './support/api';
import { ownNetwork, PIN } from './support/client';

const api = testApi();
const signIn = (code, pin, headers) =>
  api.call('POST /auth/child', { body: { code, pin }, headers });

async function statusesOf(code, pins) {
  const statuses = [];
  for (const pin of pins) {
    statuses.push((await signIn(code, pin)).status);
  }
  return statuses;
}
const wrong = times => range(times).map(() => '0000');

it.each(['ахк2ү9', ' axk-2y9 ', 'АХК 2У9', 'a x k – 2 y 9'])(
  'takes the code typed as "%s"',
  async typed => {
    const { child } = await api.family();
    await api.sql("UPDATE children SET code = id::text WHERE code = 'AXK2Y9'");
    await api.sql(
      "UPDATE children SET code = 'AXK2Y9' WHERE id = $1",
      child.id,
    );
    const { body } = await signIn(typed, PIN);
    expect(
      (await api.call('GET /me', { token: body.accessToken })).body.child.id,
    ).toBe(child.id);
  },
);

it('answers an unknown code and a wrong PIN alike', async () => {
  const { child } = await api.family();
  const [badPin, badCode] = [
    await signIn(child.code, '0000'),
    await signIn('ZZZZZZ', PIN),
  ];
  expect(badPin.status).toBe(401);
  expect([badCode.status, badCode.body]).toEqual([badPin.status, badPin.body]);
});

it('locks for 15 minutes on the fifth wrong PIN, signs nobody out, and then counts afresh', async () => {
  const { parent, child } = await api.family();
  const tablet = await api.childDevice(child);
  expect(await statusesOf(child.code, wrong(5))).toEqual([
    401, 401, 401, 401, 423,
  ]);

  const lockedUntil = new Date(
    api.now().getTime() + 15 * MINUTE_MS,
  ).toISOString();
  api.wait(14 * MINUTE_MS);
  const refused = await signIn(child.code, PIN);
  expect(refused).toMatchObject({
    status: 423,
    body: { error: { lockedUntil } },
  });
  expect(refused.headers.get('Retry-After')).toBe('60');
  expect((await tablet.call('GET /me')).status).toBe(200);
  expect(await parent.must(`GET /children/${child.id}`)).toMatchObject({
    lockedUntil,
  });

  api.wait(MINUTE_MS);
  expect(await statusesOf(child.code, [...wrong(4), PIN, ...wrong(4)])).toEqual(
    [401, 401, 401, 401, 200, 401, 401, 401, 401],
  );
});

it('weighs only five of many guesses that arrive together', async () => {
  const { child } = await api.family();
  const replies = await Promise.all(
    wrong(25).map(pin => signIn(child.code, pin)),
  );
  expect(countBy(replies, ({ status }) => status)).toEqual({ 401: 4, 423: 21 });
  expect(
    await api.sql('SELECT failed_pins FROM children WHERE id = $1', child.id),
  ).toEqual([{ failed_pins: 5 }]);
});

it('ends a lock when a guardian sets a new PIN', async () => {
  const { parent, child } = await api.family();
  await statusesOf(child.code, wrong(5));
  await parent.must(`PATCH /children/${child.id}`, { pin: '7777' });
  expect(await statusesOf(child.code, [PIN, '7777'])).toEqual([401, 200]);
});

it('counts only failures against a network', async () => {
  const { child } = await api.family();
  const network = ownNetwork();
  await Promise.all(range(59).map(() => signIn('ZZZZZZ', PIN, network)));
  expect((await signIn(child.code, PIN, network)).status).toBe(200);
  expect((await signIn(child.code, PIN, network)).status).toBe(200);
  expect((await signIn(child.code, '0000', network)).status).toBe(401);
  expect((await signIn(child.code, PIN, network)).status).toBe(429);
  expect((await signIn(child.code, PIN)).status).toBe(200);
});

it('signs the child’s devices out and refuses the old code once it is regenerated', async () => {
  const { parent, child } = await api.family();
  const tablet = await api.childDevice(child);
  const { code } = await parent.must(`POST /children/${child.id}/code`);

  expect((await tablet.call('GET /me')).status).toBe(401);
  expect(
    await api.call('POST /auth/refresh', {
      body: { refreshToken: tablet.refreshToken },
    }),
  ).toMatchObject({ status: 401, body: { error: { code: 'signed_out' } } });
  expect([
    (await signIn(child.code, PIN)).status,
    (await signIn(code, PIN)).status,
  ]).toEqual([401, 200]);
});

it('tells a removed child’s device so', async () => {
  const { parent, child } = await api.family();
  const { refreshToken } = await api.childDevice(child);
  await parent.must(`DELETE /children/${child.id}`);
  expect(
    await api.call('POST /auth/refresh', { body: { refreshToken } }),
  ).toMatchObject({ status: 401, body: { error: { code: 'child_removed' } } });
});

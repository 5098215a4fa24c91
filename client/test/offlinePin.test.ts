import { pbkdf2Sync } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@unaga/core';
import { testApi } from '../../backend/test/support/api';
import { PIN } from '../../backend/test/support/client';
import { eventually, sharedPhone } from './support/sharedPhone';

const api = testApi();
let phone, parent, child;

const keptPin = ({ id }) => JSON.parse(phone.secrets.get(`pin.${id}`));
const resetPin = pin => parent.must(`PATCH /children/${child.id}`, { pin });

async function miss(times) {
  const answers = [];
  while (answers.length < times) {
    answers.push(await phone.tryPin(child, '0000'));
  }
  return answers;
}

beforeEach(async () => {
  ({ parent, child } = await api.family());
  phone = await sharedPhone(api);
  await phone.signInChild(child);
  phone.app.switching.askFor(null);
  phone.wire.cut();
});
afterEach(() => phone.stop());

it('keeps only a salted hash of the PIN, in the secret store', async () => {
  phone.wire.mend();
  const twin = await api.addChild(parent);
  await phone.signInChild(twin);

  const [salt, hash] = keptPin(child).pinHash.split(':');
  expect(keptPin(child)).toEqual({
    pinHash: `${salt}:${pbkdf2Sync(PIN, salt, 500, 32, 'sha256').toString('hex')}`,
    failedPins: 0,
    lockedUntil: null,
  });
  expect(keptPin(twin).pinHash).not.toContain(hash);
  expect(JSON.stringify([...phone.storage.entries])).not.toContain(hash);
  expect(JSON.stringify(await parent.must('GET /dashboard'))).not.toContain(
    hash,
  );
});

it('locks at the fifth miss for 15 minutes, however often the app restarts', async () => {
  expect(await miss(3)).toEqual(['wrong_pin', 'wrong_pin', 'wrong_pin']);
  await phone.launch();
  expect(await miss(2)).toEqual(['wrong_pin', 'locked']);
  await phone.launch();
  api.wait(15 * MINUTE_MS - 1);
  expect(await phone.tryPin(child, PIN)).toBe('locked');
  api.wait(1);
  expect(await miss(1)).toEqual(['wrong_pin']);
  expect(await phone.tryPin(child, PIN)).toBe('open');
});

it('clears the count on success', async () => {
  await miss(4);
  expect(await phone.tryPin(child, PIN)).toBe('open');
  expect(await miss(4)).not.toContain('locked');
});

it('counts guesses that arrive together', async () => {
  const answers = await Promise.all(
    [...Array(5).fill('0000'), PIN].map(pin => phone.tryPin(child, pin)),
  );
  expect(answers.at(-1)).toBe('locked');
});

it('locks no longer for a clock that is set back', async () => {
  await miss(5);
  api.wait(-30 * DAY_MS);
  expect(await phone.tryPin(child, PIN)).toBe('locked');
  api.wait(15 * MINUTE_MS);
  expect(await phone.tryPin(child, PIN)).toBe('open');
});

it('shows guardians a lock once, and a reset PIN ends it', async () => {
  await miss(5);
  api.wait(5 * MINUTE_MS);
  phone.wire.mend();
  await phone.sync(child);
  await phone.sync(child);
  const { alerts } = await parent.must('GET /alerts');
  expect(alerts.filter(({ kind }) => kind === 'pin_lock')).toHaveLength(1);
  const { lockedUntil } = await parent.must(`GET /children/${child.id}`);
  expect(Date.parse(lockedUntil) - api.now()).toBe(10 * MINUTE_MS);

  await resetPin('7777');
  expect(await phone.tryPin(child, '7777')).toBe('open');
});

it('takes a reset PIN at the next contact, and knows it offline from then on', async () => {
  await resetPin('7777');
  phone.wire.mend();
  await phone.wake();
  phone.wire.cut();
  await phone.launch();
  expect(await phone.tryPin(child, PIN)).toBe('wrong_pin');
  expect(await phone.tryPin(child, '7777')).toBe('open');
});

it('opens for no PIN after a new code, until that code is entered', async () => {
  const { code } = await parent.must(`POST /children/${child.id}/code`);
  phone.wire.mend();
  await phone.wake();
  await eventually(() =>
    expect(phone.secrets.has(`pin.${child.id}`)).toBe(false),
  );
  expect(phone.profiles().held).toEqual({});
  expect(await phone.tryPin(child, PIN)).toBe('wrong_pin');

  await phone.signInChild({ code });
  phone.wire.cut();
  expect(await phone.tryPin(child, PIN)).toBe('open');
});

import { authApi, MINUTE_MS } from '@unaga/core';
import { withTimeout } from 'es-toolkit';
import { testApi } from '../../backend/test/support/api';
import { PASSWORD, PIN } from '../../backend/test/support/client';
import { testSockets } from '../../backend/test/support/sockets';
import { completedTest } from '../../core/test/support/records';
import { profiles } from '../src/store/profiles';
import { startLine } from './support/line';
import { testPhone } from './support/phone';
import { eventually, sharedPhone } from './support/sharedPhone';

const api = testApi();
const connect = testSockets(api.url);
let phone, parent, child, sibling;

const signInsOf = async id =>
  (
    await api.sql(
      'SELECT id FROM sign_ins WHERE $1 IN (child_id, guardian_id)',
      id,
    )
  ).length;
const chooseLanguage = locale =>
  phone.app.store.dispatch(profiles.actions.languageChosen(locale));

async function signInParent() {
  await phone.app.signIn(await api.signIn(parent.email));
  return phone.profiles().openId;
}

beforeEach(async () => {
  ({ parent, child } = await api.family());
  sibling = await api.addChild(parent, 10, { nickname: 'Номин', pin: '1111' });
  await (await api.childDevice(child)).sync([completedTest(api.now())]);
  phone = await sharedPhone(api);
});
afterEach(() => phone.stop());

describe('siblings', () => {
  beforeEach(async () => {
    chooseLanguage('mn');
    await phone.signInChild(child);
    phone.practise(child, MINUTE_MS);
    phone.app.switching.askFor(null);
    await phone.signInChild(sibling, '1111');
  });

  it('have each their own PIN and language', async () => {
    phone.wire.cut();
    expect(phone.app.translator.language).toBe('en');
    expect(await phone.tryPin(child, '1111')).toBe('wrong_pin');
    expect(await phone.tryPin(child, PIN)).toBe('open');
    expect(phone.app.translator.language).toBe('mn');
  });

  it('leave a game paused for each other', () => {
    const { practices } = phone.app.store.getState();
    expect(practices[child.id].practice.session).toMatchObject({
      running: false,
      activeMs: MINUTE_MS,
    });
    expect(practices[sibling.id].practice.session).toBeNull();
  });

  it.each([
    ['closed', () => {}],
    ['signed out', () => phone.app.signOut(child.id)],
    [
      'shut out by a new code',
      () => parent.must(`POST /children/${child.id}/code`).then(phone.wake),
    ],
  ])('lose a removed one who was %s, and only that one', async (_, before) => {
    await before();
    await phone.launch();
    expect(phone.everythingStored()).toContain(`practice/${child.id}`);

    await parent.must(`DELETE /children/${child.id}`);
    await phone.wake();
    await eventually(() =>
      expect(phone.everythingStored()).not.toContain(child.id),
    );
    expect(phone.profiles()).toMatchObject({
      openId: sibling.id,
      closedBecause: null,
    });
  });
});

describe('a phone that a guardian has handed over', () => {
  let guardianId;
  const unlock = password =>
    phone.app.switching
      .openWithPassword(guardianId, password)
      .catch(error => error.detail.code);

  beforeEach(async () => {
    guardianId = await signInParent();
    chooseLanguage('mn');
    await phone.app.switching.handOver(guardianId, child.id);
  });

  it('ignores a password check that completes after its prompt was dismissed', async () => {
    phone.app.switching.askFor(guardianId);
    const pendingUnlock = unlock(PASSWORD);
    phone.app.switching.askFor(null);
    expect(await pendingUnlock).toBeUndefined();
    expect(phone.profiles().openId).toBeNull();
  });

  it('goes back only for the password, also after a restart', async () => {
    await phone.launch();
    expect(phone.profiles().openId).toBe(child.id);
    expect(phone.app.translator.language).toBe('en');

    phone.app.switching.askFor(guardianId);
    await phone.launch();
    expect(await unlock('a guess')).toBe('password_incorrect');
    expect(await phone.tryPin({ id: guardianId }, PIN)).toBe('wrong_pin');
    expect(phone.profiles().openId).toBeNull();

    await unlock(PASSWORD);
    expect(phone.profiles().openId).toBe(guardianId);
    expect(phone.everythingStored()).not.toContain(PASSWORD);
  });

  it('knows the child’s PIN, and can be handed over again offline', async () => {
    await unlock(PASSWORD);
    phone.wire.cut();
    await phone.app.switching.handOver(guardianId, child.id);
    expect(phone.profiles().openId).toBe(child.id);
    expect(await phone.tryPin(child, PIN)).toBe('open');
    expect(await unlock(PASSWORD)).toBe('unreachable');
    expect(phone.profiles().openId).toBe(child.id);
  });

  it('can be handed over straight after a new code', async () => {
    await unlock(PASSWORD);
    await parent.must(`POST /children/${child.id}/code`);
    await phone.app.switching.handOver(guardianId, child.id);
    await phone.sync(child);
    expect(await phone.tryPin(child, PIN)).toBe('open');
  });

  it('does not answer news of a sync with a sync that is news', async () => {
    await unlock(PASSWORD);
    await eventually(async () =>
      expect(
        await api.sql(
          'SELECT FROM sign_ins WHERE child_id = $1 AND reminder_delivery IS NOT NULL',
          child.id,
        ),
      ).toHaveLength(1),
    );
    const socket = await connect(parent);
    await phone.sync(child);
    await socket.say('This arrives behind any news.');
    expect(JSON.stringify(socket.heard)).not.toContain('changed');
  });

  it('drops the guardian once their sign-in has ended', async () => {
    await api.sql('DELETE FROM sign_ins WHERE guardian_id = $1', guardianId);
    phone.app.catchUp();
    await eventually(() =>
      expect(Object.keys(phone.profiles().held)).toEqual([child.id]),
    );
  });
});

it.each([
  ['guardian', signInParent],
  ['child', () => phone.signInChild(child).then(() => child.id)],
])(
  'signs a %s out without waiting on a dead network, and tells the server later',
  async (_, signIn) => {
    const id = await signIn();
    await phone.launch();
    phone.wire.losingReplies = true;
    // A call would wait 15 seconds.
    await withTimeout(() => phone.app.signOut(id), 10_000);
    phone.wire.cut();
    expect(phone.profiles().held).toEqual({});
    expect(await signInsOf(id)).toBe(2);

    phone.wire.mend();
    await phone.launch();
    await eventually(async () => expect(await signInsOf(id)).toBe(1));
  },
);

it('keeps a profile through a sign-in that fails, and leaves no sign-in behind', async () => {
  const line = await startLine(api.url);
  const tablet = testPhone(line.url, api.now);
  const signIn = async ({ code }, pin) =>
    tablet.app.signIn(
      await tablet.app.api.send(authApi.signInChild, { input: { code, pin } }),
    );
  await tablet.launch();
  try {
    await signIn(child, PIN);
    line.fault = path => (path.endsWith('/sync') ? 'down' : null);
    await signIn(child, PIN);
    await expect(signIn(sibling, '1111')).rejects.toThrow();
    expect(Object.keys(tablet.app.store.getState().profiles.held)).toEqual([
      child.id,
    ]);
    await eventually(async () =>
      expect([await signInsOf(child.id), await signInsOf(sibling.id)]).toEqual([
        2, 0,
      ]),
    );
  } finally {
    tablet.app.stop();
    line.stop();
  }
});

import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@unaga/core';
import { range } from 'es-toolkit';
import { testApi } from '../../backend/test/support/api';
import {
  fillThread,
  sayAs,
  testSockets,
} from '../../backend/test/support/sockets';
import { chat, selectUnreadCount } from '../src/store/chat';
import { testPhone } from './support/phone';
import { waitUntil } from './support/waitUntil';
import { startWire } from './support/wire';

const api = testApi();
const connect = testSockets(api.url);
let wire, phone, parent, child;

const state = () => phone.app.store.getState();
const bodiesOf = messages => messages.map(({ body }) => body);
const shown = () => bodiesOf(state().chat.thread.messages);
const unsent = () => bodiesOf(state().chat.own.outbox);
const onServer = async () =>
  bodiesOf((await parent.must('GET /messages')).messages);
const onDisk = () => [...phone.storage.entries.values()].join();
const write = body =>
  phone.app.store.dispatch(chat.actions.queued({ id: randomUUID(), body }));
const numbered = (first, last) =>
  range(first, last + 1).map(seq => `Message ${seq}`);

async function signIn(who) {
  const { accessToken, refreshToken } = await api.childDevice(who);
  await phone.app.signIn({ accessToken, refreshToken });
  await waitUntil(() => expect(state().chat.thread).not.toBeNull());
}

/** Proves that the socket is up, by a message that goes all the way. */
async function greet() {
  write('Hello');
  await waitUntil(() => expect(shown()).toContain('Hello'));
}

async function goOffline() {
  wire.cut();
  await waitUntil(() => expect(state().chat.offline).toBe(true));
}

function comeOnline() {
  wire.mend();
  phone.app.catchUp();
}

beforeEach(async () => {
  ({ parent, child } = await api.family());
  wire = await startWire(api.url());
  phone = testPhone(wire.url, api.now);
  await phone.launch();
  await signIn(child);
  await greet();
});
afterEach(() => {
  phone.app.stop();
  wire.stop();
});

it('loses nothing either way over a dropped connection and a restart', async () => {
  await goOffline();
  ['one', 'two'].forEach(write);
  phone.app.store.dispatch(chat.actions.typed('half a thou'));
  await sayAs(api.url(), parent, 'missed');
  await phone.launch();

  await waitUntil(() => expect(unsent()).toEqual(['one', 'two']));
  expect(shown()).toEqual(['Hello']);
  expect(state().chat.own.draft).toBe('half a thou');

  comeOnline();
  await waitUntil(() =>
    expect(shown()).toEqual(['Hello', 'missed', 'one', 'two']),
  );
  expect(await onServer()).toEqual(shown());
  expect(unsent()).toEqual([]);
});

it('doubles nothing when the acknowledgement is lost', async () => {
  const parentSocket = await connect(parent);
  wire.losingReplies = true;
  write('once');
  await parentSocket.hears('once');
  await goOffline();
  expect(unsent()).toEqual(['once']);

  comeOnline();
  write('next');
  await parentSocket.hears('next');

  await waitUntil(() => expect(shown()).toEqual(['Hello', 'once', 'next']));
  expect(await onServer()).toEqual(shown());
  expect(parentSocket.bodies().filter(body => body === 'once')).toHaveLength(1);
});

it('connects again after its access token has lapsed', async () => {
  await goOffline();
  api.wait(20 * MINUTE_MS);
  write('later');
  wire.mend();
  await waitUntil(() => expect(shown()).toEqual(['Hello', 'later']));
});

it('fetches a message whose broadcast never came, on seeing the gap', async () => {
  await fillThread(api.sql, child, 1);
  await sayAs(api.url(), parent, 'third');
  await waitUntil(() =>
    expect(shown()).toEqual(['Hello', 'Message 2', 'third']),
  );
});

it('leaves no hole after missing more than a page, and keeps the last hundred for offline', async () => {
  await goOffline();
  await fillThread(api.sql, child, 119);
  comeOnline();
  await waitUntil(() => expect(shown()).toEqual(numbered(71, 120)));

  while (state().chat.thread.hasOlder) {
    await phone.app.chat.pageBack(state().chat.thread.messages[0].seq);
  }
  expect(shown()).toEqual(['Hello', ...numbered(2, 120)]);

  await goOffline();
  await phone.launch();
  await waitUntil(() => expect(shown()).toEqual(numbered(21, 120)));
  expect(state().chat.thread.hasOlder).toBe(true);
});

it('counts others’ messages as unread, and tells the server of reading done offline', async () => {
  await sayAs(api.url(), parent, 'one', 'two');
  await waitUntil(() => expect(selectUnreadCount(state(), child.id)).toBe(2));

  await goOffline();
  phone.app.chat.markRead(3);
  expect(selectUnreadCount(state(), child.id)).toBe(0);

  comeOnline();
  const tablet = await api.childDevice(child);
  await waitUntil(async () =>
    expect((await tablet.must('GET /messages')).readSeq).toBe(3),
  );
});

it('keeps an outbox and a draft from every other profile, and for its own', async () => {
  const sibling = await api.addChild(parent);
  const visitor = (await api.family()).child;
  const id = randomUUID();
  await goOffline();
  [
    chat.actions.typed('my secret'),
    chat.actions.queued({ id, body: 'mine' }),
    ...range(3).map(() => chat.actions.tryFailed(id)),
  ].forEach(phone.app.store.dispatch);
  wire.mend();

  await signIn(sibling);
  expect(state().chat.own).toMatchObject({ outbox: [], draft: '' });
  await signIn(visitor);
  expect(shown()).toEqual([]);

  await signIn(child);
  expect(state().chat.own).toMatchObject({
    outbox: [{ id, status: 'failed' }],
    draft: 'my secret',
  });
  expect(await onServer()).toEqual(['Hello']);
});

it.each(['online', 'offline'])(
  'forgets the messages of a sibling removed while it is %s',
  async when => {
    const sibling = await api.addChild(parent, 9, { nickname: 'Sibling' });
    await sayAs(api.url(), await api.childDevice(sibling), 'Sibling’s words');
    await waitUntil(() => expect(onDisk()).toContain('Sibling’s words'));

    if (when === 'offline') {
      await goOffline();
    }
    await parent.must(`DELETE /children/${sibling.id}`);
    wire.mend();

    await waitUntil(() => expect(onDisk()).not.toContain('Sibling'));
    expect(shown()).toEqual(['Hello']);
  },
);

it('wipes the chat from the device of a child who is removed', async () => {
  phone.app.store.dispatch(chat.actions.typed('a draft'));
  await parent.must(`DELETE /children/${child.id}`);

  await waitUntil(() => expect(state().profiles.openId).toBeNull());
  await waitUntil(() =>
    expect([...phone.storage.entries.keys()].join()).not.toContain('chat'),
  );
});

it('says when a message cannot be saved, and sends it all the same', async () => {
  phone.storage.full = true;
  write('no room');

  await waitUntil(() => expect(shown()).toContain('no room'));
  expect(state().storageStatus.saveFailed).toBe(true);
});

it('hears of a setting that a guardian changed, without asking', async () => {
  await parent.must(`PATCH /children/${child.id}`, { dailyTargetMin: 19 });
  await waitUntil(() =>
    expect(state().profiles.held[child.id].child.dailyTargetMin).toBe(19),
  );
});

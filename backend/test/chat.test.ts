import { randomUUID } from 'node:crypto';
import { countBy, range } from 'es-toolkit';
import { testApi } from './support/api';
import { fillThread, nextEvent, testSockets } from './support/sockets';

const api = testApi();
const connect = testSockets(api.url);
let parent, child, device, parentSocket, childSocket;

const storedBodies = async () =>
  (await parent.must('GET /messages')).messages.map(({ body }) => body);

beforeEach(async () => {
  ({ parent, child } = await api.family());
  device = await api.childDevice(child);
  [parentSocket, childSocket] = [await connect(parent), await connect(device)];
});

it('acknowledges a stored message and gives it to the family, as from the token’s owner', async () => {
  const id = randomUUID();
  const arrivals = [parentSocket, childSocket].map(socket =>
    nextEvent(socket, 'message:new'),
  );

  childSocket.emit('message:send', {
    id,
    body: 'Hello',
    senderId: randomUUID(),
    senderType: 'guardian',
    createdAt: '2001-01-01T00:00:00Z',
  });

  const message = {
    id,
    familyId: child.familyId,
    seq: 1,
    senderId: child.id,
    senderType: 'child',
    body: 'Hello',
    createdAt: api.now().toISOString(),
    status: 'sent',
  };
  expect(await nextEvent(childSocket, 'message:ack')).toEqual({ id });
  expect((await parent.must('GET /messages')).messages).toEqual([message]);
  expect(await Promise.all(arrivals)).toEqual([message, message]);
});

it.each([
  ['  Өглөөний мэнд \n', 'Өглөөний мэнд'],
  ['one\r\ntwo', 'one\ntwo'],
  ['👨‍👩‍👧', '👨‍👩‍👧'],
  ["<b>it's</b> $1 \\ {{name}}", "<b>it's</b> $1 \\ {{name}}"],
])('keeps %j as text', async (typed, kept) => {
  await childSocket.say(typed);
  expect(await storedBodies()).toEqual([kept]);
});

it('refuses each bad message with its cause, and goes on listening', async () => {
  const id = randomUUID();
  for (const [payload, code] of [
    [{ id, body: '' }, 'message_empty'],
    [{ id, body: ' \n\u200b' }, 'message_empty'],
    [{ id, body: { text: 'hi' } }, 'message_empty'],
    [{ id, body: '😊'.repeat(501) }, 'message_long'],
    [{ id, body: 'a'.repeat(100_000) }, 'message_long'],
    [{ id, body: 'a\0b' }, 'text_unprintable'],
    [{ id, body: '\ud83d' }, 'text_unprintable'],
    [{ id: 7, body: 'hi' }, 'invalid_request'],
    ['hi', 'invalid_request'],
    [null, 'invalid_request'],
  ]) {
    childSocket.emit('message:send', payload, 'not a callback');
    expect(await nextEvent(childSocket, 'message:refused')).toMatchObject({
      id: payload?.id === id ? id : null,
      error: { code, message: expect.any(String) },
    });
  }

  await childSocket.say('fine');
  await parentSocket.hears('fine');
  expect(parentSocket.heard).toHaveLength(1);
  expect(await storedBodies()).toEqual(['fine']);
});

it('acknowledges a resend without doubling it, and lends its id to nobody', async () => {
  const id = randomUUID();
  const first = await childSocket.say('once', id);
  const again = await connect(device);
  const neighbour = await connect((await api.family()).parent);

  expect(await again.say('changed', id)).toEqual(first);
  expect(again.heard).toEqual([{ event: 'message:ack', id }]);
  for (const other of [parentSocket, neighbour]) {
    expect(await other.say('mine', id)).toEqual({
      error: expect.objectContaining({ code: 'not_allowed' }),
    });
  }
  await again.say('next');
  await parentSocket.hears('next');
  expect(parentSocket.bodies()).toEqual(['once', 'next']);
});

it('takes the start of a flood in order, refuses the rest, and lets others write', async () => {
  const bodies = range(300).map(String);

  const outcomes = await Promise.all(bodies.map(body => childSocket.say(body)));

  expect(countBy(outcomes, ({ error }) => error?.code ?? 'sent')).toEqual({
    sent: 60,
    message_flood: 240,
  });
  expect(outcomes.at(-1).retryAfterMs).toBeGreaterThan(0);
  expect(await (await connect(device)).say('more')).toHaveProperty('error');
  await parentSocket.say('Goodness');
  expect(await storedBodies()).toEqual([...bodies.slice(11, 60), 'Goodness']);
});

it('pages back through the whole thread, of one’s own family only', async () => {
  await fillThread(api.sql, child, 150);

  const pages = [await device.must('GET /messages')];
  while (pages[0].hasOlder) {
    pages.unshift(
      await device.must(`GET /messages?before=${pages[0].messages[0].seq}`),
    );
  }

  expect(pages).toHaveLength(3);
  expect(
    pages.flatMap(({ messages }) => messages.map(({ seq }) => seq)),
  ).toEqual(range(1, 151));
  const neighbour = (await api.family()).parent;
  expect((await neighbour.must('GET /messages?before=100')).messages).toEqual(
    [],
  );
  for (const before of ['soon', '-1', '1.5', '99999999999']) {
    expect((await device.call(`GET /messages?before=${before}`)).status).toBe(
      400,
    );
  }
});

it('shows a child only the names and avatars of the others', async () => {
  const sibling = await api.addChild(parent, 12, {
    nickname: 'Номин',
    avatar: 'owl',
  });

  expect((await device.must('GET /messages')).members).toEqual([
    { id: expect.any(String), name: 'Mum', avatar: 'horse-face' },
    { id: child.id, name: child.nickname, avatar: 'fox' },
    { id: sibling.id, name: 'Номин', avatar: 'owl' },
  ]);
});

it('moves a member’s own read mark forward, and no further than the end', async () => {
  await fillThread(api.sql, child, 5);
  const markedAt = async seq => {
    await parent.must('PUT /messages/read', { seq });
    return (await parent.must('GET /messages')).readSeq;
  };

  expect([await markedAt(3), await markedAt(1), await markedAt(99)]).toEqual([
    3, 3, 5,
  ]);
  expect((await device.must('GET /messages')).readSeq).toBe(0);
});

it('disconnects a removed guardian and deletes their messages', async () => {
  const guardian = await api.addGuardian(parent);
  const guardianSocket = await connect(guardian);
  await guardianSocket.say('Dad here');
  await childSocket.hears('Dad here');
  const membersChanged = nextEvent(childSocket, 'members:changed');

  await parent.must(`DELETE /guardians/${guardian.id}`);
  await parentSocket.say('after');

  await Promise.all([membersChanged, guardianSocket.closed]);
  expect(guardianSocket.bodies()).toEqual(['Dad here']);
  expect(await storedBodies()).toEqual(['after']);
});

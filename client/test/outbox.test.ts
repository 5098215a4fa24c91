import { MINUTE_MS } from '@unaga/core';
import { deliverOutbox } from '../src/chat/outbox';
import { chat } from '../src/store/chat';
import { createStore } from '../src/store/store';
import { MemorySocket } from './support/memorySocket';

let store, socket;

const queue = id => store.dispatch(chat.actions.queued({ id, body: 'Hello' }));
const outbox = () => store.getState().chat.own.outbox;
const tried = () => socket.tries.map(({ id }) => id);
const aMinutePasses = () => jest.advanceTimersByTimeAsync(MINUTE_MS);
const fault = { error: { code: 'server_fault' } };

beforeEach(() => {
  jest.useFakeTimers();
  store = createStore(null);
  socket = new MemorySocket();
  deliverOutbox({ socket, drop: () => socket.setConnected(false) }, store);
});
afterEach(() => jest.useRealTimers());

it('keeps messages "sending" offline, and sends them in order on connecting', async () => {
  socket.setConnected(false);
  ['a', 'b', 'c'].forEach(queue);
  await jest.advanceTimersByTimeAsync(600 * MINUTE_MS);
  expect(tried()).toEqual([]);
  expect(outbox().map(({ status }) => status)).toEqual([
    'sending',
    'sending',
    'sending',
  ]);

  socket.setConnected(true);
  await aMinutePasses();
  expect(tried()).toEqual(['a', 'b', 'c']);
  expect(outbox()).toEqual([]);
});

it('fails a message after three tries, holds up no other, and resends it under its id', async () => {
  socket.answer = sent => (sent.id === 'a' ? fault : socket.acknowledge(sent));
  ['a', 'b'].forEach(queue);
  await aMinutePasses();
  expect(tried()).toEqual(['a', 'a', 'a', 'b']);
  expect(outbox()).toMatchObject([{ id: 'a', status: 'failed' }]);

  socket.answer = socket.acknowledge;
  queue('a');
  await aMinutePasses();
  expect(tried().slice(4)).toEqual(['a']);
  expect(outbox()).toEqual([]);
});

it('spends one try on each connection that stays silent', async () => {
  socket.answer = () => null;
  queue('a');
  const statuses = [];
  for (let connection = 0; connection < 3; connection++) {
    socket.setConnected(true);
    await aMinutePasses();
    statuses.push(outbox()[0].status);
  }
  expect(statuses).toEqual(['sending', 'sending', 'failed']);
});

it('does not count a try whose connection drops', async () => {
  socket.answer = () => null;
  queue('a');
  for (let drops = 0; drops < 5; drops++) {
    socket.setConnected(false);
    await aMinutePasses();
    socket.setConnected(true);
  }
  expect(tried()).toHaveLength(6);
  expect(outbox()).toMatchObject([{ status: 'sending', failedTries: 0 }]);
});

it('waits as long as the server asks after a flood, and loses nothing', async () => {
  socket.answer = () => ({
    error: { code: 'message_flood' },
    retryAfterMs: 1.5 * MINUTE_MS,
  });
  ['a', 'b'].forEach(queue);
  await aMinutePasses();
  expect(tried()).toEqual(['a']);
  expect(store.getState().chat.slowed).toBe(true);

  socket.answer = socket.acknowledge;
  await aMinutePasses();
  expect(tried()).toEqual(['a', 'a', 'b']);
  expect(store.getState().chat).toMatchObject({
    slowed: false,
    own: { outbox: [] },
  });
});

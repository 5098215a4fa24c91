import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

export const nextEvent = (socket, event) =>
  new Promise(resolve => socket.once(event, resolve));

export const waitForLocationEvent = socket =>
  new Promise(resolve =>
    socket.on('changed', payload => {
      if (payload.topic === 'location') {
        resolve(payload);
      }
    }),
  );

/** A plain Socket.IO client that notes all it hears. */
export async function openSocket(url: string, { accessToken: token, headers }) {
  const socket = io(url, {
    auth: { token },
    extraHeaders: headers,
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  const heard = [];
  socket.onAny((event, payload) => heard.push({ event, ...payload }));
  const closed = nextEvent(socket, 'disconnect');
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  return Object.assign(socket, {
    heard,
    closed,
    bodies: () =>
      heard
        .filter(({ event }) => event === 'message:new')
        .map(({ body }) => body),
    say: (body, id = randomUUID()) =>
      socket.emitWithAck('message:send', { id, body }),
    /** Whatever was sent to this socket before that message has arrived by then too. */
    async hears(body) {
      while (!socket.bodies().includes(body)) {
        await nextEvent(socket, 'message:new');
      }
    },
  });
}

/** Connects as a member for just long enough to send these. */
export async function sayAs(url: string, member, ...bodies: string[]) {
  const socket = await openSocket(url, member);
  await Promise.all(bodies.map(body => socket.say(body)));
  socket.close();
}

/** Opens sockets that are closed after each test. */
export function testSockets(serverUrl: () => string) {
  const opened = [];
  afterEach(() => opened.splice(0).forEach(socket => socket.close()));

  return async function connect(member, url = serverUrl()) {
    const socket = await openSocket(url, member);
    opened.push(socket);
    return socket;
  };
}

/** Adds "Message 1", "Message 2" and so on from a child, faster than any device may. */
export const fillThread = (sql, child, count: number) =>
  sql(
    `WITH thread AS (
       UPDATE families SET last_message_seq = last_message_seq + $3 WHERE id = $1
       RETURNING last_message_seq AS last
     )
     INSERT INTO messages (family_id, seq, id, child_id, body, created_at)
     SELECT $1, seq, gen_random_uuid(), $2, 'Message ' || seq, now()
     FROM thread, generate_series(last - $3 + 1, last) seq`,
    child.familyId,
    child.id,
    count,
  );

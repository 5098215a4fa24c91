import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

export const nextEvent = (socket, event) =>
  new Promise(resolve => socket.once(event, resolve));

/** Opens plain Socket.IO clients that note all they hear, and closes them after each test. */
export function testSockets(serverUrl: () => string) {
  const opened = [];
  afterEach(() => opened.splice(0).forEach(socket => socket.close()));

  return async function connect({ accessToken: token }, url = serverUrl()) {
    const socket = io(url, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
    });
    opened.push(socket);
    const heard = [];
    socket.onAny((...event) => heard.push(event));
    const closed = nextEvent(socket, 'disconnect');
    await new Promise((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );

    return Object.assign(socket, {
      heard,
      closed,
      say: (body, id = randomUUID()) =>
        socket.emitWithAck('message:send', { id, body }),
    });
  };
}

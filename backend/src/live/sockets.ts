import { EventEmitter } from 'node:events';
import type { Server } from 'node:http';
import { callerOf } from '../auth/access';
import { getClientNetwork } from '../http/clientNetwork';
import { createUnavailableRefusal, refusalFor } from '../http/errors';
import type { Context } from '../http/route';
import { serializeError } from '../logging';
import { relayChanges } from './changes';
import type { LiveSocket } from './live';
import { rooms } from './rooms';

const EVERYONE = 'everyone';

/** Admits sockets to their rooms, and closes each as soon as what admitted it may have changed. */
export function serveSockets(server: Server, context: Context) {
  const { io, listener } = context.live;
  const closing = new EventEmitter().setMaxListeners(0);

  async function admit(socket: LiveSocket) {
    await context.limits.connectionsByNetwork.count(
      getClientNetwork(socket.request, context.proxyHops),
    );
    const claims = context.tokens.read(socket.handshake.auth.token, 'access');
    await context.limits.requestsBySignIn.count(claims.signInId);
    if (!listener.isListening() || socket.conn.readyState !== 'open') {
      throw createUnavailableRefusal();
    }

    // Watched before it is checked, so that no revocation falls between the two.
    const close = () => socket.disconnect().conn.close();
    for (const cause of [claims.signInId, claims.id, EVERYONE]) {
      closing.on(cause, close);
      socket.conn.once('close', () => closing.off(cause, close));
    }
    socket.data = await callerOf(context.pool, claims);

    const { kind, id, familyId, signInId } = socket.data;
    if (familyId) {
      await socket.join([
        signInId,
        rooms.family(familyId),
        kind === 'child' ? rooms.child(id) : rooms.guardians(familyId),
      ]);
    }
  }

  relayChanges(context.live);
  listener.events.on('notification', (channel, id) => {
    if (channel === 'access_changed') {
      closing.emit(id);
    }
  });
  // Revocations and messages go unheard now. On coming back, each device is checked again and catches up.
  listener.events.on('lost', () => closing.emit(EVERYONE));

  io.use((socket, next) =>
    admit(socket).then(
      () => next(),
      error => {
        const { status, message, detail, retryAfterMs } = refusalFor(error);
        if (status === 500) {
          context.log.error({ error: serializeError(error) }, 'socket refused');
        }
        const data = { ...detail, retryAfterMs };
        next(Object.assign(new Error(message), { data }));
      },
    ),
  );
  io.attach(server);

  return {
    /** Closes the HTTP server too, once the requests under way have finished. */
    async stop() {
      await io.close();
      await context.live.flushChanges();
      listener.stop();
    },
  };
}

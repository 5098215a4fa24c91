import { authApi, type DeviceEvents, type ServerEvents } from '@unaga/core';
import { io, type Socket } from 'socket.io-client';
import { createRetryingTask } from '../lib/retryingTask';
import type { Api } from './api';

type LiveSocket = Socket<ServerEvents, DeviceEvents>;

/** One profile's socket, which keeps coming back until it is closed. */
export function openLiveConnection(
  profileId: string,
  apiUrl: string,
  api: Api,
) {
  // Socket.IO would read a path in the address as a namespace.
  const prefix = apiUrl.replace(/^\w+:\/\/[^/]+/, '');
  const socket: LiveSocket = io(apiUrl.slice(0, -prefix.length || undefined), {
    path: `${prefix.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 20_000,
    auth: send =>
      api.accessTokenOf(profileId).then(
        token => send({ token }),
        () => send({}),
      ),
  });
  let closed = false;
  let turnedAway = false;

  // Socket.IO gives up once the server turns it away. An ordinary call refreshes the token, or learns that the sign-in is over.
  const readmission = createRetryingTask(async () => {
    await api.sendAs(profileId, authApi.profile);
    if (!closed && !socket.active) {
      await new Promise<void>((resolve, reject) =>
        socket.once('connect', resolve).once('connect_error', reject).connect(),
      );
    }
    turnedAway = false;
  });
  function askAgain() {
    if (!socket.active && !turnedAway) {
      turnedAway = true;
      readmission.request();
    }
  }
  socket.on('connect_error', askAgain).on('disconnect', askAgain);
  socket.on('connect', () => {
    turnedAway = false;
  });

  return {
    socket,
    /** Skips what is left of the wait before the next try. */
    wake() {
      if (turnedAway) {
        readmission.request();
      }
      if (!socket.connected && socket.io.engine.readyState === 'closed') {
        socket.disconnect().connect();
      }
    },
    /** For when the network is gone: the socket would look alive until its next ping. */
    drop() {
      socket.io.engine.close();
    },
    close() {
      closed = true;
      readmission.stop();
      socket.off().disconnect();
    },
  };
}

export type LiveConnection = ReturnType<typeof openLiveConnection>;

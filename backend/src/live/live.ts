import { once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import {
  MAX_PAYLOAD_BYTES,
  type DeviceEvents,
  type LiveTopic,
  type ServerEvents,
} from '@unaga/core';
import { Server, type Socket } from 'socket.io';
import type { Caller } from '../auth/access';
import { serializeError } from '../logging';
import type { Services } from '../services';
import { createChangePublisher } from './changes';
import { createListener } from './listener';
import { rooms } from './rooms';

export type LiveSocket = Socket<DeviceEvents, ServerEvents, {}, Caller>;

/** Reaches the devices that are connected to any of the servers. Tell them after the commit, since they read at once. */
export async function createLive(services: Services) {
  const { pool, log } = services;
  const changes = createChangePublisher(services);
  const listener = createListener(pool);
  const io = new Server<DeviceEvents, ServerEvents, {}, Caller>({
    serveClient: false,
    maxHttpBufferSize: MAX_PAYLOAD_BYTES,
    // Closes a connection that has not authenticated.
    connectTimeout: 20_000,
    adapter: createAdapter(listener.adapterPool, {
      errorHandler: error =>
        log.warn({ error: serializeError(error) }, 'socket adapter failed'),
    }),
  });
  await once(listener.events, 'listening');

  return {
    io,
    listener,
    flushChanges: changes.flush,
    tellGuardians(familyId: string, topic: LiveTopic) {
      changes.publish({ room: rooms.guardians(familyId), topic });
    },
    /** Leaves out the device whose sign-in is named, which made the change itself. */
    tellChild(childId: string, topic: LiveTopic, exceptSignInId?: string) {
      changes.publish({ room: rooms.child(childId), topic, exceptSignInId });
    },
  };
}

export type Live = Awaited<ReturnType<typeof createLive>>;

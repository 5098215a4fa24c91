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
import { createListener } from './listener';

export type LiveSocket = Socket<DeviceEvents, ServerEvents, {}, Caller>;

export const rooms = {
  /** Carries the chat and nothing else. */
  family: (familyId: string) => `family:${familyId}`,
  guardians: (familyId: string) => `guardians:${familyId}`,
  child: (childId: string) => `child:${childId}`,
};

/** Reaches the devices that are connected to any of the servers. Tell them after the commit, since they read at once. */
export async function createLive({ pool, log }: Services) {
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
    tellGuardians(familyId: string, topic: LiveTopic) {
      io.to(rooms.guardians(familyId)).emit('changed', { topic });
    },
    /** Leaves out the device whose sign-in is named, which made the change itself. */
    tellChild(childId: string, topic: LiveTopic, bySignInId?: string) {
      io.to(rooms.child(childId))
        .except(bySignInId ?? [])
        .emit('changed', { topic });
    },
  };
}

export type Live = Awaited<ReturnType<typeof createLive>>;

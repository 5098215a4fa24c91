import type { LiveTopic } from '@unaga/core';
import { limitAsync } from 'es-toolkit';
import { rows } from '../db/pool';
import { serializeError } from '../logging';
import type { Services } from '../services';
import type { Live } from './live';
import { rooms } from './rooms';

interface Change {
  room: string;
  topic: LiveTopic;
  exceptSignInId?: string;
}

/** Changes that are made during one NOTIFY share the next, so a busy server takes NOTIFY's global lock rarely. */
export function createChangePublisher({ pool, log }: Services) {
  const pendingPayloads: string[] = [];

  const flush = limitAsync(async () => {
    if (pendingPayloads.length > 0) {
      await rows(
        pool,
        `SELECT pg_notify('data_changed', unnest($1::text[]))`,
        pendingPayloads.splice(0),
      ).catch(error =>
        log.warn({ error: serializeError(error) }, 'changes not published'),
      );
    }
  }, 1);

  function publish(change: Change) {
    pendingPayloads.push(JSON.stringify(change));
    void flush();
  }

  return { publish, flush };
}

/** Every server receives each notification, so each emits only to its own sockets. */
export function relayChanges({ io, listener }: Live) {
  listener.events.on('notification', (channel, payload) => {
    if (channel === 'data_changed') {
      const { room, topic, exceptSignInId }: Change = JSON.parse(payload);
      io.local
        .to(room)
        .except(exceptSignInId ?? [])
        .emit('changed', { topic });
    }
    // A trigger sends this when the sign-in that reported a point is deleted.
    if (channel === 'sharing_ended') {
      const [familyId, childId] = payload.split(' ');
      io.local
        .to([rooms.guardians(familyId), rooms.child(childId)])
        .emit('changed', { topic: 'location' });
    }
  });
}

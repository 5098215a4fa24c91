import {
  MESSAGES_PER_MINUTE,
  outgoingMessage,
  type SendOutcome,
} from '@unaga/core';
import { isFunction, limitAsync } from 'es-toolkit';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal, refusalFor } from '../http/errors';
import type { Context } from '../http/route';
import type { LiveSocket } from '../live/live';
import { rooms } from '../live/rooms';
import { serializeError } from '../logging';
import { postMessage } from './posting';

const justId = outgoingMessage.pick({ id: true });

export function serveChat(context: Context) {
  const { io, listener } = context.live;
  // Rejects a flood before it queues up or queries the database. `postMessage` enforces the same limit across servers.
  const processLimiter = new RateLimiterMemory({
    points: MESSAGES_PER_MINUTE,
    duration: 60,
  });
  const checkProcessLimit = (memberId: string) =>
    processLimiter
      .consume(memberId)
      .catch(({ msBeforeNext }: RateLimiterRes) => {
        throw new Refusal(429, 'message_flood', {}, msBeforeNext);
      });

  function listenTo(socket: LiveSocket) {
    // One at a time keeps a device's messages in order, and its share of the pool to one connection.
    const post = limitAsync(postMessage, 1);

    async function accept(payload: unknown): Promise<SendOutcome> {
      await checkProcessLimit(socket.data.id);
      const { message, isNew } = await post(
        socket.data,
        outgoingMessage.parse(payload),
        context,
      );
      socket.emit('message:ack', { id: message.id });
      if (isNew) {
        io.to(rooms.family(message.familyId)).emit('message:new', message);
      }
      return { message };
    }

    function refuse(payload: unknown, cause: Error): SendOutcome {
      const { status, detail: error, retryAfterMs } = refusalFor(cause);
      if (status >= 500) {
        context.log.error(
          { error: serializeError(cause) },
          'message not stored',
        );
      }
      const id = justId.safeParse(payload).data?.id ?? null;
      socket.emit('message:refused', { id, error, retryAfterMs });
      return { error, retryAfterMs };
    }

    socket.on('message:send', async (payload, answer) => {
      const outcome = await accept(payload).catch(cause =>
        refuse(payload, cause),
      );
      if (isFunction(answer)) {
        answer(outcome);
      }
    });
  }

  io.on('connection', listenTo);
  listener.events.on('notification', (channel, familyId) => {
    if (channel === 'members_changed') {
      io.local.to(rooms.family(familyId)).emit('members:changed');
    }
  });
}

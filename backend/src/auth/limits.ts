import { createHmac } from 'node:crypto';
import { MESSAGES_PER_MINUTE, type ErrorCode } from '@unaga/core';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { Refusal } from '../http/errors';
import type { Services } from '../services';

async function consumePoint(
  limiter: RateLimiterMemory | RateLimiterPostgres,
  key: string,
  code: ErrorCode = 'too_many_tries',
) {
  try {
    await limiter.consume(key);
  } catch (error) {
    throw error instanceof RateLimiterRes
      ? new Refusal(429, code, {}, error.msBeforeNext)
      : error;
  }
}

/** Counted in each process's memory, so that it adds no query to a request. */
function createProcessLimit(pointsPerMinute: number) {
  const limiter = new RateLimiterMemory({
    points: pointsPerMinute,
    duration: 60,
  });
  return { count: (subject: string) => consumePoint(limiter, subject) };
}

export function createLimits({
  pool,
  tokenSecret,
  requestsPerMinute,
  connectionsPerMinute,
}: Services) {
  // Keyed, because a plain hash of an IPv4 or e-mail address can be reversed by enumeration.
  const hashSubject = (subject: string) =>
    createHmac('sha256', tokenSecret)
      .update(`rate limit ${subject}`)
      .digest('base64url');

  /** Counted in PostgreSQL, across all processes. */
  function createLimit(
    keyPrefix: string,
    points: number,
    windowMinutes: number,
    code?: ErrorCode,
  ) {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix,
      points,
      duration: windowMinutes * 60,
    });
    const count = (subject: string) =>
      consumePoint(limiter, hashSubject(subject), code);

    return {
      count,
      /** Counts before `attempt` runs, so that concurrent attempts cannot exceed the limit, and refunds on success. */
      async countFailure<Result>(
        subject: string,
        attempt: () => Promise<Result>,
      ) {
        await count(subject);
        const result = await attempt();
        await limiter.reward(hashSubject(subject));
        return result;
      },
    };
  }

  // Limits by network are high because many families share a mobile network's address.
  return {
    requestsBySignIn: createProcessLimit(requestsPerMinute),
    connectionsByNetwork: createLimit('socket', connectionsPerMinute, 1),
    signUpsByNetwork: createLimit('sign-up', 200, 60),
    resetsByNetwork: createLimit('reset-network', 60, 60, 'too_many_mails'),
    mailsBySender: createLimit('mail-sender', 20, 24 * 60, 'too_many_mails'),
    mailsByReaderHourly: createLimit('mail-hour', 4, 60, 'too_many_mails'),
    mailsByReaderDaily: createLimit('mail-day', 8, 24 * 60, 'too_many_mails'),
    passwordsByNetwork: createLimit('password-network', 100, 15),
    passwordsByAccount: createLimit('password-account', 15, 15),
    pinsByNetwork: createLimit('pin-network', 60, 15),
    messagesByMember: createLimit(
      'message',
      MESSAGES_PER_MINUTE,
      1,
      'message_flood',
    ),
  };
}

export type Limits = ReturnType<typeof createLimits>;

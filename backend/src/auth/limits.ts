import { hash } from 'node:crypto';
import { MESSAGES_PER_MINUTE, type ErrorCode } from '@unaga/core';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from '../http/errors';

function limit(
  pool: Pool,
  keyPrefix: string,
  points: number,
  minutes: number,
  code: ErrorCode = 'too_many_tries',
) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix,
    points,
    duration: minutes * 60,
  });
  // Hashed, so that the table holds no address of any kind.
  const keyOf = (who: string) => hash('sha256', who, 'base64url');

  async function count(who: string) {
    try {
      await limiter.consume(keyOf(who));
    } catch (error) {
      throw error instanceof RateLimiterRes
        ? new Refusal(429, code, {}, error.msBeforeNext)
        : error;
    }
  }

  return {
    count,
    /** Counts the try before it runs, so that tries made together cannot slip past, and takes it back on success. */
    async countFailure<Result>(who: string, attempt: () => Promise<Result>) {
      await count(who);
      const result = await attempt();
      await limiter.reward(keyOf(who));
      return result;
    },
  };
}

/** Those by network are wide, because many families share a mobile network's address. */
export const createLimits = (pool: Pool) => ({
  signUpsByNetwork: limit(pool, 'sign-up', 200, 60),
  resetsByNetwork: limit(pool, 'reset-network', 60, 60, 'too_many_mails'),
  mailsBySender: limit(pool, 'mail-sender', 20, 24 * 60, 'too_many_mails'),
  mailsByReaderHourly: limit(pool, 'mail-hour', 4, 60, 'too_many_mails'),
  mailsByReaderDaily: limit(pool, 'mail-day', 8, 24 * 60, 'too_many_mails'),
  passwordsByNetwork: limit(pool, 'password-network', 100, 15),
  passwordsByAccount: limit(pool, 'password-account', 15, 15),
  pinsByNetwork: limit(pool, 'pin-network', 60, 15),
  messagesByMember: limit(
    pool,
    'message',
    MESSAGES_PER_MINUTE,
    1,
    'message_flood',
  ),
});

export type Limits = ReturnType<typeof createLimits>;

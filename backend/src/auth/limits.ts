import { hash } from 'node:crypto';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from '../http/errors';

function limit(pool: Pool, keyPrefix: string, points: number, minutes: number) {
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
        ? new Refusal(429, 'too_many_tries', {}, error.msBeforeNext)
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
  passwordsByNetwork: limit(pool, 'password-network', 100, 15),
  passwordsByAccount: limit(pool, 'password-account', 15, 15),
  pinsByNetwork: limit(pool, 'pin-network', 60, 15),
});

export type Limits = ReturnType<typeof createLimits>;

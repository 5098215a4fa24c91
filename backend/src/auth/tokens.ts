import { subtle } from 'node:crypto';
import type { Tokens } from '@unaga/core';
import { jwtVerify, SignJWT } from 'jose';
import { Refusal } from '../http/errors';
import type { Services } from '../services';

export interface Member {
  kind: 'guardian' | 'child';
  id: string;
}

export interface Claims extends Member {
  signInId: string;
  generation: number;
}

const ACCESS_SECONDS = 15 * 60;

export async function createTokens({ tokenSecret, now }: Services) {
  const key = await subtle.importKey(
    'raw',
    Buffer.from(tokenSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    async issue({ kind, id, signInId, generation }: Claims): Promise<Tokens> {
      const token = (use: string) =>
        new SignJWT({ kind, id, signInId, generation })
          .setProtectedHeader({ alg: 'HS256' })
          .setAudience(use)
          .setIssuedAt(now());
      return {
        accessToken: await token('access')
          .setExpirationTime(
            Math.floor(now().getTime() / 1000) + ACCESS_SECONDS,
          )
          .sign(key),
        // Its sign-in's row says when it lapses, so that even an old one can learn that its child was removed.
        refreshToken: await token('refresh').sign(key),
      };
    },

    async read(token: string, use: 'access' | 'refresh'): Promise<Claims> {
      try {
        return (
          await jwtVerify<Claims>(token, key, {
            algorithms: ['HS256'],
            audience: use,
            currentDate: now(),
          })
        ).payload;
      } catch {
        throw new Refusal(401, 'signed_out');
      }
    },
  };
}

export type TokenService = Awaited<ReturnType<typeof createTokens>>;

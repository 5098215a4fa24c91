import { createSecretKey } from 'node:crypto';
import type { Tokens } from '@unaga/core';
import jwt from 'jsonwebtoken';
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

export function createTokens({ tokenSecret, now }: Services) {
  const key = createSecretKey(tokenSecret, 'utf8');
  const getEpochSeconds = () => Math.floor(now().getTime() / 1000);

  return {
    issue({ kind, id, signInId, generation }: Claims): Tokens {
      const payload = {
        kind,
        id,
        signInId,
        generation,
        iat: getEpochSeconds(),
      };
      return {
        accessToken: jwt.sign(payload, key, {
          audience: 'access',
          expiresIn: ACCESS_SECONDS,
        }),
        // Its sign-in's row says when it lapses, so that even an old one can learn that its child was removed.
        refreshToken: jwt.sign(payload, key, { audience: 'refresh' }),
      };
    },

    read(token: string, audience: 'access' | 'refresh') {
      try {
        return jwt.verify(token, key, {
          algorithms: ['HS256'],
          audience,
          clockTimestamp: getEpochSeconds(),
        }) as Claims;
      } catch {
        throw new Refusal(401, 'signed_out');
      }
    },
  };
}

export type TokenService = ReturnType<typeof createTokens>;

import { authApi, type Endpoint, type Tokens } from '@unaga/core';
import { Mutex } from 'es-toolkit';
import type { Device } from '../device/types';
import { ApiError } from './ApiError';
import { createHttp, type CallParts } from './http';

const isUnauthorised = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status === 401;

/** Calls the server as any profile on this device. `onSignedOut` hears when the server has ended a sign-in. */
export function createApi(
  { apiUrl, secrets }: Pick<Device, 'apiUrl' | 'secrets'>,
  onSignedOut: (profileId: string, code: string) => void,
) {
  const send = createHttp(apiUrl);
  const held = new Map<string, Tokens>();
  const refreshing = new Mutex();
  const secretName = (profileId: string) => `tokens.${profileId}`;

  async function keepTokens(profileId: string, tokens: Tokens) {
    // Stored before use: the server honours the previous pair only until this one is refreshed.
    await secrets.write(secretName(profileId), JSON.stringify(tokens));
    held.set(profileId, tokens);
    return tokens;
  }

  async function tokensOf(profileId: string) {
    if (!held.has(profileId)) {
      const stored = await secrets.read(secretName(profileId));
      if (stored && !held.has(profileId)) {
        held.set(profileId, JSON.parse(stored));
      }
    }
    const tokens = held.get(profileId);
    if (!tokens) {
      // A restored backup brings a profile without its tokens.
      onSignedOut(profileId, 'signed_out');
      throw new ApiError(401, {
        code: 'signed_out',
        message: 'This device holds no tokens for the profile.',
      });
    }
    return tokens;
  }

  async function refresh(profileId: string, refused: Tokens) {
    await refreshing.acquire();
    try {
      const current = await tokensOf(profileId);
      return current === refused
        ? await keepTokens(
            profileId,
            await send(authApi.refresh, {
              input: { refreshToken: current.refreshToken },
            }),
          )
        : current;
    } catch (error) {
      if (isUnauthorised(error) && held.get(profileId) === refused) {
        onSignedOut(profileId, error.detail.code);
      }
      throw error;
    } finally {
      refreshing.release();
    }
  }

  return {
    send,
    keepTokens,
    accessTokenOf: async (profileId: string) =>
      (await tokensOf(profileId)).accessToken,
    async forgetTokens(profileId: string) {
      held.delete(profileId);
      await secrets.remove(secretName(profileId));
    },
    async sendAs<Call extends Endpoint>(
      profileId: string,
      endpoint: Call,
      parts: CallParts<Call> = {},
    ) {
      const tokens = await tokensOf(profileId);
      try {
        return await send(endpoint, parts, tokens.accessToken);
      } catch (error) {
        if (!isUnauthorised(error)) {
          throw error;
        }
        return send(
          endpoint,
          parts,
          (await refresh(profileId, tokens)).accessToken,
        );
      }
    },
  };
}

export type Api = ReturnType<typeof createApi>;

import { authApi, type Endpoint, type Tokens } from '@unaga/core';
import { Mutex } from 'es-toolkit';
import type { Device } from '../device/types';
import { parseStored } from '../storage/records';
import { ApiError, isUnauthorised } from './ApiError';
import { createHttp, type CallParts } from './http';

/** Calls the server as any profile on this device. `onSignedOut` hears when the server has ended a sign-in. */
export function createApi(
  { apiUrl, secrets }: Pick<Device, 'apiUrl' | 'secrets'>,
  onSignedOut: (profileId: string, code: string) => void,
) {
  const send = createHttp(apiUrl);
  const held = new Map<string, Tokens | null>();
  const refreshing = new Mutex();
  const secretName = (profileId: string) => `tokens.${profileId}`;

  async function saveTokens(profileId: string, tokens: Tokens) {
    // Stored before use: the server honours the previous pair only until this one is refreshed.
    await secrets.write(secretName(profileId), JSON.stringify(tokens));
    held.set(profileId, tokens);
    return tokens;
  }

  async function rotateTokens(
    profileId: string,
    current: Tokens,
    fresh: Tokens,
  ) {
    try {
      return await saveTokens(profileId, fresh);
    } catch {
      // On a full disk the stored refresh token stays in use, so syncing continues and a restart finds a valid token.
      const tokens = { ...current, accessToken: fresh.accessToken };
      held.set(profileId, tokens);
      return tokens;
    }
  }

  async function storedTokens(profileId: string) {
    if (!held.has(profileId)) {
      const stored = parseStored(
        authApi.refresh.reply,
        await secrets.read(secretName(profileId)),
      );
      if (stored && !held.has(profileId)) {
        held.set(profileId, stored);
      }
    }
    return held.get(profileId);
  }

  async function tokensOf(profileId: string) {
    const tokens = await storedTokens(profileId);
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
      if (current !== refused) {
        return current;
      }
      const fresh = await send(authApi.refresh, {
        input: { refreshToken: current.refreshToken },
      });
      // The profile may have signed out, or in again, while the reply was on its way.
      return held.get(profileId) === refused
        ? await rotateTokens(profileId, current, fresh)
        : fresh;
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
    saveTokens,
    storedTokens,
    accessTokenOf: async (profileId: string) =>
      (await tokensOf(profileId)).accessToken,
    /** Returns those that it held. */
    async forgetTokens(profileId: string) {
      const tokens = await storedTokens(profileId);
      held.set(profileId, null);
      await secrets.remove(secretName(profileId));
      return tokens;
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

import { errorReply, type Endpoint, type Reply, type Sent } from '@unaga/core';
import axios, { type AxiosResponse } from 'axios';
import { ApiError, unreachable } from './ApiError';

const TIMEOUT_MS = 15_000;

export interface CallParts<Api extends Endpoint> {
  input?: Sent<Api>;
  /** Fills `:id` in the path. */
  id?: string;
}

/** Retry-After is either seconds or a date. A date is compared with the Date header, since the device's clock may be wrong. */
function parseRetryAfterMs(headers: AxiosResponse['headers']) {
  const retryAfter = String(headers['retry-after']);
  const delayMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - Date.parse(String(headers.date));
  return delayMs > 0 ? delayMs : 0;
}

/** Believes a reply only if it has the form that the API promises. */
export function createHttp(baseURL: string) {
  const client = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    validateStatus: null,
  });

  return async function send<Api extends Endpoint>(
    endpoint: Api,
    { input, id = '' }: CallParts<Api>,
    accessToken?: string,
  ) {
    const { status, data, headers } = await client
      .request<unknown>({
        method: endpoint.method,
        url: endpoint.path.replace(':id', encodeURIComponent(id)),
        [endpoint.method === 'get' ? 'params' : 'data']: input,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      })
      .catch(() => Promise.reject(unreachable()));

    if (status >= 400) {
      const refusal = errorReply.safeParse(data);
      const retryAfterMs = parseRetryAfterMs(headers);
      throw refusal.success
        ? new ApiError(status, refusal.data.error, retryAfterMs)
        : unreachable(retryAfterMs);
    }
    const reply = endpoint.reply?.safeParse(data);
    if (reply ? !reply.success : status !== 204) {
      throw unreachable();
    }
    return reply?.data as Reply<Api>;
  };
}

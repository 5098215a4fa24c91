import { z } from 'zod';
import { LOCK_MS } from '../pinLock';
import { authApi } from './auth';
import type { Endpoint } from './endpoint';

export const sharedDeviceApi = {
  /** Signs the child in on the guardian's own device, with no code or PIN. */
  handOver: {
    method: 'post',
    path: '/children/:id/hand-over',
    input: authApi.signInChild.input.pick({ deviceName: true }),
    reply: authApi.signInChild.reply,
  },
  checkPassword: {
    method: 'post',
    path: '/auth/unlock',
    input: authApi.signIn.input.pick({ password: true }),
  },
  /** Carries the wait and not its end, since the device's clock may be wrong. */
  reportLock: {
    method: 'put',
    path: '/children/:id/lock',
    input: z.object({ remainingMs: z.int().min(1).max(LOCK_MS) }),
  },
} as const satisfies Record<string, Endpoint>;

import { z } from 'zod';
import type { Endpoint } from './endpoint';
import * as fields from './fields';

const signedInDevice = z.object({
  id: fields.id,
  name: z.string().nullable(),
  /** Null for the caller's own. */
  child: z
    .object({ id: fields.id, nickname: z.string(), avatar: fields.avatar })
    .nullable(),
  current: z.boolean(),
  lastUsedAt: fields.instant,
});

const alertId = z.int().min(0);

const alert = z.object({
  id: alertId,
  kind: z.enum(['new_device', 'pin_lock', 'guardian_joined', 'guardian_left']),
  /** The name of the child or the guardian. None is kept of one who left. */
  about: z.string().nullable(),
  deviceName: z.string().nullable(),
  createdAt: fields.instant,
  /** By the caller. */
  seen: z.boolean(),
});

export const devicesApi = {
  list: {
    method: 'get',
    path: '/devices',
    reply: z.object({ devices: z.array(signedInDevice) }),
  },
  signOut: { method: 'delete', path: '/devices/:id' },
  alerts: {
    method: 'get',
    path: '/alerts',
    reply: z.object({ alerts: z.array(alert) }),
  },
  markAlertsSeen: {
    method: 'put',
    path: '/alerts/seen',
    input: z.object({ upTo: alertId }),
  },
} as const satisfies Record<string, Endpoint>;

export type SignedInDevice = z.infer<typeof signedInDevice>;
export type FamilyAlert = z.infer<typeof alert>;

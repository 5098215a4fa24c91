import { z } from 'zod';
import type { Endpoint } from './endpoint';
import * as fields from './fields';

/** How a device's system lets a reminder ring, the best first. */
export const deliveries = ['on_time', 'late', 'blocked'] as const;

export const remindersApi = {
  /** A child's device says what it has planned. */
  register: {
    method: 'put',
    path: '/children/:id/reminder',
    input: z.object({
      reminderTime: fields.timeOfDay.nullable(),
      delivery: z.enum(deliveries),
    }),
  },
  status: {
    method: 'get',
    path: '/children/:id/reminder',
    reply: z.object({
      /** `waiting` until a device has planned the time that is now set. */
      status: z.enum(['off', 'waiting', ...deliveries]),
    }),
  },
} as const satisfies Record<string, Endpoint>;

export type Delivery = (typeof deliveries)[number];

import { z } from 'zod';
import { childReply } from './children';
import type { Endpoint } from './endpoint';
import * as fields from './fields';

const fix = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().nonnegative(),
  recordedAt: fields.instant,
});

const point = fix.extend({ childId: fields.id });

/** How many times the child has switched sharing off. */
const switchOffs = z.int().nonnegative();

const report = fix.extend({
  /** As the device read it when the child switched on. */
  switchOffs: switchOffs.optional(),
});

const sharing = z.object({
  sharingOn: z.boolean(),
  switchOffs,
  /** The names of the guardians, who alone see the place. */
  viewers: z.array(z.string()),
  /** The server's time, by which a device corrects the time of its points. */
  now: fields.instant,
});

const whereabouts = childReply
  .pick({ id: true, nickname: true, avatar: true })
  .extend({ point: point.nullable() });

const path = '/children/:id/location';

export const locationApi = {
  read: { method: 'get', path, reply: point },
  report: { method: 'put', path, input: report, reply: point },
  switchOff: { method: 'delete', path },
  sharing: { method: 'get', path: '/children/:id/sharing', reply: sharing },
  map: {
    method: 'get',
    path: '/locations',
    reply: z.object({ children: z.array(whereabouts) }),
  },
} as const satisfies Record<string, Endpoint>;

export type Fix = z.infer<typeof fix>;
export type LocationPoint = z.infer<typeof point>;
export type LocationReport = z.infer<typeof report>;
export type Sharing = z.infer<typeof sharing>;
export type Whereabouts = z.infer<typeof whereabouts>;

import { z } from 'zod';
import { skillKeys } from '../skills';
import { childReply } from './children';
import type { Endpoint } from './endpoint';
import { coded } from './errors';
import * as fields from './fields';

export const familyReply = z.object({
  id: fields.id,
  name: z.string(),
  ownerId: fields.id,
  createdAt: fields.instant,
  disclaimerAcceptedAt: fields.instant,
});

const childCard = childReply.extend({
  streak: z.int(),
  /** The child's own date, wherever the reader is. */
  today: z.object({
    date: fields.day,
    endsAt: fields.instant,
    activeSeconds: z.int(),
    targetMin: fields.targetMin,
    completed: z.boolean(),
  }),
  /** Null until the placement test is done. */
  skills: z
    .record(
      z.enum(skillKeys),
      z.object({ level: z.int(), startLevel: z.int() }),
    )
    .nullable(),
  syncedAt: fields.instant.nullable(),
});

export const familiesApi = {
  create: {
    method: 'post',
    path: '/families',
    input: z.object({
      name: fields.name,
      displayName: fields.name,
      disclaimerAccepted: z
        .boolean(coded('notice_unaccepted'))
        .refine(Boolean, coded('notice_unaccepted')),
    }),
    reply: familyReply,
    creates: true,
  },
  dashboard: {
    method: 'get',
    path: '/dashboard',
    reply: z.object({ children: z.array(childCard) }),
  },
} as const satisfies Record<string, Endpoint>;

export type Family = z.infer<typeof familyReply>;
export type ChildCard = z.infer<typeof childCard>;

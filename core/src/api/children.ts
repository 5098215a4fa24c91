import { z } from 'zod';
import type { Endpoint } from './endpoint';
import * as fields from './fields';

export const childReply = z.object({
  id: fields.id,
  familyId: fields.id,
  nickname: z.string(),
  birthDate: fields.day,
  /** By the server's clock. */
  age: z.int(),
  avatar: fields.avatar,
  code: z.string(),
  lockedUntil: fields.instant.nullable(),
  locale: fields.locale,
  reminderTime: z.string().nullable(),
  dailyTargetMin: fields.targetMin,
  sharingOn: z.boolean(),
});

const details = z.object({
  nickname: fields.nickname,
  birthDate: fields.typedDate,
  avatar: fields.avatar,
  pin: fields.pin,
});

const preferences = z
  .object({
    locale: fields.locale,
    reminderTime: fields.timeOfDay.nullable(),
    dailyTargetMin: fields.targetMin,
  })
  .partial();

const newChild = details.extend({
  ...preferences.shape,
  /** Says which date it is for the family, until the child's own device does. */
  utcOffsetMin: fields.utcOffsetMin.optional(),
});

// Strict, so that a field which cannot be changed is refused and not silently dropped.
const childChanges = z.strictObject({
  ...details.partial().shape,
  ...preferences.shape,
});

export const childrenApi = {
  add: {
    method: 'post',
    path: '/children',
    input: newChild,
    reply: childReply,
    creates: true,
  },
  read: { method: 'get', path: '/children/:id', reply: childReply },
  change: {
    method: 'patch',
    path: '/children/:id',
    input: childChanges,
    reply: childReply,
  },
  remove: { method: 'delete', path: '/children/:id' },
  regenerateCode: {
    method: 'post',
    path: '/children/:id/code',
    reply: z.object({ code: z.string() }),
  },
} as const satisfies Record<string, Endpoint>;

export type Child = z.infer<typeof childReply>;
export type NewChild = z.infer<typeof newChild>;
export type ChildChanges = z.infer<typeof childChanges>;

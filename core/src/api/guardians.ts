import { z } from 'zod';
import { withPassword } from './account';
import type { Endpoint } from './endpoint';
import { familiesApi } from './families';
import * as fields from './fields';

const listedGuardian = z.object({
  id: fields.id,
  displayName: z.string(),
  email: z.string(),
  role: fields.role,
});

const invitation = z.object({
  id: fields.id,
  email: z.string(),
  locale: fields.locale,
  /** `lapsed` after 7 days, or after too many wrong codes. */
  state: z.enum(['sending', 'sent', 'lapsed']),
  expiresAt: fields.instant.nullable(),
});

export const guardiansApi = {
  list: {
    method: 'get',
    path: '/guardians',
    reply: z.object({
      guardians: z.array(listedGuardian),
      invitations: z.array(invitation),
    }),
  },
  /** With the caller's own id, this is leaving. */
  remove: { method: 'delete', path: '/guardians/:id' },
  handOver: {
    method: 'post',
    path: '/guardians/:id/ownership',
    input: withPassword,
  },
  invite: {
    method: 'post',
    path: '/invitations',
    input: z.object({
      email: fields.email,
      locale: fields.locale.default('mn'),
    }),
  },
  cancelInvitation: { method: 'delete', path: '/invitations/:id' },
  join: {
    method: 'post',
    path: '/families/join',
    input: familiesApi.create.input
      .omit({ name: true })
      .extend({ code: fields.mailedCode }),
  },
  deleteFamily: {
    method: 'post',
    path: '/families/delete',
    input: withPassword,
  },
} as const satisfies Record<string, Endpoint>;

export type ListedGuardian = z.infer<typeof listedGuardian>;
export type Invitation = z.infer<typeof invitation>;

import { z } from 'zod';
import { childReply } from './children';
import type { Endpoint } from './endpoint';
import { familyReply } from './families';
import * as fields from './fields';

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
const deviceName = fields.name.optional();

const guardian = z.object({
  id: fields.id,
  familyId: fields.id.nullable(),
  role: fields.role,
  email: z.string(),
  emailConfirmed: z.boolean(),
  /** Takes the place of `email` once its code is entered. */
  pendingEmail: z.string().nullable(),
  displayName: z.string().nullable(),
  locale: fields.locale,
});

const profile = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('guardian'),
    guardian,
    family: familyReply.nullable(),
  }),
  z.object({ kind: z.literal('child'), child: childReply }),
]);

export const authApi = {
  signUp: {
    method: 'post',
    path: '/auth/signup',
    input: z.object({
      email: fields.email,
      password: fields.newPassword,
      locale: fields.locale.default('mn'),
      deviceName,
    }),
    reply: tokens,
    creates: true,
  },
  signIn: {
    method: 'post',
    path: '/auth/login',
    input: z.object({
      email: fields.email,
      password: fields.password,
      deviceName,
    }),
    reply: tokens,
  },
  signInChild: {
    method: 'post',
    path: '/auth/child',
    input: z.object({ code: fields.childCode, pin: fields.pin, deviceName }),
    reply: tokens,
  },
  refresh: {
    method: 'post',
    path: '/auth/refresh',
    input: z.object({ refreshToken: z.string() }),
    reply: tokens,
  },
  forgotPassword: {
    method: 'post',
    path: '/auth/forgot',
    input: z.object({
      email: fields.email,
      locale: fields.locale.default('mn'),
    }),
  },
  resetPassword: {
    method: 'post',
    path: '/auth/reset',
    input: z.object({
      email: fields.email,
      code: fields.mailedCode,
      password: fields.newPassword,
      deviceName,
    }),
    reply: tokens,
  },
  signOut: { method: 'post', path: '/auth/logout' },
  profile: { method: 'get', path: '/me', reply: profile },
} as const satisfies Record<string, Endpoint>;

export type Tokens = z.infer<typeof tokens>;
export type Guardian = z.infer<typeof guardian>;
export type Profile = z.infer<typeof profile>;

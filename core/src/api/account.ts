import { z } from 'zod';
import type { Endpoint } from './endpoint';
import * as fields from './fields';

/** For what a child holding a parent's phone must not be able to do. */
export const withPassword = z.object({ password: fields.password });

export const accountApi = {
  change: {
    method: 'patch',
    path: '/me',
    input: z
      .strictObject({ displayName: fields.name, locale: fields.locale })
      .partial(),
  },
  changeEmail: {
    method: 'put',
    path: '/me/email',
    input: withPassword.extend({ email: fields.email }),
  },
  resendEmailCode: { method: 'post', path: '/me/email/code' },
  cancelEmailChange: { method: 'delete', path: '/me/email/code' },
  confirmEmail: {
    method: 'post',
    path: '/me/email/confirm',
    input: z.object({ email: fields.email, code: fields.mailedCode }),
  },
  changePassword: {
    method: 'put',
    path: '/me/password',
    input: withPassword.extend({ newPassword: fields.newPassword }),
  },
  remove: { method: 'post', path: '/me/delete', input: withPassword },
} as const satisfies Record<string, Endpoint>;

import { avatars, fields } from '@unaga/core';
import type { z } from 'zod';

/** The rules that these fields apply after normalizing their input, which JSON Schema generation cannot see. */
export const fieldRules = new Map<
  z.core.$ZodType,
  z.core.JSONSchema.BaseSchema
>([
  [fields.name, { minLength: 1, maxLength: 40 }],
  [fields.nickname, { minLength: 1, maxLength: 20 }],
  [fields.email, { format: 'email' }],
  [fields.password, { maxLength: 128 }],
  [fields.newPassword, { minLength: 8, maxLength: 128 }],
  [fields.typedDate, { format: 'date' }],
  [fields.timeOfDay, { examples: ['18:00'] }],
  [fields.avatar, { enum: [...avatars] }],
]);

import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_CHARACTERS = 9;
const WEAK_SECRET_PATTERNS = [
  // The same eight characters twice.
  /(.{8}).*\1/,
  /12345678|abcdefgh|qwertyui/i,
  /change.?me|change.?this|replace|example|placeholder|development|password|your.*secret/i,
];
const SECRET_HINT = `Set it to at least ${MIN_SECRET_LENGTH} random characters, not an example or a pattern: openssl rand -base64 48`;

const isStrongSecret = (secret: string) =>
  secret.length >= MIN_SECRET_LENGTH &&
  new Set(secret).size >= MIN_DISTINCT_CHARACTERS &&
  !WEAK_SECRET_PATTERNS.some(pattern => pattern.test(secret));

const createIntegerSchema = (min: number, max: number) =>
  z.coerce
    .number(`Set it to an integer from ${min} to ${max}.`)
    .int()
    .min(min)
    .max(max);

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('Set it to a URL such as postgres://user:password@host:5432/unaga.')
    .regex(/^postgres(ql)?:\/\//),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  TOKEN_SECRET: z.string(SECRET_HINT).refine(isStrongSecret, SECRET_HINT),
  SMTP_URL: z
    .url({
      error: 'Set it to a mail server, such as smtps://user:password@host:465.',
      abort: true,
    })
    .regex(/^smtps?:\/\/./),
  MAIL_FROM: z
    .string('Set it to a sender, such as Unaga <hello@example.com>.')
    .includes('@'),
  LISTEN_ADDRESS: z
    .union([z.ipv4(), z.ipv6()], 'Set it to an IP address, such as 127.0.0.1.')
    .optional(),
  PROXY_HOPS: createIntegerSchema(0, 10).default(0),
  REQUESTS_PER_MINUTE: createIntegerSchema(1, 1e9).default(600),
  CONNECTIONS_PER_MINUTE: createIntegerSchema(1, 1e9).default(1200),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

/** An empty variable counts as unset. Error messages name each variable and never quote its value. */
export const parseSettings = (environment: NodeJS.ProcessEnv) =>
  settingsSchema.safeParse(pickBy(environment, value => value?.trim() !== ''));

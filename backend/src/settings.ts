import { z } from 'zod';

const settings = z.object({
  DATABASE_URL: z
    .string('Set it to the address of a PostgreSQL database.')
    .min(1),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TOKEN_SECRET: z.string('Set it to at least 32 random characters.').min(32),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'Set it to a mail server, such as smtps://user:password@host:465.',
  }),
  MAIL_FROM: z
    .string('Set it to a sender, such as Unaga <hello@example.com>.')
    .includes('@'),
  PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

export function readSettings(environment: NodeJS.ProcessEnv) {
  const result = settings.safeParse(environment);
  if (!result.success) {
    console.error(
      `The server cannot start with these settings:\n${z.prettifyError(result.error)}`,
    );
    process.exit(1);
  }
  return result.data;
}

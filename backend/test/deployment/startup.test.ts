import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import { range } from 'es-toolkit';
import { parseSettings } from '../../src/settings';
import { setUpBuiltServers, TOKEN_SECRET } from '../support/builtServer';
import { createEmptyDatabase } from '../support/database';
import { startDatabaseProxy } from '../support/databaseProxy';

const { spawnServer, startServer, getDatabase } = setUpBuiltServers();
const exampleSettings = parse(readFileSync(`${__dirname}/../../.env.example`));
const validSettings = { ...exampleSettings, TOKEN_SECRET };

describe('settings', () => {
  it.each([
    ['TOKEN_SECRET', ''],
    ['TOKEN_SECRET', TOKEN_SECRET.slice(0, 31)],
    ['TOKEN_SECRET', 'x'.repeat(64)],
    ['TOKEN_SECRET', 'unaga-secret-2027-'.repeat(2)],
    ['TOKEN_SECRET', 'abcdefghijklmnopqrstuvwxyz012345'],
    ['TOKEN_SECRET', 'change-me-to-a-long-random-string'],
    ['TOKEN_SECRET', 'for development only, never for a real server'],
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'localhost:5432/unaga'],
    ['SMTP_URL', 'mail.example.com:465'],
    ['SMTP_URL', 'smtp://'],
    ['MAIL_FROM', 'Unaga'],
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['LISTEN_ADDRESS', 'everywhere'],
    ['PROXY_HOPS', 'true'],
    ['REQUESTS_PER_MINUTE', '0'],
    ['LOG_LEVEL', 'verbose'],
  ])('refuses %s=%s', (name, value) => {
    const { error } = parseSettings({ ...validSettings, [name]: value });
    expect(error.issues.map(({ path }) => path)).toEqual([[name]]);
  });

  it.each(['hex', 'base64'])('accepts 32 random bytes as %s', encoding => {
    const secret = randomBytes(32).toString(encoding);
    const { data } = parseSettings({ ...validSettings, TOKEN_SECRET: secret });
    expect(data.TOKEN_SECRET).toBe(secret);
  });

  it('gives an empty variable its default', () => {
    expect(parseSettings({ ...validSettings, PORT: '' }).data.PORT).toBe(3000);
  });
});

it('exits with every bad setting’s name and none of the values', async () => {
  const server = spawnServer({
    TOKEN_SECRET: 'hunter2',
    DATABASE_URL: 'unaga:hunter2@localhost',
  });

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toMatch(/DATABASE_URL.*TOKEN_SECRET/s);
  expect(server.getOutput()).not.toContain('hunter2');
});

it('exits with the cause when the database is unreachable', async () => {
  const proxy = await startDatabaseProxy(getDatabase().url);
  await proxy.close();

  const server = spawnServer({ DATABASE_URL: proxy.url });

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toMatch(/ECONNREFUSED.*startup failed/);
});

it('migrates an empty database once when four processes start together', async () => {
  const database = await createEmptyDatabase();
  try {
    const servers = await Promise.all(
      range(4).map(() => startServer({ DATABASE_URL: database.url })),
    );

    for (const { api } of servers) {
      await api.confirmAddress(await api.signUp());
    }
    expect(await database.sql('SELECT name FROM migrations')).toHaveLength(
      readdirSync(`${__dirname}/../../migrations`).length,
    );
    for (const server of servers) {
      expect(await server.stop()).toBe(0);
      expect(server.getOutput()).not.toMatch(/"level":[4-6]0/);
    }
  } finally {
    await database.drop();
  }
});

import { apiClient } from './client';
import { startTestBackend } from './server';

/** Thursday noon in Ulaanbaatar. */
export const START = new Date('2027-03-11T04:00:00Z');

/** Gives a test file a server of its own, whose clock stands at START until a test moves it. */
export function testApi() {
  let backend;
  let time;
  const now = () => time;

  beforeAll(async () => {
    time = START;
    backend = await startTestBackend({ now });
  });
  beforeEach(() => {
    time = START;
  });
  afterAll(() => backend.stop());

  return {
    ...apiClient(
      () => backend.url,
      now,
      () => backend.inbox.mails,
    ),
    url: () => backend.url,
    backend: () => backend,
    databaseUrl: () => backend.databaseUrl,
    now,
    wait: ms => (time = new Date(time.getTime() + ms)),
    sql: async (text, ...values) =>
      (await backend.pool.query(text, values)).rows,
  };
}

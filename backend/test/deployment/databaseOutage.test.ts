import { orderCode } from '../../src/db/emailCodes';
import { inTransaction } from '../../src/db/pool';
import { setUpBuiltServers } from '../support/builtServer';
import { newAddress, PASSWORD } from '../support/client';
import { waitForBlockedQuery, waitUntil } from '../support/database';
import { startDatabaseProxy } from '../support/databaseProxy';
import { openSocket } from '../support/sockets';

const { startServer, getDatabase } = setUpBuiltServers();
let proxy, server, parent, child;

const waitForSocket = member => waitUntil(() => openSocket(server.url, member));

beforeEach(async () => {
  proxy = await startDatabaseProxy(getDatabase().url);
  server = await startServer({ DATABASE_URL: proxy.url });
  ({ parent, child } = await server.api.family());
  await server.api.confirmAddress(parent);
});
afterEach(() => proxy.close());

it('answers 503 with Retry-After during an outage, and 200 after it', async () => {
  const { email, refreshToken } = parent;
  const sendRequests = async () => {
    const responses = await Promise.all([
      server.api.call('GET /health'),
      server.api.call('POST /auth/login', {
        body: { email, password: PASSWORD },
      }),
      server.api.call('POST /auth/refresh', { body: { refreshToken } }),
      parent.call('GET /dashboard'),
    ]);
    return responses.map(({ status, headers }) => [
      status,
      headers.get('Retry-After'),
    ]);
  };

  await proxy.close();
  expect(await sendRequests()).toEqual(Array(4).fill([503, '5']));

  await proxy.reopen();
  expect(await sendRequests()).toEqual(Array(4).fill([200, null]));
});

it('rolls back a transaction that the outage interrupts', async () => {
  const { pool, sql } = getDatabase();
  const path = `/children/${child.id}`;

  const { status } = await inTransaction(pool, async db => {
    await db.query('SELECT FROM children WHERE id = $1 FOR UPDATE', [child.id]);
    const response = parent.call(`PATCH ${path}`, { nickname: 'Ану' });
    await waitForBlockedQuery(sql);
    await proxy.close();
    return response;
  });
  await proxy.reopen();

  expect(status).toBe(503);
  expect((await parent.must(`GET ${path}`)).nickname).toBe(child.nickname);
});

it('refuses sockets during an outage without signing them out', async () => {
  await proxy.close();

  await expect(openSocket(server.url, parent)).rejects.toMatchObject({
    data: { code: 'server_fault', retryAfterMs: 5000 },
  });
  await proxy.reopen();
});

it('closes and does not readmit a socket that was revoked during the outage', async () => {
  const device = await server.api.childDevice(child);
  const socket = await openSocket(server.url, device);
  const otherServer = await startServer();

  await proxy.close();
  await otherServer.api
    .signedIn(parent)
    .must(`POST /children/${child.id}/code`);
  await proxy.reopen();
  await waitForSocket(parent);

  expect(await socket.closed).toBe('io server disconnect');
  await expect(openSocket(server.url, device)).rejects.toMatchObject({
    data: { code: 'signed_out' },
  });
});

it('receives another process’s messages and revocations again after the outage', async () => {
  const device = await server.api.childDevice(child);
  await proxy.close();
  const otherServer = await startServer();
  await proxy.reopen();
  const childSocket = await waitForSocket(device);
  const parentSocket = await openSocket(otherServer.url, parent);

  await parentSocket.say('Сайн уу?');
  await childSocket.hears('Сайн уу?');
  await otherServer.api
    .signedIn(parent)
    .must(`POST /children/${child.id}/code`);

  expect(await childSocket.closed).toBe('io server disconnect');
});

it('runs a job that was queued during the outage', async () => {
  const { guardian } = await parent.must('GET /me');
  const email = newAddress();

  await proxy.close();
  await waitUntil(() =>
    expect(server.getOutput()).toContain('job runner not restarted'),
  );
  await orderCode(
    getDatabase().pool,
    { purpose: 'confirm', guardianId: guardian.id, email, locale: 'en' },
    new Date(),
  );
  await proxy.reopen();

  expect(await server.api.mailedCode(email, /^Confirm/)).toMatch(
    /^\d{4} \d{4}$/,
  );
});

it('runs a job again when the outage interrupts it', async () => {
  const { pool, sql } = getDatabase();
  const { guardian } = await parent.must('GET /me');
  const email = newAddress();
  const [{ id }] = await sql(
    `INSERT INTO email_codes (purpose, guardian_id, email, locale, created_at)
     VALUES ('confirm', $1, $2, 'en', now()) RETURNING id`,
    guardian.id,
    email,
  );

  await inTransaction(pool, async db => {
    await db.query('SELECT FROM email_codes WHERE id = $1 FOR UPDATE', [id]);
    await sql(`SELECT FROM graphile_worker.add_job('mail_code', $1)`, { id });
    await waitForBlockedQuery(sql);
    await proxy.close();
  });
  await waitUntil(() =>
    expect(server.getOutput()).toContain('job runner not restarted'),
  );
  await proxy.reopen();

  expect(await server.api.mailedCode(email, /^Confirm/)).toMatch(
    /^\d{4} \d{4}$/,
  );
});

it('exits with 0 on SIGTERM during an outage', async () => {
  await proxy.close();

  expect(await server.stop()).toBe(0);
});

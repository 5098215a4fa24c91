import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { inTransaction } from '../../src/db/pool';
import { setUpBuiltServers } from '../support/builtServer';
import { waitForBlockedQuery, waitUntil } from '../support/database';
import { openSocket } from '../support/sockets';

const { startServer, getDatabase } = setUpBuiltServers();

it('finishes an in-flight request on SIGTERM, refuses new ones and exits with 0', async () => {
  const { api, stop, exitCode } = await startServer();
  const { parent, child } = await api.family();
  const { pool, sql } = getDatabase();
  let response;

  await inTransaction(pool, async db => {
    await db.query('SELECT FROM children WHERE id = $1 FOR UPDATE', [child.id]);
    response = parent.call(`PATCH /children/${child.id}`, { nickname: 'Ану' });
    await waitForBlockedQuery(sql);
    stop('SIGTERM');
    await waitUntil(() => expect(api.call('GET /health')).rejects.toThrow());
    // A repeated signal must not interrupt the drain.
    stop('SIGTERM');
  });

  expect(await response).toMatchObject({
    status: 200,
    body: { nickname: 'Ану' },
  });
  expect(await exitCode).toBe(0);
});

it('closes an idle keep-alive connection', async () => {
  const { url, stop } = await startServer();
  const agent = new Agent({ keepAlive: true });
  const [response] = await once(
    request(`${url}/health`, { agent }).end(),
    'response',
  );
  const closed = once(response.socket, 'close');
  await once(response.resume(), 'end');

  expect(await stop()).toBe(0);
  const [hadError] = await closed;
  expect(hadError).toBe(false);
});

it('closes sockets with a reason that makes clients reconnect', async () => {
  const { api, url, stop } = await startServer();
  const socket = await openSocket(url, await api.signUp());

  expect(await stop('SIGINT')).toBe(0);
  expect(await socket.closed).toBe('transport close');
});

it('drops a client that never finishes its request, and still exits with 0', async () => {
  const { url, stop } = await startServer();
  const stalledRequest = request(`${url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(stalledRequest, 'continue');
  const failure = once(stalledRequest, 'error');

  expect(await stop()).toBe(0);
  expect(await failure).toMatchObject([{ code: 'ECONNRESET' }]);
});

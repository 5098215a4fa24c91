import { range } from 'es-toolkit';
import { setUpBuiltServers } from '../support/builtServer';
import { newAddress } from '../support/client';
import { openSocket } from '../support/sockets';

const { startServer } = setUpBuiltServers();
const NETWORK_LIMIT = 60;

const isRequestAccepted = async ({ api }, headers) =>
  (
    await api.call('POST /auth/forgot', {
      body: { email: newAddress() },
      headers,
    })
  ).status === 204;

const isSocketAccepted = ({ url }, headers, { accessToken }) =>
  openSocket(url, { accessToken, headers }).then(
    () => true,
    ({ data }) => data.code !== 'too_many_tries',
  );

describe('one more than a limit by network, across two processes', () => {
  // These addresses are only header text: every connection goes to the test's own servers.
  it.each([
    {
      name: 'ignores X-Forwarded-For without a proxy',
      hops: 0,
      header: '192.0.2.N',
      refusedCount: 1,
    },
    {
      name: 'counts each client apart behind a proxy',
      hops: 1,
      header: '192.0.2.N',
      refusedCount: 0,
    },
    {
      name: 'ignores entries that the client wrote',
      hops: 2,
      header: '192.0.2.N, 198.51.100.7, 203.0.113.N',
      refusedCount: 1,
    },
    {
      name: 'counts an IPv6 /64 as one client',
      hops: 1,
      header: '2001:db8::N',
      refusedCount: 1,
    },
  ])('$name', async ({ hops, header, refusedCount }) => {
    const settings = {
      PROXY_HOPS: hops,
      CONNECTIONS_PER_MINUTE: NETWORK_LIMIT,
    };
    const servers = await Promise.all([
      startServer(settings),
      startServer(settings),
    ]);
    const member = await servers[0].api.signUp();

    async function countRefusals(isAccepted) {
      const results = await Promise.all(
        range(NETWORK_LIMIT + 1).map(index =>
          isAccepted(
            servers[index % 2],
            { 'X-Forwarded-For': header.replaceAll('N', index) },
            member,
          ),
        ),
      );
      return results.filter(accepted => !accepted).length;
    }

    expect(await countRefusals(isRequestAccepted)).toBe(refusedCount);
    expect(await countRefusals(isSocketAccepted)).toBe(refusedCount);
  });
});

describe('a sign-in that has reached REQUESTS_PER_MINUTE', () => {
  let server, parent;
  beforeEach(async () => {
    server = await startServer({ REQUESTS_PER_MINUTE: 5 });
    parent = await server.api.signUp();
    await Promise.all(range(5).map(() => parent.must('GET /me')));
  });

  it('is told when to retry, over HTTP and on a socket', async () => {
    const { status, headers } = await parent.call('GET /me');

    expect(status).toBe(429);
    expect(range(1, 61)).toContain(Number(headers.get('Retry-After')));
    await expect(openSocket(server.url, parent)).rejects.toMatchObject({
      data: { code: 'too_many_tries', retryAfterMs: expect.any(Number) },
    });
  });

  it('does not limit the same guardian’s other device', async () => {
    const otherDevice = await server.api.signIn(parent.email);

    expect((await otherDevice.call('GET /me')).status).toBe(200);
  });
});

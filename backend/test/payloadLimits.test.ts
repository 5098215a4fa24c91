import { gzipSync } from 'node:zlib';
import { testApi } from './support/api';
import { testSockets } from './support/sockets';

const api = testApi();
const connect = testSockets(api.url);

/** The token is wrong, so a body that is within the limits is answered with 401. */
const createBody = (extra = 'null') =>
  `{"refreshToken":"wrong","extra":${extra}}`;
const createBodyOfSize = byteCount => createBody().padEnd(byteCount);
const createBodyOfDepth = depth =>
  createBody('['.repeat(depth - 1) + ']'.repeat(depth - 1));
const createBodyWithArray = length =>
  createBody(JSON.stringify(Array(length).fill(0)));

it.each([
  ['128 KiB', 401, createBodyOfSize(128 * 1024)],
  ['128 KiB and a byte', 413, createBodyOfSize(128 * 1024 + 1)],
  ['10 levels', 401, createBodyOfDepth(10)],
  ['11 levels', 400, createBodyOfDepth(11)],
  ['60,000 levels', 400, createBodyOfDepth(60_000)],
  ['1,000 array entries', 401, createBodyWithArray(1000)],
  ['1,001 array entries', 400, createBodyWithArray(1001)],
])('answers a body of %s with %i', async (_, status, body) => {
  expect((await api.call('POST /auth/refresh', { body })).status).toBe(status);
});

it('applies the size limit after decompression', async () => {
  const response = await fetch(`${api.url()}/auth/refresh`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    body: gzipSync(createBodyOfSize(10_000_000)),
  });

  expect(response.status).toBe(413);
  expect(await response.json()).toMatchObject({ error: { code: 'too_large' } });
});

it('closes a socket that sends a packet over 128 KiB', async () => {
  const socket = await connect((await api.family()).parent);

  socket.emit('message:send', { body: 'x'.repeat(128 * 1024) });

  expect(await socket.closed).toBe('transport close');
});

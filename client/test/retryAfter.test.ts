import { once } from 'node:events';
import { createServer } from 'node:http';
import { authApi, MINUTE_MS } from '@unaga/core';
import { createHttp } from '../src/api/http';
import { createRetryingTask } from '../src/lib/retryingTask';

const errorBody = JSON.stringify({
  error: { code: 'too_many_tries', message: 'Too many tries.' },
});

describe.each([
  {
    form: 'seconds from the server',
    headers: { 'Retry-After': '600' },
    body: errorBody,
    expectedDelayMs: 10 * MINUTE_MS,
  },
  {
    form: 'a date from a proxy',
    headers: {
      Date: 'Thu, 11 Mar 2027 04:00:00 GMT',
      'Retry-After': 'Thu, 11 Mar 2027 04:02:00 GMT',
    },
    body: '<h1>Too Many Requests</h1>',
    expectedDelayMs: 2 * MINUTE_MS,
  },
  {
    form: 'more than the one-hour maximum',
    headers: { 'Retry-After': '99999999999' },
    body: errorBody,
    expectedDelayMs: 60 * MINUTE_MS,
  },
])('Retry-After as $form', ({ headers, body, expectedDelayMs }) => {
  let server, sendRequest, sync;

  beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
    server = createServer((_request, response) =>
      response.writeHead(429, headers).end(body),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const send = createHttp(`http://127.0.0.1:${server.address().port}`);
    sendRequest = jest.fn(() => send(authApi.profile, {}));
    sync = createRetryingTask(sendRequest);
    await expect(sync.run()).rejects.toThrow();
  });

  afterEach(() => {
    sync.stop();
    server.close().closeAllConnections();
    jest.useRealTimers();
  });

  it('sends nothing during the delay, even on demand', async () => {
    await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
    sync.request();
    await expect(sync.run()).rejects.toThrow();

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it('retries when the delay ends', async () => {
    await jest.advanceTimersByTimeAsync(expectedDelayMs);

    expect(sendRequest).toHaveBeenCalledTimes(2);
  });
});

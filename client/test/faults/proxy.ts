import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { ownNetwork } from '../../../backend/test/support/client';

/** Not every WebSocket frame gets a reply, so the wait for one is bounded. */
const FRAME_REPLY_TIMEOUT_MS = 300;

const createHtmlReply = status => ({
  status,
  headers: { 'content-type': 'text/html' },
  body: '<h1>Sign in to the Wi-Fi</h1>',
});

const createErrorReply = (status, code, headers = {}) => ({
  status,
  headers: { 'content-type': 'application/json', ...headers },
  body: JSON.stringify({ error: { code, message: code } }),
});

const cannedReplies = {
  captivePortal: createHtmlReply(200),
  badGateway: createHtmlReply(502),
  serverError: createErrorReply(500, 'server_fault'),
  rateLimit: createErrorReply(429, 'too_many_tries', { 'retry-after': '20' }),
};

export const networkFaults = [
  'dropRequest',
  'loseReply',
  'repeatRequest',
  'delayRequest',
  'delayReply',
  ...Object.keys(cannedReplies),
];

/**
 * Relays HTTP and WebSocket traffic to the test's server. Each link has its own URL prefix,
 * and its `network` names the fault for each request or frame.
 */
export async function startFaultProxy(getServerUrl, onFault) {
  const links = [];
  const tunnels = new Set();
  let delayedDeliveries = [];
  let pendingRequestCount = 0;
  let eventCount = 0;

  function resolveLink({ url }) {
    const [, index, path] = url.match(/^\/(\d+)(.*)/);
    return { link: links[Number(index)], path };
  }

  function chooseFault(link, path) {
    eventCount += 1;
    if (!link.isOpen || !getServerUrl()) {
      return 'dropRequest';
    }
    const fault = link.network.chooseFault(path);
    if (fault) {
      onFault(fault);
    }
    return fault;
  }

  const waitForRelease = () =>
    new Promise(release => delayedDeliveries.push(release));

  /** Resolves to null if the server does not reply. */
  async function forwardRequest(request, body) {
    const { link, path } = resolveLink(request);
    if (!getServerUrl() || link.network.isExpired(path, body)) {
      return null;
    }
    pendingRequestCount += 1;
    try {
      const upstream = sendRequest(new URL(path, getServerUrl()), {
        method: request.method,
        headers: { ...request.headers, ...link.headers },
      });
      const [reply] = await once(
        upstream.on('error', noop).end(body),
        'response',
      );
      const { statusCode: status, headers } = reply;
      if (status === 401) {
        onFault('expiredToken');
      }
      return { status, headers, body: await buffer(reply) };
    } catch {
      return null;
    } finally {
      pendingRequestCount -= 1;
      eventCount += 1;
    }
  }

  async function produceReply(request) {
    const { link, path } = resolveLink(request);
    const body = await buffer(request);
    const forward = () => forwardRequest(request, body);
    const fault = chooseFault(link, path);
    switch (fault) {
      case null:
        return forward();
      case 'dropRequest':
        return null;
      case 'loseReply':
        await forward();
        return null;
      case 'repeatRequest':
        // One copy races the original, and another arrives after later requests.
        void waitForRelease().then(forward);
        return (await Promise.all([forward(), forward()]))[1];
      case 'delayRequest':
        return waitForRelease().then(forward);
      case 'delayReply':
        return (await Promise.all([forward(), waitForRelease()]))[0];
      default:
        return cannedReplies[fault];
    }
  }

  async function relayRequest(request, response) {
    const reply = await produceReply(request).catch(() => null);
    if (reply && resolveLink(request).link.isOpen) {
      response.writeHead(reply.status, reply.headers).end(reply.body);
    } else {
      response.destroy();
    }
  }

  function relayWebSocket(request, client) {
    const { link, path } = resolveLink(request);
    client.on('error', noop);
    const handshakeFault = chooseFault(link, path);
    if (handshakeFault === 'dropRequest') {
      return client.destroy();
    }
    if (handshakeFault in cannedReplies) {
      const { status, body } = cannedReplies[handshakeFault];
      return client.end(`HTTP/1.1 ${status} Fault\r\n\r\n${body}`);
    }

    const upstream = connect({
      host: '127.0.0.1',
      port: Number(new URL(getServerUrl()).port),
      noDelay: true,
    }).on('error', noop);
    const tunnel = { link, replyDeadline: 0, close: closeTunnel };
    tunnels.add(tunnel);

    function closeTunnel() {
      eventCount += 1;
      tunnels.delete(tunnel);
      client.destroy();
      upstream.end();
    }

    function sendUpstream(data) {
      tunnel.replyDeadline = performance.now() + FRAME_REPLY_TIMEOUT_MS;
      upstream.write(data);
    }

    // TCP keeps each direction in order, so a delayed frame also delays those behind it.
    let outbound = Promise.resolve();
    let inbound = Promise.resolve();

    client.on('data', data => {
      const fault = chooseFault(link, path);
      if (fault === 'dropRequest' || fault in cannedReplies) {
        return closeTunnel();
      }
      const copies = fault === 'repeatRequest' ? [data, data] : [data];
      outbound = Promise.all([
        outbound,
        fault === 'delayRequest' && waitForRelease(),
      ]).then(() => copies.forEach(sendUpstream));
    });
    upstream.on('data', data => {
      tunnel.replyDeadline = 0;
      const fault = chooseFault(link, path);
      if (fault === 'dropRequest' || fault === 'loseReply') {
        return closeTunnel();
      }
      inbound = Promise.all([
        inbound,
        fault === 'delayReply' && waitForRelease(),
      ]).then(() => client.write(data));
    });
    client.on('end', () => outbound.then(closeTunnel));
    upstream.on('close', closeTunnel);

    const headerLines = Object.entries({ ...request.headers, ...link.headers })
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('');
    sendUpstream(`GET ${path} HTTP/1.1\r\n${headerLines}\r\n`);
  }

  const isAwaitingServer = () =>
    pendingRequestCount > 0 ||
    [...tunnels].some(({ replyDeadline }) => replyDeadline > performance.now());

  async function waitUntilIdle() {
    let previousCount;
    do {
      previousCount = eventCount;
      await setTimeout(1);
      // A new loopback connection takes a few turns of the event loop to arrive.
      for (let turn = 0; turn < 5; turn++) {
        await setImmediate();
      }
    } while (eventCount !== previousCount || isAwaitingServer());
  }

  const server = createServer(relayRequest).on('upgrade', relayWebSocket);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    waitUntilIdle,

    openLink(network) {
      const link = {
        isOpen: true,
        headers: ownNetwork(),
        network,
      };
      const index = links.push(link) - 1;
      return {
        url: `http://127.0.0.1:${server.address().port}/${index}`,
        close() {
          link.isOpen = false;
          [...tunnels]
            .filter(tunnel => tunnel.link === link)
            .forEach(tunnel => tunnel.close());
        },
      };
    },

    /** Delivers everything that was delayed, newest first. */
    async releaseDelayed() {
      const deliveries = delayedDeliveries.reverse();
      delayedDeliveries = [];
      for (const release of deliveries) {
        release();
        await waitUntilIdle();
      }
    },

    stop: () => server.close().closeAllConnections(),
  };
}

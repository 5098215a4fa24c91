import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';

/** A connection to a server on this computer, which misbehaves as `fault` says for each path. */
export async function startLine(serverUrl: () => string) {
  const line = { fault: _path => null };
  const proxy = createServer((request, response) => {
    const fault = line.fault(request.url);
    if (fault === 'down') {
      request.socket.destroy();
    } else if (typeof fault === 'number') {
      response
        .writeHead(fault, { 'Content-Type': 'text/html' })
        .end('<h1>Hotel Wi-Fi</h1>');
    } else {
      request.pipe(
        forward(
          serverUrl() + request.url,
          { method: request.method, headers: request.headers },
          reply => {
            if (fault === 'replyLost') {
              reply.resume();
              request.socket.destroy();
            } else {
              reply.pipe(response.writeHead(reply.statusCode, reply.headers));
            }
          },
        ).on('error', () => request.socket.destroy()),
      );
    }
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  return Object.assign(line, {
    url: `http://127.0.0.1:${proxy.address().port}`,
    stop: () => proxy.close().closeAllConnections(),
  });
}

import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';

/** A loopback TCP proxy to a test's database. Closing it looks to a client like a stopped PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user, password, database } = new Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set();
  const server = createServer(socket => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = server.address().port;
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');

  return {
    url: `postgres://${credentials}@127.0.0.1:${proxyPort}/${database}`,
    reopen: () => once(server.listen(proxyPort, '127.0.0.1'), 'listening'),
    close() {
      sockets.forEach(socket => socket.destroy());
      return once(server.close(), 'close');
    },
  };
}

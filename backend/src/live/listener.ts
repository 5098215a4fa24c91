import { EventEmitter } from 'node:events';
import { invariant, once } from 'es-toolkit';
import type { Pool, PoolClient, QueryConfig } from 'pg';

const HEARTBEAT_MS = 20_000;
const heartbeat = { text: 'SELECT 1', query_timeout: 10_000 } as QueryConfig;

/**
 * Receives the triggers' notifications on the connection that the Socket.IO adapter acquires, and reacquires after a loss.
 * On one connection, a revocation always arrives before a message that was sent after it.
 */
export function createListener(pool: Pool) {
  const events = new EventEmitter<{
    listening: [];
    lost: [];
    notification: [channel: string, payload: string];
  }>();
  // The adapter reconnects twice when a connection ends during its own LISTEN.
  const listeningClients = new Set<PoolClient>();
  let isStopped = false;

  async function connect() {
    const client = await pool.connect();
    const { release } = client;
    // Without a heartbeat, a half-open connection looks the same as an idle one.
    const timer = setInterval(
      () => client.query(heartbeat).catch(destroyClient),
      HEARTBEAT_MS,
    );
    const destroyClient = once(() => {
      clearInterval(timer);
      listeningClients.delete(client);
      release(true);
      events.emit('lost');
    });
    // The adapter never releases an ended connection, and releases an open one without UNLISTEN.
    client.release = destroyClient;
    client.on('end', destroyClient);
    client.on('notification', ({ channel, payload = '' }) =>
      events.emit('notification', channel, payload),
    );

    try {
      await client.query("SET application_name = 'unaga live'");
      await client.query(
        'LISTEN access_changed; LISTEN members_changed; LISTEN sharing_ended',
      );
      invariant(!isStopped, 'The listener was stopped while connecting.');
    } catch (error) {
      destroyClient();
      throw error;
    }
    listeningClients.add(client);
    events.emit('listening');
    return client;
  }

  return {
    events,
    adapterPool: { connect, query: pool.query.bind(pool) } as Pool,
    isListening: () => listeningClients.size > 0,
    stop() {
      isStopped = true;
      listeningClients.forEach(client => client.release());
    },
  };
}

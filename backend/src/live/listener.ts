import { EventEmitter } from 'node:events';
import { once } from 'es-toolkit';
import type { Pool, QueryConfig } from 'pg';

const HEARTBEAT_MS = 20_000;
const heartbeat = { text: 'SELECT 1', query_timeout: 10_000 } as QueryConfig;

/**
 * Hears the database's triggers on the connection that the Socket.IO adapter takes, and takes again after a loss.
 * On one connection, a revocation always arrives before a message that was sent after it.
 */
export function createListener(pool: Pool) {
  const events = new EventEmitter<{
    listening: [];
    lost: [];
    notification: [channel: string, payload: string];
  }>();
  let hangUp: (() => void) | null = null;

  async function connect() {
    const client = await pool.connect();
    const { release } = client;
    // A connection that died silently would look like one with no news.
    const timer = setInterval(
      () => client.query(heartbeat).catch(discard),
      HEARTBEAT_MS,
    );
    const discard = once(() => {
      clearInterval(timer);
      hangUp = null;
      release(true);
      events.emit('lost');
    });
    // The adapter never gives a dead connection back, and gives a live one back still listening.
    client.release = discard;
    client.on('end', discard);
    client.on('notification', ({ channel, payload = '' }) =>
      events.emit('notification', channel, payload),
    );

    try {
      await client.query("SET application_name = 'unaga live'");
      await client.query(
        'LISTEN access_changed; LISTEN members_changed; LISTEN sharing_ended',
      );
    } catch (error) {
      discard();
      throw error;
    }
    hangUp = discard;
    events.emit('listening');
    return client;
  }

  return {
    events,
    adapterPool: { connect, query: pool.query.bind(pool) } as Pool,
    isListening: () => hangUp !== null,
    stop: () => hangUp?.(),
  };
}

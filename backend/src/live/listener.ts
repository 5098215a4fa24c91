import { EventEmitter } from 'node:events';
import { invariant, once } from 'es-toolkit';
import type { Pool, QueryConfig } from 'pg';

const APP_CHANNELS = [
  'access_changed',
  'data_changed',
  'members_changed',
  'sharing_ended',
];
const HEARTBEAT_MS = 20_000;
const heartbeat = { text: 'SELECT 1', query_timeout: 10_000 } as QueryConfig;

/**
 * Receives the app's notifications on the connection that the Socket.IO adapter acquires, and reacquires after a loss.
 * On one connection, a revocation always arrives before a message that was sent after it.
 */
export function createListener(pool: Pool) {
  const events = new EventEmitter<{
    listening: [];
    lost: [];
    notification: [channel: string, payload: string];
  }>();
  // The adapter reconnects twice when a connection ends during its own LISTEN.
  const listeningClients = new Set<{ release(): void }>();
  let isStopped = false;

  async function connect() {
    const client = await pool.connect();
    // Without a heartbeat, a half-open connection looks the same as an idle one.
    const timer = setInterval(
      () => client.query(heartbeat).catch(destroyClient),
      HEARTBEAT_MS,
    );
    const destroyClient = once(() => {
      clearInterval(timer);
      listeningClients.delete(adapterClient);
      client.release(true);
      events.emit('lost');
    });
    // The adapter parses every notification as its own, never releases an ended
    // connection, and releases an open one without UNLISTEN. It therefore gets a wrapper.
    const adapterClient = Object.assign(new EventEmitter(), {
      query: (text: string) => client.query(text),
      release: destroyClient,
    });
    client.on('end', () => {
      destroyClient();
      adapterClient.emit('end');
    });
    client.on('notification', ({ channel, payload = '' }) => {
      if (APP_CHANNELS.includes(channel)) {
        events.emit('notification', channel, payload);
      } else {
        adapterClient.emit('notification', { channel, payload });
      }
    });

    try {
      await client.query("SET application_name = 'unaga live'");
      await client.query(
        APP_CHANNELS.map(channel => `LISTEN ${channel}`).join('; '),
      );
      invariant(!isStopped, 'The listener was stopped while connecting.');
    } catch (error) {
      destroyClient();
      throw error;
    }
    listeningClients.add(adapterClient);
    events.emit('listening');
    return adapterClient;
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

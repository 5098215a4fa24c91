import { startRuntime } from '../../src/runtime';
import { testLocator } from './locator';
import { recordingPush } from './push';

/** Storage that outlives the app, and that a test can fill up or damage. */
export function memoryStorage() {
  const storage = {
    entries: new Map(),
    full: false,
    keys: async () => [...storage.entries.keys()],
    read: async keys =>
      Object.fromEntries(
        keys.map(key => [key, storage.entries.get(key) ?? null]),
      ),
    async write(entries) {
      if (storage.full) {
        throw new Error('database or disk is full');
      }
      Object.entries(entries).forEach(([key, value]) =>
        storage.entries.set(key, value),
      );
    },
    remove: async keys => keys.forEach(key => storage.entries.delete(key)),
  };
  return storage;
}

/** Runs the app without its screens. */
export function testPhone(apiUrl, now) {
  const secrets = new Map();
  const wakeTasks = new Set();
  const phone = {
    storage: memoryStorage(),
    secrets,
    push: recordingPush(now),
    app: null,
    locator: testLocator(now),
    inFront: true,
    /** What the system does every 15 minutes in the background. */
    wake: () => Promise.allSettled([...wakeTasks].map(task => task())),
    /** Kills the app if it is running, and opens it. */
    async launch() {
      phone.app?.stop();
      phone.app = await startRuntime(phone.device);
    },
  };
  phone.device = {
    apiUrl,
    name: 'Test phone',
    locale: 'en',
    clock: { now, monotonic: () => performance.now() },
    storage: phone.storage,
    push: phone.push,
    secrets: {
      read: async name => secrets.get(name) ?? null,
      write: async (name, secret) => secrets.set(name, secret),
      remove: async name => secrets.delete(name),
    },
    locator: phone.locator,
    background: {
      isInFront: () => phone.inFront,
      onWake(task) {
        wakeTasks.add(task);
        return () => wakeTasks.delete(task);
      },
    },
    network: { onChange: () => () => {} },
  };
  return phone;
}

import type { KeyValueStorage } from '../device/types';
import { createRetryingTask } from '../lib/retryingTask';

/**
 * Wraps `disk` so that a failed write or removal stays in memory and is retried, and reads already reflect it.
 * `write` and `remove` reject if their first flush fails. `onFlush` receives the outcome of every flush.
 */
export async function openBufferedStorage(
  disk: KeyValueStorage,
  onFlush: (outcome: { failed: boolean }) => void,
) {
  const knownKeys = new Set(await disk.keys());
  const pendingWrites = new Map<string, string>();
  const pendingRemovals: string[] = [];

  async function flushPending() {
    // Removals go first: they free space, and must not delete a later write of the same key.
    while (pendingRemovals.length > 0) {
      const keys = [...pendingRemovals];
      await disk.remove(keys);
      pendingRemovals.splice(0, keys.length);
    }

    const entries = [...pendingWrites];
    if (entries.length > 0) {
      await disk.write(Object.fromEntries(entries));
      entries
        .filter(([key, text]) => pendingWrites.get(key) === text)
        .forEach(([key]) => pendingWrites.delete(key));
    }
  }

  const flush = createRetryingTask(async () => {
    try {
      await flushPending();
    } catch (error) {
      onFlush({ failed: true });
      throw error;
    }
    onFlush({ failed: false });
  });

  const storage: KeyValueStorage = {
    keys: async () => [...knownKeys],
    async read(keys) {
      const buffered = keys.map(key => [key, pendingWrites.get(key) ?? null]);
      const diskKeys = keys.filter(
        key => knownKeys.has(key) && !pendingWrites.has(key),
      );
      return {
        ...Object.fromEntries(buffered),
        ...(await disk.read(diskKeys)),
      };
    },
    write(entries) {
      for (const [key, text] of Object.entries(entries)) {
        knownKeys.add(key);
        pendingWrites.set(key, text);
      }
      return flush.run();
    },
    remove(keys) {
      for (const key of keys) {
        knownKeys.delete(key);
        pendingWrites.delete(key);
        pendingRemovals.push(key);
      }
      return flush.run();
    },
  };

  return { ...storage, requestFlush: flush.request, stop: flush.stop };
}

/** For changes to buffered storage, which reports and retries a failure by itself. */
export async function settleChanges(...changes: Promise<unknown>[]) {
  await Promise.allSettled(changes);
}

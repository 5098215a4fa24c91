import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit';
import type { KeyValueStorage } from '../types';

/** Before Android 12, SQLite takes at most 999 values in one statement. */
const KEYS_PER_CALL = 900;

const inBatches = <Result>(
  keys: string[],
  call: (batch: string[]) => Promise<Result>,
) => Promise.all(chunk(keys, KEYS_PER_CALL).map(call));

export const createStorage = (store: AsyncStorage): KeyValueStorage => ({
  keys: () => store.getAllKeys(),
  read: async keys =>
    Object.assign(
      {},
      ...(await inBatches(keys, batch => store.getMany(batch))),
    ),
  write: entries => store.setMany(entries),
  async remove(keys) {
    await inBatches(keys, batch => store.removeMany(batch));
  },
});

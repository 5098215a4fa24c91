import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { Mutex } from 'es-toolkit';
import type * as Keychain from 'react-native-keychain';
import type { SecretStore } from '../types';

const INSTALLED = 'installed';

/** `markers` must be a store that an uninstall deletes and the app never clears. */
export function createSecretStore(
  keychain: typeof Keychain,
  markers: AsyncStorage,
): SecretStore {
  const mutex = new Mutex();
  let checked = false;

  /** iOS keeps keychain items through an uninstall, and a new install must start signed out. */
  async function forgetEarlierInstall() {
    // A marker that cannot be read is not a missing one.
    const marker = await markers.getItem(INSTALLED).catch(() => INSTALLED);
    if (marker === null) {
      for (const service of await keychain.getAllGenericPasswordServices()) {
        await keychain.resetGenericPassword({ service });
      }
      await markers.setItem(INSTALLED, INSTALLED);
    }
  }

  /** A write deletes and then inserts, so a read between the two would look like a sign-out. */
  async function inTurn<Result>(access: () => Promise<Result>) {
    await mutex.acquire();
    try {
      if (!checked) {
        await forgetEarlierInstall();
        checked = true;
      }
      return await access();
    } finally {
      mutex.release();
    }
  }

  return {
    async read(service) {
      const item = await inTurn(() => keychain.getGenericPassword({ service }));
      return item ? item.password : null;
    },
    async write(service, secret) {
      await inTurn(() =>
        keychain.setGenericPassword(service, secret, {
          service,
          accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
        }),
      );
    },
    async remove(service) {
      await inTurn(() => keychain.resetGenericPassword({ service }));
    },
  };
}

import { delay, range } from 'es-toolkit';
import { createSecretStore } from '../../src/device/native/secrets';
import { createStorage } from '../../src/device/native/storage';

function asyncStorageDouble() {
  const rows = new Map();
  const bound = keys => {
    if (keys.length > 999) {
      throw new Error('too many SQL variables');
    }
    return keys;
  };
  return {
    getItem: jest.fn(async key => rows.get(key) ?? null),
    setItem: async (key, value) => rows.set(key, value),
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys =>
      Object.fromEntries(bound(keys).map(key => [key, rows.get(key) ?? null])),
    setMany: jest.fn(async entries =>
      Object.entries(entries).forEach(entry => rows.set(...entry)),
    ),
    removeMany: async keys => bound(keys).forEach(key => rows.delete(key)),
  };
}

/** As on iOS, a write deletes and then inserts. */
function keychainDouble() {
  const items = new Map();
  return {
    items,
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no prompt' },
    getAllGenericPasswordServices: jest.fn(async () => [...items.keys()]),
    getGenericPassword: jest.fn(
      async ({ service }) => items.get(service) ?? false,
    ),
    resetGenericPassword: async ({ service }) => items.delete(service),
    async setGenericPassword(_, password, options) {
      items.delete(options.service);
      await delay(1);
      items.set(options.service, { ...options, password });
    },
  };
}

describe('storage', () => {
  test('reads and removes more keys than SQLite takes at once', async () => {
    const storage = createStorage(asyncStorageDouble());
    const keys = range(2500).map(String);
    const entries = Object.fromEntries(keys.map(key => [key, `#${key}`]));
    await storage.write(entries);
    expect(await storage.read([...keys, 'absent'])).toEqual({
      ...entries,
      absent: null,
    });
    await storage.remove(keys.slice(1));
    expect(await storage.keys()).toEqual(['0']);
  });

  test('passes a failed write on', async () => {
    const store = asyncStorageDouble();
    store.setMany.mockRejectedValue(new Error('disk is full'));
    await expect(createStorage(store).write({ a: 'b' })).rejects.toThrow(
      'full',
    );
  });
});

describe('secrets', () => {
  let keychain;
  let markers;
  let secrets;

  beforeEach(async () => {
    keychain = keychainDouble();
    markers = asyncStorageDouble();
    secrets = createSecretStore(keychain, markers);
    await secrets.write('tokens', 'first');
  });

  test('stay on this device and need no fingerprint', () => {
    expect(keychain.items.get('tokens')).toEqual({
      service: 'tokens',
      password: 'first',
      accessible: 'this device only',
      storage: 'no prompt',
    });
  });

  test('last through a restart, until they are removed', async () => {
    const restarted = createSecretStore(keychain, markers);
    expect(await restarted.read('tokens')).toBe('first');
    await restarted.remove('tokens');
    expect(await restarted.read('tokens')).toBeNull();
  });

  test('are gone after a reinstall, even if the first wipe fails', async () => {
    const reinstalled = createSecretStore(keychain, asyncStorageDouble());
    keychain.getAllGenericPasswordServices.mockRejectedValueOnce(
      new Error('locked'),
    );
    await expect(reinstalled.read('tokens')).rejects.toThrow('locked');
    expect(await reinstalled.read('tokens')).toBeNull();
  });

  test('are kept when the install marker cannot be read', async () => {
    markers.getItem.mockRejectedValue(new Error('database is locked'));
    expect(await createSecretStore(keychain, markers).read('tokens')).toBe(
      'first',
    );
  });

  test('never read as absent in the middle of a write', async () => {
    void secrets.write('tokens', 'second');
    expect(await secrets.read('tokens')).toBe('second');
  });

  test('never read as absent because the keychain is locked', async () => {
    keychain.getGenericPassword.mockRejectedValueOnce(new Error('locked'));
    await expect(secrets.read('tokens')).rejects.toThrow('locked');
    expect(await secrets.read('tokens')).toBe('first');
  });
});

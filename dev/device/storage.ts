import type {
  KeyValueStorage,
  SecretStore,
} from '../../client/src/device/types';

/** Each named phone keeps its own part of the browser's storage. */
export function browserStorage(phone: string): KeyValueStorage {
  const prefix = `${phone}/`;
  return {
    keys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    read: async keys =>
      Object.fromEntries(
        keys.map(key => [key, localStorage.getItem(prefix + key)]),
      ),
    write: async entries =>
      Object.entries(entries).forEach(([key, value]) =>
        localStorage.setItem(prefix + key, value),
      ),
    remove: async keys =>
      keys.forEach(key => localStorage.removeItem(prefix + key)),
  };
}

export function browserSecrets(phone: string): SecretStore {
  const storage = browserStorage(`${phone}-secrets`);
  return {
    read: async name => (await storage.read([name]))[name],
    write: (name, secret) => storage.write({ [name]: secret }),
    remove: name => storage.remove([name]),
  };
}

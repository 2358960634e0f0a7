const KEY_PREFIX = "dev.secure.";

/** SecureStore for a browser: the keys of `storage` under a prefix. */
export function createFakeSecureStorage(storage) {
  return {
    getItem: (key) => storage.getItem(KEY_PREFIX + key),
    setItem: (key, value) => storage.setItem(KEY_PREFIX + key, value),
    removeItem: (key) => storage.removeItem(KEY_PREFIX + key),
  };
}

/** AsyncStorage in memory. `shouldFail(operation, key)` makes a "read" or a "write" reject. */
export function createFakeStorage() {
  const values = new Map();
  const storage = {
    values,
    shouldFail: () => false,
    getAllKeys: async () => [...values.keys()],
    getItem: (key) => run("read", key, () => values.get(key) ?? null),
    setItem: (key, value) => run("write", key, () => void values.set(key, value)),
    removeItem: (key) => run("write", key, () => void values.delete(key)),
    readData: (key) => JSON.parse(values.get(key) ?? "{}").data,
    writeData: (key, data) => values.set(key, JSON.stringify({ version: 1, data })),
  };
  async function run(operation, key, perform) {
    if (storage.shouldFail(operation, key)) throw new Error(`Cannot ${operation} ${key}`);
    return perform();
  }
  return storage;
}

import { storageFailed, storageSucceeded } from "./storageStatusSlice.js";
import { createStoredRecord } from "./storedRecord.js";

/**
 * Keeps parts of the Redux state and their storage keys in step.
 *
 * A binding is `{ key, schema, select, hydrate, isSecure }`. `select(state)` gives the data to store.
 * `hydrate(data)` gives an action that merges stored data into the state: it must not replace it,
 * because a key that could not be read at launch is read again before it is first written.
 * Only while the optional `isAuthoritative(state)` holds is an unreadable key written over.
 */
export function createPersistence({ store, reducer, services }) {
  const initialState = store.getState();
  const entries = new Map();

  /** Operations on one key run one at a time. */
  function enqueue(key, operation) {
    const entry = entries.get(key);
    const result = entry.queue.then(() => operation(entry));
    entry.queue = result.catch(() => {});
    return result;
  }

  async function loadEntry(entry) {
    if (entry.isLoaded) return;
    const data = await entry.record.read();
    entry.isLoaded = true;
    if (data === undefined) return;
    entry.storedJson = JSON.stringify(data);
    store.dispatch(entry.hydrate(data));
  }

  async function writeEntry(entry, state) {
    const data = entry.select(state);
    const json = JSON.stringify(data);
    if (json === entry.storedJson) return;
    await entry.record.write(data);
    entry.storedJson = json;
  }

  /** Never rejects: a failure is recorded in the storageStatus slice and retried by the next sync. */
  function sync(key) {
    return enqueue(key, async (entry) => {
      try {
        await loadEntry(entry).catch((error) => {
          if (!entry.isAuthoritative?.(store.getState())) throw error;
          entry.isLoaded = true;
        });
        await writeEntry(entry, store.getState());
        store.dispatch(storageSucceeded(key));
      } catch {
        store.dispatch(storageFailed(key));
      }
    });
  }

  store.subscribe(() => {
    for (const [key, entry] of entries) {
      const data = entry.select(store.getState());
      if (data !== entry.observedData) {
        entry.observedData = data;
        sync(key);
      }
    }
  });

  return {
    /** Starts to persist `binding`, and resolves when its first read has succeeded or failed. */
    bind(binding) {
      if (!entries.has(binding.key)) {
        const storage = binding.isSecure ? services.secureStorage : services.storage;
        entries.set(binding.key, {
          ...binding,
          record: createStoredRecord(storage, binding.key, binding.schema),
          queue: Promise.resolve(),
          isLoaded: false,
          observedData: binding.select(initialState),
          storedJson: JSON.stringify(binding.select(initialState)),
        });
      }
      return sync(binding.key);
    },

    /** Retries every read and write that has failed, and resolves when none is pending. */
    syncAll: () => Promise.all([...entries.keys()].map(sync)),

    /** Rejects if the key cannot be read. */
    load: ({ key }) => enqueue(key, loadEntry),

    /**
     * Stores the effect of `createAction(state)` and only then dispatches it. Resolves to false if
     * that returns null. Rejects, with the state unchanged, if the key cannot be read or written.
     */
    commit: ({ key }, createAction) =>
      enqueue(key, async (entry) => {
        await loadEntry(entry);
        const action = createAction(store.getState());
        if (!action) return false;
        await writeEntry(entry, reducer(store.getState(), action));
        store.dispatch(action);
        return true;
      }),

    /** Removes the key and its backup, readable or not, and then dispatches `resetAction`. */
    erase: ({ key }, resetAction) =>
      enqueue(key, async (entry) => {
        await entry.record.erase();
        entry.isLoaded = true;
        entry.storedJson = JSON.stringify(entry.select(initialState));
        store.dispatch(resetAction);
      }),
  };
}

import { getUserId } from "../src/features/chat/userSlice.js";
import { articleSaved, selectSavedIds } from "../src/features/saved/savedSlice.js";
import { deleteLocalData } from "../src/features/settings/deleteLocalData.js";
import { selectSettings, settingsChanged } from "../src/features/settings/settingsSlice.js";
import { syncStorage } from "../src/store/createAppStore.js";
import { selectHasStorageFailed } from "../src/store/storageStatusSlice.js";
import { createDevice } from "./createDevice.js";
import storedState from "./fixtures/stored-state-v1.json";
import { launchStore } from "./launchStore.js";

const SELECTORS_BY_KEY = {
  "seshat.access": (state) => state.access,
  "seshat.accessCopy": (state) => state.access,
  "seshat.entitlement": (state) => state.entitlement.record,
  "seshat.saved": (state) => state.saved,
  "seshat.reading": (state) => state.reading,
  "seshat.searchHistory": (state) => state.searchHistory,
  "seshat.settings": (state) => state.settings,
  "seshat.chatThread.first": (state) => state.chat.threads.first,
};
const KEYS = Object.keys(SELECTORS_BY_KEY);
const RECORDS = { ...storedState.storage, ...storedState.secureStorage };
const SAVED_ARTICLE = { articleId: "khufu", savedAt: "2027-01-07T09:00:00.000Z" };

function getStorage(device, key) {
  return key in storedState.storage ? device.storage : device.secureStorage;
}

async function createUsedDevice() {
  const device = await createDevice();
  for (const [key, record] of Object.entries(RECORDS)) {
    getStorage(device, key).values.set(key, JSON.stringify(record));
  }
  return device;
}

async function launchAndSettle(device) {
  const store = await launchStore(device);
  await new Promise(setImmediate);
  return store;
}

function expectLoaded(store, keys) {
  for (const key of keys)
    expect(SELECTORS_BY_KEY[key](store.getState())).toEqual(RECORDS[key].data);
}

test("state stored at format version 1 opens whole", async () => {
  const store = await launchAndSettle(await createUsedDevice());

  expectLoaded(store, KEYS);
  expect(await store.dispatch(getUserId())).toBe(RECORDS["seshat.user"].data.userId);
});

describe.each(KEYS)("%s", (key) => {
  const otherKeys = KEYS.filter((otherKey) => otherKey !== key);

  test.each(["{not json", '{"version":1,"data":7}'])(
    "holding %s is backed up and costs no other slice",
    async (text) => {
      const device = await createUsedDevice();
      getStorage(device, key).values.set(key, text);

      expectLoaded(await launchAndSettle(device), otherKeys);
      expect(getStorage(device, key).values.get(`${key}.backup`)).toBe(text);
    },
  );

  test("is not written over while it cannot be read", async () => {
    const device = await createUsedDevice();
    const storage = getStorage(device, key);
    storage.shouldFail = (operation, failedKey) => operation === "read" && failedKey === key;

    const store = await launchAndSettle(device);
    store.dispatch(articleSaved(SAVED_ARTICLE));
    store.dispatch(settingsChanged({ theme: "light" }));
    await store.dispatch(syncStorage());

    expect(storage.readData(key)).toEqual(RECORDS[key].data);
  });
});

test("a full storage still opens every slice", async () => {
  const device = await createUsedDevice();
  device.storage.shouldFail = device.secureStorage.shouldFail = (operation) =>
    operation === "write";

  expectLoaded(await launchAndSettle(device), KEYS);
});

test("changes made while a key was unreadable are merged once it can be read", async () => {
  const device = await createUsedDevice();
  device.storage.shouldFail = () => true;
  const store = await launchAndSettle(device);
  store.dispatch(articleSaved(SAVED_ARTICLE));
  store.dispatch(settingsChanged({ theme: "light" }));

  device.storage.shouldFail = () => false;
  await store.dispatch(syncStorage());

  const state = (await launchAndSettle(device)).getState();
  expect(selectSavedIds(state)).toEqual(["khufu", "narmer"]);
  expect(selectSettings(state)).toMatchObject({ theme: "light", textScale: 1.3 });
});

test("a failed write is reported until a retry succeeds", async () => {
  const device = await createUsedDevice();
  const store = await launchAndSettle(device);
  device.storage.shouldFail = (operation) => operation === "write";
  store.dispatch(articleSaved(SAVED_ARTICLE));
  await store.dispatch(syncStorage());
  expect(selectHasStorageFailed(store.getState())).toBe(true);

  device.storage.shouldFail = () => false;
  await store.dispatch(syncStorage());

  expect(selectHasStorageFailed(store.getState())).toBe(false);
});

test("a value from a newer format version is left as it is", async () => {
  const device = await createUsedDevice();
  const text = JSON.stringify({ version: 2, data: { lists: [] } });
  device.storage.values.set("seshat.saved", text);
  const store = await launchAndSettle(device);

  store.dispatch(articleSaved(SAVED_ARTICLE));
  await store.dispatch(syncStorage());

  expect(device.storage.values.get("seshat.saved")).toBe(text);
});

test("deleting local data keeps only Unlocks, the entitlement, the user id and settings", async () => {
  const device = await createUsedDevice();
  device.storage.values.set("seshat.chatThread.second.backup", "{not json");
  const store = await launchAndSettle(device);

  await store.dispatch(deleteLocalData());
  await store.dispatch(syncStorage());

  const keys = [...device.storage.values.keys(), ...device.secureStorage.values.keys()];
  expect(keys.filter((key) => key.startsWith("seshat.")).sort()).toEqual([
    "seshat.access",
    "seshat.accessCopy",
    "seshat.entitlement",
    "seshat.settings",
    "seshat.user",
  ]);
});

import { createDevice } from "../../../test/createDevice.js";
import { launchStore } from "../../../test/launchStore.js";
import { database } from "../../../test/pack.js";
import { syncStorage } from "../../store/createAppStore.js";
import { countRemainingChoices, isArticleReadable } from "./accessRules.js";
import { selectAllowance, selectUnlocks } from "./accessSlice.js";
import { LEGACY_KEYS } from "./legacyMigration.js";
import { spendFreeChoice } from "./spendFreeChoice.js";

function getRemainingCount(store) {
  const state = store.getState();
  return countRemainingChoices(database, selectUnlocks(state), selectAllowance(state).total);
}

async function createDeviceWithUnlock(articleId) {
  const device = await createDevice();
  const store = await launchStore(device);
  await store.dispatch(spendFreeChoice(articleId));
  await store.dispatch(syncStorage());
  return device;
}

describe("a free choice", () => {
  test("is spent once by a double tap", async () => {
    const store = await launchStore(await createDevice());

    await Promise.all([1, 2].map(() => store.dispatch(spendFreeChoice("khufu"))));

    expect(getRemainingCount(store)).toBe(4);
  });

  test("is refused beyond the allowance, also when requests overlap", async () => {
    const store = await launchStore(await createDevice());
    const articleIds = ["djer", "djet", "den", "huni", "khaba", "khufu"];

    await Promise.all(articleIds.map((id) => store.dispatch(spendFreeChoice(id))));

    expect(selectUnlocks(store.getState())).toHaveLength(5);
  });

  test("is not spent when it cannot be stored", async () => {
    const device = await createDevice();
    const store = await launchStore(device);
    device.storage.shouldFail = (operation) => operation === "write";

    await expect(store.dispatch(spendFreeChoice("khufu"))).rejects.toThrow("Cannot write");

    expect(isArticleReadable(store.getState(), "khufu")).toBe(false);
  });

  test("is possible when the secure copy cannot be decrypted", async () => {
    const device = await createDevice();
    device.secureStorage.shouldFail = (operation) => operation === "read";
    const store = await launchStore(device);

    expect(await store.dispatch(spendFreeChoice("khufu"))).toBe(true);
  });

  test("is not spent by an owner", async () => {
    const store = await launchStore(await createDevice({ account: "owner" }));

    await store.dispatch(spendFreeChoice("khufu"));

    expect(selectUnlocks(store.getState())).toEqual([]);
  });
});

describe("an Unlock", () => {
  test.each(["storage", "secureStorage"])("survives the loss of %s", async (storageName) => {
    const device = await createDeviceWithUnlock("khufu");
    device[storageName].values.clear();

    const store = await launchStore(device);

    expect(isArticleReadable(store.getState(), "khufu")).toBe(true);
  });

  test("survives a kill between its first write and its secure copy", async () => {
    const device = await createDevice();
    const firstStore = await launchStore(device);
    device.secureStorage.shouldFail = (operation) => operation === "write";
    await firstStore.dispatch(spendFreeChoice("khufu"));

    const store = await launchStore(device);

    expect(isArticleReadable(store.getState(), "khufu")).toBe(true);
  });

  test("of an article that the pack lacks is kept but not counted", async () => {
    const device = await createDeviceWithUnlock("removed-article");

    const store = await launchStore(device);

    expect(selectUnlocks(store.getState())).toMatchObject([{ articleId: "removed-article" }]);
    expect(getRemainingCount(store)).toBe(5);
  });
});

describe("the legacy allowance", () => {
  async function createLegacyDevice(allowanceText) {
    const device = await createDevice();
    device.storage.values.set(LEGACY_KEYS.allowance, allowanceText);
    return device;
  }

  test("is never below 5", async () => {
    const store = await launchStore(await createLegacyDevice("2"));

    expect(selectAllowance(store.getState())).toEqual({ total: 5, migratedLegacy: true });
  });

  test("is read only once", async () => {
    const device = await createLegacyDevice("10");
    await launchStore(device);
    device.storage.values.set(LEGACY_KEYS.allowance, "99");

    const store = await launchStore(device);

    expect(selectAllowance(store.getState()).total).toBe(10);
  });

  test("stays in storage after the migration", async () => {
    const device = await createLegacyDevice("10");

    await launchStore(device);

    expect(device.storage.values.get(LEGACY_KEYS.allowance)).toBe("10");
  });

  test.each(["ten", "7.5", "[10]"])("of %s counts as 5 and stays unmigrated", async (text) => {
    const store = await launchStore(await createLegacyDevice(text));

    expect(selectAllowance(store.getState())).toEqual({ total: 5, migratedLegacy: false });
  });

  test("is migrated by a later launch if it could not be read", async () => {
    const device = await createLegacyDevice("10");
    device.storage.shouldFail = (_operation, key) => key === LEGACY_KEYS.allowance;
    await launchStore(device);
    device.storage.shouldFail = () => false;

    const store = await launchStore(device);

    expect(selectAllowance(store.getState()).total).toBe(10);
  });
});

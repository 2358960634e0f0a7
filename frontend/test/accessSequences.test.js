import fc from "fast-check";
import { selectUnlocks } from "../src/features/access/accessSlice.js";
import { spendFreeChoice } from "../src/features/access/spendFreeChoice.js";
import {
  purchaseProduct,
  refreshEntitlement,
  restorePurchases,
} from "../src/features/billing/billingThunks.js";
import { selectEntitlement, timeChecked } from "../src/features/billing/entitlementSlice.js";
import { deleteLocalData } from "../src/features/settings/deleteLocalData.js";
import { createDevice } from "./createDevice.js";
import { launchStore } from "./launchStore.js";

const DAY_MS = 24 * 60 * 60 * 1000;
const ARTICLE_IDS = ["djer", "djet", "den", "huni", "khaba", "khufu", "unas", "teti"];

const stepArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.tuple(fc.constant("choose"), fc.constantFrom(...ARTICLE_IDS)) },
  fc.tuple(
    fc.constant("purchase"),
    fc.constantFrom("library", "premium.monthly", "premium.annual"),
  ),
  fc.tuple(fc.constant("failBilling"), fc.boolean()),
  fc.tuple(fc.constant("passDays"), fc.integer({ min: 1, max: 400 })),
  fc.tuple(fc.constant("killAfterWrites"), fc.nat(3)),
  {
    weight: 4,
    arbitrary: fc.tuple(fc.constantFrom("restore", "refresh", "deleteData", "restart")),
  },
);

/** Runs `steps`, and returns the final state with everything that the reader was told they have. */
async function runSteps(steps) {
  const device = await createDevice();
  const granted = { articleIds: new Set(), ownership: false, hasSubscribed: false };
  let store = await launchStore(device);
  let remainingWriteCount = Infinity;
  device.storage.shouldFail = device.secureStorage.shouldFail = (operation) =>
    operation === "write" && (remainingWriteCount -= 1) < 0;

  const actions = {
    async choose(articleId) {
      const isSpent = await store.dispatch(spendFreeChoice(articleId)).catch(() => false);
      if (isSpent) granted.articleIds.add(articleId);
    },
    async purchase(productId) {
      if ((await store.dispatch(purchaseProduct(productId))) !== "purchased") return;
      granted[productId === "library" ? "ownership" : "hasSubscribed"] = true;
    },
    async restore() {
      granted.ownership ||= (await store.dispatch(restorePurchases())) !== "unreachable";
    },
    failBilling(shouldFail) {
      const flag = shouldFail ? "fail" : undefined;
      Object.assign(device.flags, { purchase: flag, restore: flag, entitlement: flag });
    },
    passDays(dayCount) {
      jest.setSystemTime(Date.now() + dayCount * DAY_MS);
      store.dispatch(timeChecked(Date.now()));
    },
    killAfterWrites(writeCount) {
      remainingWriteCount = Math.min(remainingWriteCount, writeCount);
    },
    refresh: () => store.dispatch(refreshEntitlement()),
    deleteData: () => store.dispatch(deleteLocalData()).catch(() => {}),
    async restart() {
      await jest.advanceTimersByTimeAsync(0);
      remainingWriteCount = Infinity;
      store = await launchStore(device);
    },
  };
  // A purchase whose write was lost comes back with the first answer of the store.
  const finalSteps = [["restart"], ["failBilling", false], ["refresh"]];
  for (const [name, argument] of [...steps, ...finalSteps]) await actions[name](argument);
  return { state: store.getState(), granted };
}

function checkSequences(check) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: "max" }),
    async (steps) => check(await runSteps(steps)),
  );
  return fc.assert(property, { seed: 1429, numRuns: 150 });
}

beforeEach(() => jest.useFakeTimers());

test("no sequence grants a choice beyond the allowance", () =>
  checkSequences(({ granted }) => {
    expect(granted.articleIds.size).toBeLessThanOrEqual(5);
  }));

test("no sequence loses an Unlock", () =>
  checkSequences(({ state, granted }) => {
    expect(new Set(selectUnlocks(state).map(({ articleId }) => articleId))).toEqual(
      granted.articleIds,
    );
  }));

test("no sequence loses a purchase", () =>
  checkSequences(({ state, granted }) => {
    expect(selectEntitlement(state)).toMatchObject({
      ownership: granted.ownership,
      premium: granted.hasSubscribed,
    });
  }));

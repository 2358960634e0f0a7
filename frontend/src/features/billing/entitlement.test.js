import { createDevice } from "../../../test/createDevice.js";
import { launchStore } from "../../../test/launchStore.js";
import { unavailableBilling } from "../../services/unavailableBilling.js";
import {
  BILLING_TIMEOUT_MS,
  purchaseProduct,
  refreshEntitlement,
  restorePurchases,
} from "./billingThunks.js";
import { NO_ENTITLEMENT } from "./entitlementRules.js";
import { selectEntitlement, selectPlan, timeChecked } from "./entitlementSlice.js";

const DAY_MS = 24 * 60 * 60 * 1000;

async function launchAccount(account, flags) {
  const device = await createDevice({ account, flags });
  const store = await launchStore(device);
  return { device, store, getPlan: () => selectPlan(store.getState()) };
}

function moveToExpiry(store, offsetMs) {
  const { premiumExpiresAt } = selectEntitlement(store.getState());
  store.dispatch(timeChecked(Date.parse(premiumExpiresAt) + offsetMs));
}

beforeEach(() => jest.useFakeTimers());

test("a failed refresh keeps the entitlement", async () => {
  const { store, getPlan } = await launchAccount("owner", { entitlement: "fail" });

  await store.dispatch(refreshEntitlement());

  expect(getPlan()).toBe("owner");
});

test("a refresh that hangs gives up after 15 s and keeps the entitlement", async () => {
  const { store, getPlan } = await launchAccount("owner", { entitlement: "hang" });

  const refresh = store.dispatch(refreshEntitlement());
  await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);
  await refresh;

  expect(getPlan()).toBe("owner");
});

test("a malformed answer keeps the entitlement", async () => {
  const { device, store, getPlan } = await launchAccount("owner");
  device.billing.getEntitlement = async () => ({});

  await store.dispatch(refreshEntitlement());

  expect(getPlan()).toBe("owner");
});

test("a verified refund takes ownership away", async () => {
  const { device, store, getPlan } = await launchAccount("owner");
  device.billing.getEntitlement = async () => NO_ENTITLEMENT;

  await store.dispatch(refreshEntitlement());

  expect(getPlan()).toBe("free");
});

test("an answer requested before a purchase does not overwrite it", async () => {
  const { device, store, getPlan } = await launchAccount("free");
  device.billing.getEntitlement = () =>
    new Promise((resolve) => setTimeout(resolve, 1000, NO_ENTITLEMENT));

  store.dispatch(refreshEntitlement());
  await store.dispatch(purchaseProduct("library"));
  await jest.advanceTimersByTimeAsync(1000);

  expect(getPlan()).toBe("owner");
});

test("a restore that finds nothing takes nothing away", async () => {
  const { store, getPlan } = await launchAccount("premium", { restore: "empty" });

  expect(await store.dispatch(restorePurchases())).toBe("nothing");
  expect(getPlan()).toBe("premium");
});

test("a restore that finds only an expired subscription reports nothing", async () => {
  const { device, store } = await launchAccount("free");
  device.billing.restore = async () => [
    { type: "subscription", expiresAt: "2020-01-01T00:00:00Z" },
  ];

  expect(await store.dispatch(restorePurchases())).toBe("nothing");
});

test("Premium lasts until 3 days after it expires", async () => {
  const { store, getPlan } = await launchAccount("premium");

  moveToExpiry(store, 3 * DAY_MS);

  expect(getPlan()).toBe("premium");
});

test("Premium ends once the 3 days have passed", async () => {
  const { store, getPlan } = await launchAccount("premium");

  moveToExpiry(store, 3 * DAY_MS + 1);

  expect(getPlan()).toBe("free");
});

test("ownership outlives Premium", async () => {
  const { store, getPlan } = await launchAccount("owner");
  await store.dispatch(purchaseProduct("premium.monthly"));

  moveToExpiry(store, 4 * DAY_MS);

  expect(getPlan()).toBe("owner");
});

test("a purchase is stored by the time it is reported", async () => {
  const { device, store } = await launchAccount("free");

  await store.dispatch(purchaseProduct("library"));

  expect(device.secureStorage.readData("seshat.entitlement").ownership).toBe(true);
});

test("the production Billing grants nothing", async () => {
  const store = await launchStore({ ...(await createDevice()), billing: unavailableBilling });

  expect(await store.dispatch(purchaseProduct("library"))).toBe("failed");
  expect(await store.dispatch(restorePurchases())).toBe("unreachable");
  expect(selectPlan(store.getState())).toBe("free");
});

test("a restore that answers after the timeout is still granted", async () => {
  const { device, store, getPlan } = await launchAccount("free");
  device.billing.restore = () =>
    new Promise((resolve) => setTimeout(resolve, 2 * BILLING_TIMEOUT_MS, [{ type: "ownership" }]));

  store.dispatch(restorePurchases());
  await jest.advanceTimersByTimeAsync(2 * BILLING_TIMEOUT_MS);

  expect(getPlan()).toBe("owner");
});

test("a verified answer replaces a cached entitlement that cannot be decrypted", async () => {
  const device = await createDevice();
  device.secureStorage.shouldFail = (operation) => operation === "read";
  const store = await launchStore(device);
  await store.dispatch(purchaseProduct("library"));

  await store.dispatch(refreshEntitlement());
  await jest.advanceTimersByTimeAsync(0);

  expect(device.secureStorage.readData("seshat.entitlement").ownership).toBe(true);
});

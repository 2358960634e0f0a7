import { accessCopyBinding } from "../frontend/src/features/access/accessSlice.js";
import { LEGACY_KEYS } from "../frontend/src/features/access/legacyMigration.js";
import { NO_ENTITLEMENT } from "../frontend/src/features/billing/entitlementRules.js";
import { entitlementBinding } from "../frontend/src/features/billing/entitlementSlice.js";
import { createStoredRecord } from "../frontend/src/store/storedRecord.js";

const ACCOUNT_KEY = "dev.account";
const DAY_MS = 24 * 60 * 60 * 1000;

function createPremium(dayCount, inTrial = false) {
  const premiumExpiresAt = new Date(Date.now() + dayCount * DAY_MS).toISOString();
  return { premium: true, premiumExpiresAt, inTrial };
}

/** What each test account has stored before its first launch. */
const ACCOUNTS = {
  free: () => ({}),
  legacy: () => ({ legacy: { allowance: 10, unlockedArticleIds: ["khufu", "isis", "karnak"] } }),
  owner: () => ({ entitlement: { ownership: true } }),
  premium: () => ({ entitlement: createPremium(30) }),
  trial: () => ({ entitlement: createPremium(3, true) }),
  lapsed: () => ({ entitlement: createPremium(-4) }),
};

export const ACCOUNT_NAMES = Object.keys(ACCOUNTS);

function getEntitlementRecord(secureStorage) {
  return createStoredRecord(secureStorage, entitlementBinding.key, entitlementBinding.schema);
}

/** Resolves to the entitlement that the app has cached, if any. */
export function readCachedEntitlement({ secureStorage }) {
  return getEntitlementRecord(secureStorage).read();
}

/** Makes the stores a fresh install of `accountName`, unless they already hold that account. */
export async function switchAccount({ storage, secureStorage }, accountName) {
  if (!ACCOUNTS[accountName]) {
    throw new Error(`Unknown account "${accountName}"; expected ${ACCOUNT_NAMES.join(", ")}`);
  }
  if ((await storage.getItem(ACCOUNT_KEY)) === accountName) return;

  const { legacy = {}, entitlement } = ACCOUNTS[accountName]();
  for (const key of await storage.getAllKeys()) {
    if (!key.startsWith("dev.")) await storage.removeItem(key);
  }
  await secureStorage.removeItem(accessCopyBinding.key);
  await getEntitlementRecord(secureStorage).write({ ...NO_ENTITLEMENT, ...entitlement });
  for (const [name, value] of Object.entries(legacy)) {
    await storage.setItem(LEGACY_KEYS[name], JSON.stringify(value));
  }
  await storage.setItem(ACCOUNT_KEY, accountName);
}

import { switchAccount } from "../../dev/accounts.js";
import { createFakeSecureStorage } from "../../dev/secure-storage-fake.js";
import { createFakeStorage } from "../../dev/storage-fake.js";

/**
 * Playwright's storage state for an install of a test account that has been through onboarding.
 * `stored` holds further records, by their key without the "seshat." prefix.
 */
export async function createStorageState(origin, { account, settings, stored }) {
  const storage = createFakeStorage();
  await switchAccount({ storage, secureStorage: createFakeSecureStorage(storage) }, account);
  const records = { settings: { isOnboarded: true, ...settings }, ...stored };
  for (const [name, data] of Object.entries(records)) storage.writeData(`seshat.${name}`, data);

  const localStorage = [...storage.values].map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

import { accessBinding, accessCopyBinding, accessSlice } from "./features/access/accessSlice.js";
import { migrateLegacyAllowance } from "./features/access/legacyMigration.js";
import { entitlementBinding, entitlementSlice } from "./features/billing/entitlementSlice.js";
import { chatSlice } from "./features/chat/chatSlice.js";
import { loadThreads } from "./features/chat/threadStorage.js";
import { userSlice } from "./features/chat/userSlice.js";
import { readingBinding, readingSlice } from "./features/reading/readingSlice.js";
import { savedBinding, savedSlice } from "./features/saved/savedSlice.js";
import { searchHistoryBinding, searchHistorySlice } from "./features/search/searchHistorySlice.js";
import { settingsBinding, settingsSlice } from "./features/settings/settingsSlice.js";
import { bindStorage, createAppStore } from "./store/createAppStore.js";

const SLICES = [
  accessSlice,
  chatSlice,
  entitlementSlice,
  readingSlice,
  savedSlice,
  searchHistorySlice,
  settingsSlice,
  userSlice,
];

const BINDINGS = [
  accessBinding,
  accessCopyBinding,
  entitlementBinding,
  readingBinding,
  savedBinding,
  searchHistoryBinding,
  settingsBinding,
];

/** Resolves to the store once it holds everything that the first screen depends on. */
export async function startStore(services, database) {
  const store = createAppStore({ slices: SLICES, services, database });
  await store.dispatch(bindStorage(BINDINGS));
  await store.dispatch(migrateLegacyAllowance());
  store.dispatch(loadThreads());
  return store;
}

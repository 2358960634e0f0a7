import * as SecureStore from "expo-secure-store";

// The last writes happen as the app leaves the foreground, when the phone may be locked already.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** SecureStore behind AsyncStorage's method names. */
export const deviceSecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

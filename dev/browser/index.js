import AsyncStorage from "@react-native-async-storage/async-storage";
import { deviceNetwork } from "../../frontend/src/services/deviceNetwork.js";
import { createFakeNotifications } from "../notifications-fake.js";
import { createFakeSecureStorage } from "../secure-storage-fake.js";
import { loadBrowserDatabase } from "./browserDatabase.js";
import FakeTimePicker from "./FakeTimePicker.jsx";

// A phone keeps the layout of a screen beneath another, and with it the scroll offset of its list.
const HIDDEN_SCREEN_STYLE = `[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}`;

// Read at import, before the router rewrites the address.
const flags = Object.fromEntries(new URLSearchParams(window.location.search));

/** Stand-ins for what a browser lacks, with the flags from the URL's parameters. */
export async function preparePlatform() {
  document.head.append(
    Object.assign(document.createElement("style"), { textContent: HIDDEN_SCREEN_STYLE }),
  );
  const database = await loadBrowserDatabase();
  const services = {
    database: { open: async () => database },
    storage: AsyncStorage,
    secureStorage: createFakeSecureStorage(AsyncStorage),
    network: deviceNetwork,
    notifications: createFakeNotifications(flags),
    TimePicker: FakeTimePicker,
    applyNativeTheme(theme) {
      document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
    },
  };
  return { services, flags };
}

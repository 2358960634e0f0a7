import AsyncStorage from "@react-native-async-storage/async-storage";
import { deviceNetwork } from "../../frontend/src/services/deviceNetwork.js";
import { createFakeNotifications } from "../notifications-fake.js";
import { createFakeSecureStorage } from "../secure-storage-fake.js";
import { browserDatabase } from "./browserDatabase.js";
import FakeTimePicker from "./FakeTimePicker.jsx";

// Read at import, before the router rewrites the address.
const flags = Object.fromEntries(new URLSearchParams(window.location.search));

/** Stand-ins for what a browser lacks, with the flags from the URL's parameters. */
export async function preparePlatform() {
  const services = {
    database: browserDatabase,
    storage: AsyncStorage,
    secureStorage: createFakeSecureStorage(AsyncStorage),
    network: deviceNetwork,
    notifications: createFakeNotifications(flags),
    TimePicker: FakeTimePicker,
  };
  return { services, flags };
}

import { switchAccount } from "../../dev/accounts.js";
import { createDevServices } from "../../dev/createDevServices.js";
import { createFakeNotifications } from "../../dev/notifications-fake.js";
import { createFakeStorage } from "../../dev/storage-fake.js";
import DeviceTimePicker from "../src/services/DeviceTimePicker.jsx";
import { database } from "./pack.js";

function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    checkIsOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/**
 * The services of a phone with a fresh install of a test account, which outlive each launch.
 * The stand-ins read `flags` on every call, so a test can change them. `settings` are stored first.
 */
export async function createDevice({ account = "free", flags = {}, settings } = {}) {
  const platformServices = {
    database: { open: async () => database },
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(flags),
    TimePicker: DeviceTimePicker,
    applyNativeTheme: jest.fn(),
  };
  await switchAccount(platformServices, account);
  platformServices.storage.writeData("seshat.settings", { isOnboarded: true, ...settings });
  return { ...(await createDevServices(platformServices, flags)), flags };
}

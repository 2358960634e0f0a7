import AsyncStorage from "@react-native-async-storage/async-storage";
import { deviceDatabase } from "./deviceDatabase.js";
import { deviceNetwork } from "./deviceNetwork.js";
import { deviceNotifications } from "./deviceNotifications.js";
import { deviceSecureStorage } from "./deviceSecureStorage.js";
import DeviceTimePicker from "./DeviceTimePicker.jsx";

/** The services that a phone provides. An entry point adds `billing` and `chat`. */
export const deviceServices = {
  database: deviceDatabase,
  storage: AsyncStorage,
  secureStorage: deviceSecureStorage,
  network: deviceNetwork,
  notifications: deviceNotifications,
  TimePicker: DeviceTimePicker,
};

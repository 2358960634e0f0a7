import AsyncStorage from "@react-native-async-storage/async-storage";
import { Appearance } from "react-native";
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
  /** Makes the platform's own dialogs and sheets follow the theme setting. */
  applyNativeTheme: (theme) =>
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
};

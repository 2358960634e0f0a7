import AsyncStorage from "@react-native-async-storage/async-storage";
import { DevSettings } from "react-native";
import { deviceServices } from "../frontend/src/services/deviceServices.js";
import { ACCOUNT_NAMES } from "./accounts.js";

const FLAGS_KEY = "dev.flags";

const MENU_FLAGS = {
  account: ACCOUNT_NAMES,
  network: ["offline"],
  products: ["fail", "hang"],
  purchase: ["cancelled", "pending", "fail"],
  restore: ["empty", "fail"],
  chat: ["limit", "delay", "network"],
};

async function reloadWithFlags(flags) {
  await AsyncStorage.setItem(FLAGS_KEY, JSON.stringify(flags));
  DevSettings.reload();
}

function addMenuItems(flags) {
  for (const [name, values] of Object.entries(MENU_FLAGS)) {
    for (const value of values) {
      DevSettings.addMenuItem(`${name}: ${value}`, () =>
        reloadWithFlags({ ...flags, [name]: value }),
      );
    }
  }
  DevSettings.addMenuItem("Clear failure flags", () => reloadWithFlags({ account: flags.account }));
}

/** The device's own services, with the flags of EXPO_PUBLIC_DEV_FLAGS and the developer menu. */
export async function preparePlatform() {
  const menuFlags = JSON.parse((await AsyncStorage.getItem(FLAGS_KEY)) ?? "{}");
  const envFlags = Object.fromEntries(new URLSearchParams(process.env.EXPO_PUBLIC_DEV_FLAGS ?? ""));
  const flags = { ...envFlags, ...menuFlags };
  addMenuItems(flags);
  return { services: deviceServices, flags };
}

import Constants from "expo-constants";
import { createHttpChat } from "../frontend/src/services/httpChat.js";
import { readCachedEntitlement, switchAccount } from "./accounts.js";
import { createFakeBilling } from "./billing-fake.js";
import { createFakeChat } from "./chat-fake.js";
import { offlineNetwork } from "./network-fake.js";

/** The backend runs beside Metro, so a phone reaches it at the host that served the bundle. */
function getBackendUrl() {
  const port = process.env.EXPO_PUBLIC_DEV_BACKEND_PORT;
  const host = Constants.expoConfig.hostUri?.split(":")[0] ?? "localhost";
  return port ? `http://${host}:${port}` : null;
}

/** Adds the stand-ins to the services of a phone or a browser. README.md lists the `flags`. */
export async function createDevServices(platformServices, flags) {
  if (flags.account) await switchAccount(platformServices, flags.account);
  const backendUrl = flags.chatUrl ?? getBackendUrl();

  return {
    ...platformServices,
    // Starting from the cached entitlement keeps a fake purchase across a reload.
    billing: createFakeBilling({
      flags,
      entitlement: await readCachedEntitlement(platformServices),
    }),
    chat: backendUrl && !flags.chat ? createHttpChat(backendUrl) : createFakeChat(flags),
    network: flags.network === "offline" ? offlineNetwork : platformServices.network,
  };
}

import { startStore } from "../src/startStore.js";
import { syncStorage } from "../src/store/createAppStore.js";
import { database } from "./pack.js";

/** Starts the store on `device` without any screen, and waits for its first writes. */
export async function launchStore(device) {
  const store = await startStore(device, database);
  await store.dispatch(syncStorage());
  return store;
}

import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

/** The state starts unknown, so only an explicit `false` means offline. */
function isOnline({ isConnected, isInternetReachable }) {
  return isConnected !== false && isInternetReachable !== false;
}

export const deviceNetwork = {
  checkIsOnline: () => getNetworkStateAsync().then(isOnline, () => true),

  /** Calls `listener(isOnline)` on every change. Returns the function that unsubscribes. */
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};

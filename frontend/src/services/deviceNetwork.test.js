import { getNetworkStateAsync } from "expo-network";
import { deviceNetwork } from "./deviceNetwork.js";

jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn() }));

test.each([
  [{}, true],
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false }, false],
])("the network state %j is online: %s", async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await deviceNetwork.checkIsOnline()).toBe(expected);
});

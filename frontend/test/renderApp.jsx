import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { AppState, Linking } from "react-native";
import App from "../src/App.jsx";
import { createDevice } from "./createDevice.js";

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 9) });
  AppState.addEventListener = (_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

/** Runs timers and promises for `durationMs` of fake time. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Cold-starts the app on `device`, through a deep link to `path` if one is given. */
export async function launchApp(device, path = "/") {
  const url = `seshat://${path}`;
  getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL = async () => url;
  render(<App services={device} />);
  await advanceTime();
  await advanceTime();
}

/** Creates a device from the `options` of createDevice, launches the app and returns the device. */
export async function renderApp({ path, ...options } = {}) {
  const device = await createDevice(options);
  await launchApp(device, path);
  return device;
}

/** Ends the app as the system does: nothing that it does from now on reaches storage. */
export async function killApp({ storage, secureStorage }) {
  storage.shouldFail = secureStorage.shouldFail = () => true;
  screen.unmount();
  await advanceTime();
  storage.shouldFail = secureStorage.shouldFail = () => false;
}

export async function navigateTo(href) {
  act(() => router.push(href));
  await advanceTime();
}

export async function goBack() {
  act(() => router.back());
  await advanceTime();
}

export async function setAppState(state) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime();
}

export async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));

// FlashList's own set-up file does not work in version 2.0.2.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureScreen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureScreen,
    measureFirstChildLayout: measureScreen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 90 }),
  };
});

// require.context is a feature of Metro.
jest.mock("../src/routeContext.js", () => {
  const { getMockContext } = require("expo-router/testing-library");
  return { routeContext: getMockContext(require("node:path").join(__dirname, "../app")) };
});

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: require("../app.json").expo },
}));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `seshat://${path}`,
  getLinkingURL: jest.fn(() => null),
  addEventListener: () => ({ remove() {} }),
  openSettings: jest.fn(async () => {}),
  openURL: jest.fn(async () => {}),
}));
jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn(), maxSpeechInputLength: 4000 }));

beforeEach(() => {
  jest.clearAllMocks();
});

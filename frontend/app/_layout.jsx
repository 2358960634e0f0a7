export { default as ErrorBoundary } from "../src/features/shell/RecoveryScreen.jsx";
export { default } from "../src/features/shell/RootLayout.jsx";

// A deep link opens above the tabs, so that Back leads to Home.
export const unstable_settings = { anchor: "(tabs)" };

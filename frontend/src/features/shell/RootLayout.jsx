import { Stack } from "expo-router";
import { useReducedMotion } from "react-native-reanimated";
import ToastProvider from "../../components/ToastProvider.jsx";
import { useTheme } from "../../theme/ThemeProvider.jsx";
import { useEntitlementUpdates } from "../billing/useEntitlementUpdates.js";
import { useReminders } from "../reminders/useReminders.js";
import { useStorageRecovery } from "./useStorageRecovery.js";

function RootStack() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  useStorageRecovery();
  useEntitlementUpdates();
  useReminders();

  const screenOptions = {
    headerShown: false,
    animation: isMotionReduced ? "none" : "default",
    contentStyle: { backgroundColor: colors.page },
  };

  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Screen name="(tabs)" options={{ animation: "none" }} />
      <Stack.Screen name="onboarding" options={{ animation: "none" }} />
    </Stack>
  );
}

export default function RootLayout() {
  return (
    <ToastProvider>
      <RootStack />
    </ToastProvider>
  );
}

import * as Haptics from "expo-haptics";

// Feedback is optional: a device without a haptic engine rejects these calls.
const ignoreError = () => {};

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(ignoreError);
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}

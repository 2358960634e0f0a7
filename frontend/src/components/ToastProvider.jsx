import { createContext, useContext, useEffect, useState } from "react";
import { View } from "react-native";
import { radii, shadows, sizes, spacing } from "../theme/layout.js";
import ThemeProvider, { createThemedStyles } from "../theme/ThemeProvider.jsx";
import AppText from "./AppText.jsx";
import Button from "./Button.jsx";
import { useAnnouncement } from "./useAnnouncement.js";
import { useFloatingBarOffset } from "./useBottomInset.js";

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext(null);

/** Returns `showToast({ message, actionLabel, onAction })`. A toast replaces the one before it. */
export function useToast() {
  return useContext(ToastContext);
}

function Toast({ message, actionLabel, onAction, onDismiss }) {
  const styles = useStyles();
  const bottom = useFloatingBarOffset() + sizes.tabBar + spacing.md;

  function handleAction() {
    onDismiss();
    onAction();
  }

  return (
    <View style={[styles.layer, { bottom }]}>
      <View style={styles.toast}>
        <AppText style={styles.message}>{message}</AppText>
        {onAction && (
          <Button label={actionLabel} variant="plain" isCompact onPress={handleAction} />
        )}
      </View>
    </View>
  );
}

export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <ThemeProvider preference="dark">
          <Toast {...toast} onDismiss={() => setToast(null)} />
        </ThemeProvider>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: sizes.maxDialogWidth,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.lg, paddingRight: spacing.md },
}));

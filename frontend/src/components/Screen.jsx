import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { contentColumn, radii, spacing } from "../theme/layout.js";
import { createThemedStyles, useTheme } from "../theme/ThemeProvider.jsx";

const CIRCLE_SIZE = 380;

/** The distance from the top of the screen to its first control. */
export function useTopInset() {
  return useSafeAreaInsets().top + spacing.md;
}

/**
 * The frame of every screen: background, status bar, safe area and keyboard avoidance. A full-bleed
 * screen draws under the status bar and across a tablet, and uses useTopInset for its controls.
 */
export default function Screen({
  background = "page",
  isFullBleed = false,
  isTopDark = false,
  children,
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const topInset = useTopInset();
  const isFocused = useIsFocused();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors[background] }]}
    >
      {isFocused && <StatusBar style={isDark || isTopDark ? "light" : "dark"} />}
      {!isFullBleed && (
        <View style={styles.circles}>
          <View style={[styles.circle, styles.topCircle]} />
          <View style={[styles.circle, styles.bottomCircle]} />
        </View>
      )}
      <View style={[styles.screen, !isFullBleed && [contentColumn, { paddingTop: topInset }]]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  circles: { ...StyleSheet.absoluteFill, overflow: "hidden", pointerEvents: "none" },
  circle: {
    position: "absolute",
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radii.pill,
  },
  topCircle: { top: -170, left: -160, backgroundColor: colors.pageCircleTop },
  bottomCircle: { bottom: -110, right: -170, backgroundColor: colors.pageCircleBottom },
}));

import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { createThemedStyles } from "../theme/ThemeProvider.jsx";

/** A modal layer that closes on a tap outside, Android back and the VoiceOver escape gesture. */
export default function Overlay({ label, onClose, style, children }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();

  // A modal would stay above a screen that a reminder or a link opens.
  useEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <View style={[styles.layer, style]} onAccessibilityEscape={onClose}>
        <Pressable accessible={false} tabIndex={-1} style={styles.backdrop} onPress={onClose} />
        {children}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
}));

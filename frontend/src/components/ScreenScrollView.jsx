import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../theme/layout.js";
import { useBottomInset } from "./useBottomInset.js";

/** The scrolling content of a screen, inside the gutters and clear of the bottom bars. */
export default function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }) {
  const paddingBottom = useBottomInset() + spacing.md;

  return (
    <ScrollView
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, gap: spacing.md },
});

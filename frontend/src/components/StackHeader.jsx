import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../theme/layout.js";
import AppText from "./AppText.jsx";
import BackButton from "./BackButton.jsx";

/** A round back button, a centred title, and at most one icon button as `action`. */
export default function StackHeader({ title, subtitle, action }) {
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.titles}>
        {Boolean(title) && (
          <AppText role="heading" variant="section" color="heading" isCentered numberOfLines={2}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant="detail" color="secondary" isCentered numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
  action: { width: sizes.touchTarget },
});

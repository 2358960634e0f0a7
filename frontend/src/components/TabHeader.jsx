import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../theme/layout.js";
import AppText from "./AppText.jsx";

/** A large left title. `children` are square icon buttons. */
export default function TabHeader({ eyebrow, title, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {eyebrow && (
          <AppText variant="eyebrow" color="accent">
            {eyebrow}
          </AppText>
        )}
        <AppText role="heading" variant="pageTitle" color="heading">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.gutter,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
});

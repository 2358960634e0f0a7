import { View } from "react-native";
import { radii, spacing } from "../theme/layout.js";
import { createThemedStyles } from "../theme/ThemeProvider.jsx";
import AppText from "./AppText.jsx";
import Icon from "./Icon.jsx";
import { useAnnouncement } from "./useAnnouncement.js";

/** A short message on a gold tint. Screen readers announce it when `isAlert` is set. */
export default function Notice({ icon = "alert-circle-outline", message, isAlert = false, style }) {
  const styles = useStyles();
  useAnnouncement(isAlert ? message : null);

  return (
    <View role={isAlert ? "alert" : undefined} accessible style={[styles.notice, style]}>
      <Icon name={icon} size={20} color="text" />
      <AppText variant="detail" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.selected,
  },
  message: { flex: 1 },
}));

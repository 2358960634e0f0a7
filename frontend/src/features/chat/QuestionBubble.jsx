import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText.jsx";
import Chip from "../../components/Chip.jsx";
import { useAnnouncement } from "../../components/useAnnouncement.js";
import { radii, spacing } from "../../theme/layout.js";
import { createThemedStyles } from "../../theme/ThemeProvider.jsx";

export default function QuestionBubble({ message, canRetry, onRetry }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { text, status, failureReason } = message;
  const failureText = status === "failed" ? t(`chat.failures.${failureReason}`) : null;
  useAnnouncement(failureText);

  return (
    <View style={styles.question}>
      <View style={styles.bubble}>
        <AppText color="onPrimary" selectable>
          {text}
        </AppText>
      </View>
      {failureText && (
        <View style={styles.failure}>
          <AppText role="alert" variant="detail" color="destructive" style={styles.reason}>
            {failureText}
          </AppText>
          {failureReason !== "noMatch" && (
            <Chip label={t("common.retry")} icon="refresh" disabled={!canRetry} onPress={onRetry} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  question: { alignItems: "flex-end", gap: spacing.sm },
  bubble: {
    maxWidth: "86%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: radii.small,
    backgroundColor: colors.primary,
  },
  failure: { maxWidth: "94%", flexDirection: "row", alignItems: "center", gap: spacing.md },
  reason: { flexShrink: 1, textAlign: "right" },
}));

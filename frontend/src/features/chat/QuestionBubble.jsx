import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText.jsx";
import Chip from "../../components/Chip.jsx";
import { radii, spacing } from "../../theme/layout.js";
import { createThemedStyles } from "../../theme/ThemeProvider.jsx";

export default function QuestionBubble({ message, canRetry, onRetry }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { text, status, failureReason } = message;

  return (
    <View style={styles.question}>
      <View style={styles.bubble}>
        <AppText color="onPrimary" selectable>
          {text}
        </AppText>
      </View>
      {status === "failed" && (
        <View style={styles.failure}>
          <AppText role="alert" variant="detail" color="destructive" style={styles.reason}>
            {t(`chat.failures.${failureReason}`)}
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

import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText.jsx";
import Button from "../../components/Button.jsx";
import Icon from "../../components/Icon.jsx";
import ProgressBar from "../../components/ProgressBar.jsx";
import { darkColors } from "../../theme/colors.js";
import { radii, spacing } from "../../theme/layout.js";
import ThemeProvider, { createThemedStyles } from "../../theme/ThemeProvider.jsx";
import { useAllowance } from "./useAllowance.js";

const MAX_SEGMENT_COUNT = 10;

export default function UnlockBanner() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { total, remainingCount } = useAllowance();

  const segmentCount = Math.min(total, MAX_SEGMENT_COUNT);
  const filledCount = Math.ceil((remainingCount / total) * segmentCount);

  return (
    <ThemeProvider preference="dark">
      <View style={styles.banner}>
        <Icon name="key-variant" size={24} color="accent" />
        <View style={styles.status}>
          <AppText variant="label" color="heading">
            {t("access.remaining", { count: remainingCount })}
          </AppText>
          <View style={styles.segments}>
            {Array.from({ length: segmentCount }, (_, index) => (
              <ProgressBar
                key={index}
                fraction={index < filledCount ? 1 : 0}
                style={styles.segment}
              />
            ))}
          </View>
        </View>
        <Button label={t("access.unlockAll")} isCompact onPress={() => router.push("/upgrade")} />
      </View>
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.gold,
    backgroundColor: darkColors.page,
  },
  status: { flex: 1, gap: spacing.sm },
  segments: { flexDirection: "row", gap: spacing.xs, maxWidth: 150 },
  segment: { flex: 1 },
}));

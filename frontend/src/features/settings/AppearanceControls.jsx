import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText.jsx";
import ChoiceChips from "../../components/ChoiceChips.jsx";
import IconButton from "../../components/IconButton.jsx";
import { radii, spacing } from "../../theme/layout.js";
import { createThemedStyles } from "../../theme/ThemeProvider.jsx";
import { TEXT_SCALES } from "../../theme/typography.js";
import { THEME_PREFERENCES } from "./settingsSlice.js";
import { useSetting } from "./useSetting.js";

/** Text size with a live sample, and theme. Settings and the reader share it. */
export default function AppearanceControls() {
  const styles = useStyles();
  const { t } = useTranslation();
  const [textScale, setTextScale] = useSetting("textScale");
  const [theme, setTheme] = useSetting("theme");

  const smallerScale = TEXT_SCALES[TEXT_SCALES.indexOf(textScale) - 1];
  const largerScale = TEXT_SCALES[TEXT_SCALES.indexOf(textScale) + 1];

  return (
    <View style={styles.controls}>
      <View style={styles.sizeRow}>
        <View style={styles.sizeText}>
          <AppText variant="strong">{t("settings.textSize")}</AppText>
          <AppText variant="detail" color="secondary">
            {Math.round(textScale * 100)}%
          </AppText>
        </View>
        <IconButton
          icon="format-font-size-decrease"
          label={t("settings.smallerText")}
          variant="selected"
          disabled={!smallerScale}
          onPress={() => setTextScale(smallerScale)}
        />
        <IconButton
          icon="format-font-size-increase"
          label={t("settings.largerText")}
          variant="selected"
          disabled={!largerScale}
          onPress={() => setTextScale(largerScale)}
        />
      </View>
      <AppText variant="articleBody" scale={textScale} style={styles.sample}>
        {t("settings.textSample")}
      </AppText>
      <AppText variant="strong">{t("settings.theme")}</AppText>
      <ChoiceChips
        label={t("settings.theme")}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={theme}
        onChange={setTheme}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { gap: spacing.md, padding: spacing.lg },
  sizeRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  sizeText: { flex: 1 },
  sample: {
    padding: spacing.md,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.reader,
  },
}));

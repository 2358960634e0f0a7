import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import AppText from "../../components/AppText.jsx";
import IconButton from "../../components/IconButton.jsx";
import { radii, shadows, sizes, spacing } from "../../theme/layout.js";
import { createThemedStyles, useTheme } from "../../theme/ThemeProvider.jsx";
import { maxFontScales, textStyles } from "../../theme/typography.js";
import { MAX_QUESTION_LENGTH } from "./chatThunks.js";

const COUNTER_THRESHOLD = 800;
const MAX_INPUT_HEIGHT = 132;

export default function Composer({ value, isEditable, canSend, onChange, onSend }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();

  return (
    <View>
      {value.length >= COUNTER_THRESHOLD && (
        <AppText variant="detail" color="secondary" style={styles.counter}>
          {t("chat.counter", { length: value.length, maxLength: MAX_QUESTION_LENGTH })}
        </AppText>
      )}
      <View style={styles.composer}>
        <TextInput
          multiline
          aria-label={t("chat.inputLabel")}
          aria-disabled={!isEditable}
          placeholder={t("chat.placeholder")}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={isDark ? "dark" : "light"}
          maxFontSizeMultiplier={maxFontScales.title}
          maxLength={MAX_QUESTION_LENGTH}
          editable={isEditable}
          value={value}
          style={[styles.input, value === "" && styles.emptyInput]}
          onChangeText={onChange}
        />
        <IconButton
          icon="arrow-up"
          label={t("chat.send")}
          variant="primary"
          disabled={!canSend || value.trim() === ""}
          onPress={onSend}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  counter: { alignSelf: "flex-end", paddingRight: spacing.lg, paddingBottom: spacing.xs },
  composer: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.sm,
    padding: spacing.xs + spacing.xxs,
    paddingLeft: spacing.gutter,
    borderRadius: radii.picture,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  input: {
    ...textStyles.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: spacing.md - 1,
    paddingBottom: spacing.md - 1,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  emptyInput: { height: sizes.touchTarget },
}));

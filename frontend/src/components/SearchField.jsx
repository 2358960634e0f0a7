import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { radii, sizes, spacing } from "../theme/layout.js";
import { createThemedStyles, useTheme } from "../theme/ThemeProvider.jsx";
import { maxFontScales, textStyles } from "../theme/typography.js";
import Icon from "./Icon.jsx";
import IconButton from "./IconButton.jsx";

/** A rounded search field. `trailing` replaces its clear button. */
export default function SearchField({ label, trailing, style, ...inputProps }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const clearButton = inputProps.value !== "" && (
    <IconButton
      icon="close-circle"
      label={t("search.clear")}
      variant="plain"
      onPress={() => inputProps.onChangeText("")}
    />
  );

  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      {!trailing && <Icon name="magnify" color="secondary" />}
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        keyboardAppearance={isDark ? "dark" : "light"}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={maxFontScales.title}
        style={styles.input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {trailing ?? clearButton}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.gold },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + spacing.xs,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.button.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));

import { ActivityIndicator } from "react-native";
import { radii, sizes, spacing } from "../theme/layout.js";
import { createThemedStyles, useTheme } from "../theme/ThemeProvider.jsx";
import AppText from "./AppText.jsx";
import Icon from "./Icon.jsx";
import Touchable from "./Touchable.jsx";

const LABEL_COLORS = {
  primary: "onPrimary",
  secondary: "text",
  destructive: "onDestructive",
  plain: "accent",
};

export default function Button({
  label,
  variant = "primary",
  icon,
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={18} color={labelColor} />}
      <AppText
        variant={isCompact ? "label" : "button"}
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  destructive: { backgroundColor: colors.destructive },
  label: { flexShrink: 1 },
}));

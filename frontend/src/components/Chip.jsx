import { radii, sizes, spacing } from "../theme/layout.js";
import { createThemedStyles } from "../theme/ThemeProvider.jsx";
import AppText from "./AppText.jsx";
import Icon from "./Icon.jsx";
import Touchable from "./Touchable.jsx";

/** A pill. With the role "radio" or "checkbox", `isSelected` is its checked state. */
export default function Chip({ label, icon, leading, isSelected, style, ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? "text" : "heading";

  return (
    <Touchable
      aria-checked={isSelected}
      style={[styles.chip, leading && styles.withLeading, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {leading}
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  withLeading: { paddingLeft: spacing.sm },
  selected: { backgroundColor: colors.selected, borderColor: colors.selectedBorder },
  label: { flexShrink: 1 },
}));

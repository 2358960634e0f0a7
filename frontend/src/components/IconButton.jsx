import { radii, shadows, sizes } from "../theme/layout.js";
import { createThemedStyles } from "../theme/ThemeProvider.jsx";
import Icon from "./Icon.jsx";
import Touchable from "./Touchable.jsx";

const ICON_COLORS = {
  round: "heading",
  square: "heading",
  plain: "heading",
  selected: "text",
  primary: "onPrimary",
  overlay: "onPicture",
};

export default function IconButton({ icon, label, variant = "round", style, ...touchableProps }) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  round: { backgroundColor: colors.card, boxShadow: shadows.card },
  square: { backgroundColor: colors.card, boxShadow: shadows.card, borderRadius: radii.thumbnail },
  selected: { backgroundColor: colors.selected },
  primary: { backgroundColor: colors.primary },
  overlay: { backgroundColor: colors.pictureControl },
}));

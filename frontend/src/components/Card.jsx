import { View } from "react-native";
import { radii, shadows, spacing } from "../theme/layout.js";
import { createThemedStyles } from "../theme/ThemeProvider.jsx";
import Touchable from "./Touchable.jsx";

/** A raised surface. With `onPress` the whole card is a button. */
export default function Card({ style, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;

  return <Surface style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));

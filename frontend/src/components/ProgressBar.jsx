import { View } from "react-native";
import { radii } from "../theme/layout.js";
import { createThemedStyles } from "../theme/ThemeProvider.jsx";

/** A decorative bar. The text beside it states the value. */
export default function ProgressBar({ fraction, style }) {
  const styles = useStyles();

  return (
    <View style={[styles.track, style]} aria-hidden>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: "hidden",
  },
  fill: { height: "100%", backgroundColor: colors.gold },
}));

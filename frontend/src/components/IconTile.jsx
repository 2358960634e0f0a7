import { View } from "react-native";
import { radii } from "../theme/layout.js";
import { createThemedStyles } from "../theme/ThemeProvider.jsx";
import Icon from "./Icon.jsx";

/** An icon on a gold tile. */
export default function IconTile({ icon, size = 38, color = "accent" }) {
  const styles = useStyles();

  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.thumbnail,
    backgroundColor: colors.selected,
  },
}));

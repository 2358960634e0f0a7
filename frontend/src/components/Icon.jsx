import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useTheme } from "../theme/ThemeProvider.jsx";

/** A decorative icon. The control or row around it carries the label. */
export default function Icon({ name, size = 22, color = "heading" }) {
  const { colors } = useTheme();

  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}

import { mapColors } from "../../theme/diagramColors.js";
import { useTheme } from "../../theme/ThemeProvider.jsx";

export function useMapColors() {
  return useTheme().isDark ? mapColors.dark : mapColors.light;
}

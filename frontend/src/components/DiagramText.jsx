import { useWindowDimensions } from "react-native";
import { maxFontScales } from "../theme/typography.js";
import AppText from "./AppText.jsx";

/** The factor by which the system enlarges a DiagramText. Layouts reserve space with it. */
export function useDiagramFontScale() {
  return Math.min(useWindowDimensions().fontScale, maxFontScales.fixed);
}

/** Text in a box of computed size. The list view of each diagram has the full text scale. */
export default function DiagramText(textProps) {
  return (
    <AppText
      variant="label"
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScales.fixed}
      {...textProps}
    />
  );
}

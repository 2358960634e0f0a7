import { StyleSheet, View } from "react-native";
import DiagramText from "../../components/DiagramText.jsx";
import { fonts } from "../../theme/typography.js";
import { PIN_LABEL, REGION_LABEL } from "./layOutMap.js";
import { getLabelFrame } from "./MapAnchor.jsx";
import { useMapColors } from "./useMapColors.js";

/** The name of a region, sea or cataract. */
export default function BaseMapLabel({ label }) {
  const colors = useMapColors();
  const { name, kind } = label;
  const color = kind === "land" ? colors.landText : colors.seaText;

  return (
    <View style={[styles.frame, getLabelFrame(label)]}>
      <DiagramText isCentered numberOfLines={2} style={[styles[kind], { color }]}>
        {kind === "cataract" ? name : name.toUpperCase().replaceAll(" ", "\n")}
      </DiagramText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: "center" },
  land: { ...REGION_LABEL, fontFamily: fonts.serif },
  sea: { ...REGION_LABEL, fontFamily: fonts.serifItalic },
  cataract: {
    fontFamily: fonts.serifItalic,
    fontSize: PIN_LABEL.fontSize,
    lineHeight: PIN_LABEL.lineHeight,
  },
});

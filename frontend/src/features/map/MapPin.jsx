import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import DiagramText from "../../components/DiagramText.jsx";
import Thumbnail from "../../components/Thumbnail.jsx";
import Touchable from "../../components/Touchable.jsx";
import { radii, shadows } from "../../theme/layout.js";
import { useTheme } from "../../theme/ThemeProvider.jsx";
import { PIN_LABEL } from "./layOutMap.js";
import { getLabelFrame } from "./MapAnchor.jsx";
import { useMapColors } from "./useMapColors.js";

const BORDER_WIDTH = 2.5;
const HALO_WIDTH = 7;

/** A dot, a numbered cluster or a gold-ringed picture, with its name if the layout found room. */
export default function MapPin({ pin, isHighlighted, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const mapColors = useMapColors();
  const { place, places, kind, size } = pin;
  const markerStyle = {
    width: size,
    height: size,
    backgroundColor: isHighlighted ? colors.gold : mapColors.pin,
    borderColor: kind === "picture" ? colors.gold : mapColors.pinBorder,
    boxShadow: isHighlighted ? `0 0 0 ${HALO_WIDTH}px ${mapColors.pinHalo}` : shadows.card,
  };
  const label =
    kind === "cluster"
      ? t("map.clusterLabel", { name: place.name, count: places.length })
      : t("map.pinLabel", { name: place.name, count: place.articleCount });

  return (
    <Touchable
      aria-label={isHighlighted ? t("map.highlighted", { label }) : label}
      tabIndex={pin.isOnScreen ? 0 : -1}
      style={styles.target}
      onPress={onPress}
    >
      {pin.labelBox && (
        <View
          style={[
            styles.plate,
            getLabelFrame(pin),
            { backgroundColor: isHighlighted ? colors.gold : mapColors.labelPlate },
          ]}
        >
          <DiagramText color={isHighlighted ? "onGold" : "text"} style={styles.name}>
            {place.name}
          </DiagramText>
        </View>
      )}
      <View style={[styles.marker, markerStyle]}>
        {kind === "picture" && <Thumbnail item={place} size={size - 2 * BORDER_WIDTH} isRound />}
        {kind === "cluster" && (
          <DiagramText
            variant="caption"
            style={{ color: isHighlighted ? colors.onGold : mapColors.onPin }}
          >
            {places.length}
          </DiagramText>
        )}
      </View>
    </Touchable>
  );
}

const centered = { alignItems: "center", justifyContent: "center" };

const styles = StyleSheet.create({
  target: { ...centered, flex: 1 },
  marker: { ...centered, borderRadius: radii.pill, borderWidth: BORDER_WIDTH },
  plate: { ...centered, borderRadius: radii.pill },
  name: { fontSize: PIN_LABEL.fontSize, lineHeight: PIN_LABEL.lineHeight },
});

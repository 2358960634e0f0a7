import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { radii, spacing } from "../theme/layout.js";
import { useTheme } from "../theme/ThemeProvider.jsx";
import { maxFontScales } from "../theme/typography.js";
import AppText from "./AppText.jsx";
import Picture from "./Picture.jsx";
import Touchable from "./Touchable.jsx";

const SHADE_LOCATIONS = [0, 0.55];

/** A card filled by the cover of an article or category, with its title on a dark gradient. */
export default function PictureCard({ item, eyebrow, title, style, ...touchableProps }) {
  const { colors } = useTheme();

  return (
    <Touchable style={[styles.card, { borderColor: colors.border }, style]} {...touchableProps}>
      <Picture fileName={item.coverFileName} color={item.coverColor} style={styles.picture} />
      <LinearGradient
        colors={[colors.pictureShadeStart, colors.pictureShade]}
        locations={SHADE_LOCATIONS}
        style={styles.shade}
      >
        {eyebrow && (
          <AppText
            variant="eyebrow"
            color="goldOnPicture"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.fixed}
          >
            {eyebrow}
          </AppText>
        )}
        <AppText
          variant="rowTitle"
          color="onPicture"
          numberOfLines={3}
          maxFontSizeMultiplier={maxFontScales.title}
        >
          {title}
        </AppText>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: "flex-end",
    borderWidth: 1,
    borderRadius: radii.picture,
    overflow: "hidden",
  },
  // Ends above the bottom edge, which lifts the subject of the picture clear of the title.
  picture: { position: "absolute", top: 0, left: 0, right: 0, bottom: spacing.xl },
  shade: { gap: spacing.xxs, padding: spacing.lg, paddingTop: spacing.xxl },
});

import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.jsx";
import { radii, spacing } from "../../theme/layout.js";
import ZoomablePicture from "./ZoomablePicture.jsx";

// A drawing has a wide margin, so it can be cropped to take less of the page.
const MIN_DRAWING_ASPECT_RATIO = 4 / 3;
const MIN_PHOTOGRAPH_ASPECT_RATIO = 2 / 3;

export default function Figure({ image, style }) {
  const aspectRatio = Math.max(
    image.width / image.height,
    image.kind === "photograph" ? MIN_PHOTOGRAPH_ASPECT_RATIO : MIN_DRAWING_ASPECT_RATIO,
  );

  return (
    <View style={[styles.figure, style]}>
      <ZoomablePicture image={image} style={[styles.picture, { aspectRatio }]} />
      <AppText variant="detail" color="secondary" isCentered>
        {image.caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.sm, paddingVertical: spacing.xs },
  picture: { width: "100%", borderRadius: radii.card },
});

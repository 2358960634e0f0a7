import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.jsx";
import { radii, spacing } from "../../theme/layout.js";
import ZoomablePicture from "./ZoomablePicture.jsx";

const INSCRIPTION_KINDS = ["cartouche", "serekh", "signs", "emblem"];
const MIN_ASPECT_RATIOS = { scene: 4 / 3, photograph: 2 / 3 };

export default function Figure({ image, style }) {
  const aspectRatio = Math.max(image.width / image.height, MIN_ASPECT_RATIOS[image.kind] ?? 0);
  const width = INSCRIPTION_KINDS.includes(image.kind) ? "62%" : "100%";

  return (
    <View style={[styles.figure, style]}>
      <ZoomablePicture image={image} style={[styles.picture, { width, aspectRatio }]} />
      <AppText variant="detail" color="secondary" isCentered>
        {image.caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.sm, paddingVertical: spacing.xs },
  picture: { alignSelf: "center", borderRadius: radii.card },
});

import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radii, sizes } from "../../theme/layout.js";
import ZoomablePicture from "./ZoomablePicture.jsx";

// The most that a square cover can be cropped without cutting into a cartouche.
const HEIGHT_TO_WIDTH_RATIO = 0.9;

export function useCoverHeight() {
  const width = Math.min(useWindowDimensions().width, sizes.maxContentWidth);
  return Math.round(width * HEIGHT_TO_WIDTH_RATIO + useSafeAreaInsets().top);
}

export default function Cover({ image }) {
  const height = useCoverHeight();

  return <ZoomablePicture image={image} style={[styles.cover, { height }]} />;
}

const styles = StyleSheet.create({
  cover: { borderBottomLeftRadius: radii.picture, borderBottomRightRadius: radii.picture },
});

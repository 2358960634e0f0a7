import { StyleSheet, useWindowDimensions } from "react-native";
import { radii } from "../../theme/layout.js";
import ZoomablePicture from "./ZoomablePicture.jsx";

const COVER_HEIGHT_RATIO = 0.42;

export function useCoverHeight() {
  return Math.round(useWindowDimensions().height * COVER_HEIGHT_RATIO);
}

export default function Cover({ image }) {
  const height = useCoverHeight();

  return <ZoomablePicture image={image} style={[styles.cover, { height }]} />;
}

const styles = StyleSheet.create({
  cover: { borderBottomLeftRadius: radii.picture, borderBottomRightRadius: radii.picture },
});

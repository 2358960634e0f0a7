import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { sizes } from "../../theme/layout.js";
import { toScreenPoint } from "./camera.js";

const HALF_SIZE = sizes.touchTarget / 2;

/** The style that puts a child of a MapAnchor at the `labelBox` of a laid-out pin or label. */
export function getLabelFrame({ point, labelBox }) {
  return {
    position: "absolute",
    left: labelBox.x - point.x + HALF_SIZE,
    top: labelBox.y - point.y + HALF_SIZE,
    width: labelBox.width,
    height: labelBox.height,
  };
}

/** A box the size of a touch target that stays centred on the map point `x`, `y` without scaling. */
export default function MapAnchor({ x, y, liveCamera, viewport, ...viewProps }) {
  const transformStyle = useAnimatedStyle(() => {
    const point = toScreenPoint({ x, y }, liveCamera.get(), viewport);
    return { transform: [{ translateX: point.x }, { translateY: point.y }] };
  });

  return <Animated.View style={[styles.anchor, transformStyle]} {...viewProps} />;
}

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    left: -HALF_SIZE,
    top: -HALF_SIZE,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});

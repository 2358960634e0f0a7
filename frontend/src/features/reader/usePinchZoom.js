import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { clamp } from "../../components/geometry.js";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Keeps the edge of a picture of `size` from being dragged inside its unzoomed position. */
function clampOffset(offset, size, scale) {
  "worklet";
  const limit = (size * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

/** Pinch, drag and double tap for a view of `width` by `height`, on the UI thread. */
export function usePinchZoom(width, height) {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .withTestId("picture-pinch")
    .onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      x.set(clampOffset(x.get() * scaleChange, width, scale.get()));
      y.set(clampOffset(y.get() * scaleChange, height, scale.get()));
    });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    x.set(clampOffset(x.get() + changeX, width, scale.get()));
    y.set(clampOffset(y.get() + changeY, height, scale.get()));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      x.set(withTiming(0));
      y.set(withTiming(0));
    });

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), style };
}

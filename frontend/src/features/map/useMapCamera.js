import { useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { Easing, useReducedMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { constrainCamera, panCamera, zoomCamera } from "./camera.js";

const ANIMATION = { duration: 380, easing: Easing.out(Easing.cubic) };
// After a drag the map glides as far as the finger would have moved in this time.
const GLIDE_SECONDS = 0.13;

export const ZOOM_STEP = 2.5;

/** Animates `liveCamera` to `target`, and reports `target` to `onSettle` unless interrupted. */
function animateCamera(liveCamera, target, onSettle) {
  "worklet";
  liveCamera.set(
    withTiming(target, ANIMATION, (isFinished) => {
      if (isFinished) scheduleOnRN(onSettle, target);
    }),
  );
}

/**
 * `liveCamera` is a shared value that follows `gesture` on the UI thread. `camera` is where it last
 * came to rest: React draws the map for `camera`, and transforms it to `liveCamera` in between.
 */
export function useMapCamera(initialCamera, viewport, extent) {
  const [camera, setCamera] = useState(() => constrainCamera(initialCamera, viewport, extent));
  const liveCamera = useSharedValue(camera);
  const glideSeconds = useReducedMotion() ? 0 : GLIDE_SECONDS;

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId("map-pan")
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const moved = panCamera(liveCamera.get(), { x: changeX, y: changeY });
        liveCamera.set(constrainCamera(moved, viewport, extent));
      })
      .onEnd(({ velocityX, velocityY }) => {
        const glide = { x: velocityX * glideSeconds, y: velocityY * glideSeconds };
        const target = constrainCamera(panCamera(liveCamera.get(), glide), viewport, extent);
        animateCamera(liveCamera, target, setCamera);
      });
    const pinch = Gesture.Pinch()
      .withTestId("map-pinch")
      .onChange(({ scaleChange, focalX, focalY }) => {
        const focus = { x: focalX, y: focalY };
        const zoomed = zoomCamera(liveCamera.get(), scaleChange, focus, viewport, extent);
        liveCamera.set(constrainCamera(zoomed, viewport, extent));
      })
      .onEnd(() => {
        scheduleOnRN(setCamera, liveCamera.get());
      });
    const doubleTap = Gesture.Tap()
      .withTestId("map-double-tap")
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd(({ x, y }) => {
        const zoomed = zoomCamera(liveCamera.get(), ZOOM_STEP, { x, y }, viewport, extent);
        animateCamera(liveCamera, constrainCamera(zoomed, viewport, extent), setCamera);
      });
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap);
  }, [liveCamera, glideSeconds, viewport, extent]);

  /** `targetViewport` is the viewport after the move, which differs when the panel opens or closes. */
  function moveCamera(target, targetViewport = viewport) {
    animateCamera(liveCamera, constrainCamera(target, targetViewport, extent), setCamera);
  }

  return { camera, liveCamera, gesture, moveCamera };
}

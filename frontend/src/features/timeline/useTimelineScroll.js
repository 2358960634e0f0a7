import { useRef, useState } from "react";
import { useAnimatedRef, useScrollOffset } from "react-native-reanimated";

// React follows the scroll position in steps of this many points.
const OFFSET_STEP = 40;

function roundOffset(offset) {
  return Math.ceil(offset / OFFSET_STEP) * OFFSET_STEP;
}

/**
 * The position of the horizontal ScrollView that takes `scrollProps`. `liveOffset` is a shared value
 * for the UI thread, and `offset` is its rounded copy, which decides what is mounted.
 */
export function useTimelineScroll(initialOffset) {
  const ref = useAnimatedRef();
  const liveOffset = useScrollOffset(ref);
  const exactOffset = useRef(initialOffset);
  const [offset, setOffset] = useState(roundOffset(initialOffset));

  function scrollTo(x) {
    exactOffset.current = x;
    ref.current?.scrollTo({ x, animated: false });
    setOffset(roundOffset(x));
  }

  const scrollProps = {
    ref,
    scrollEventThrottle: 16,
    onContentSizeChange: () => scrollTo(exactOffset.current),
    onScroll: ({ nativeEvent }) => {
      exactOffset.current = nativeEvent.contentOffset.x;
      setOffset(roundOffset(exactOffset.current));
    },
  };
  return { offset, liveOffset, scrollTo, scrollProps };
}

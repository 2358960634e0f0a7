import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useTopBarHeight } from "./ArticleTopBar.jsx";
import { createScrollModel } from "./createScrollModel.js";

/**
 * Scrolls to `initialTarget` once the whole article is laid out, and back to the same text whenever
 * the text size changes. `onScroll({ offset, fraction })` is not called while either is pending.
 */
export function useReaderScroll({ blockCount, initialTarget, textScale, onScroll }) {
  const scrollViewRef = useRef(null);
  const targetRef = useRef(initialTarget);
  const isRestoringRef = useRef(true);
  const [model] = useState(() => createScrollModel(blockCount));
  const { width, fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const topBarHeight = useTopBarHeight();

  const layoutKey = `${textScale} ${fontScale} ${width}`;
  useLayoutEffect(() => {
    isRestoringRef.current = true;
  }, [layoutKey]);

  function restoreTarget() {
    // The blocks report their heights in the same batch of layout events, in no fixed order.
    requestAnimationFrame(() => {
      if (!isRestoringRef.current || !model.isMeasured()) return;
      const y = model.getOffset(targetRef.current, topBarHeight);
      isRestoringRef.current = false;
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize } }) {
    if (isRestoringRef.current) return;
    model.setSize({ contentHeight: contentSize.height });
    targetRef.current = model.getAnchor(contentOffset.y + topBarHeight);
    onScroll({ offset: contentOffset.y, fraction: model.getFraction(contentOffset.y) });
  }

  const scrollToAnchor = useCallback(
    (anchor) => {
      targetRef.current = anchor;
      if (isRestoringRef.current) return;
      const y = model.getOffset(anchor, topBarHeight);
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    },
    [model, topBarHeight, isMotionReduced],
  );

  return {
    model,
    scrollToAnchor,
    /** The first block that shows under the top bar, or -1 for the header. */
    getCurrentBlockIndex() {
      const { blockIndex = -1, ratio = 0 } = targetRef.current;
      return Math.min(blockIndex + Math.round(Math.min(ratio, 1)), blockCount - 1);
    },
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 32,
      onScroll: handleScroll,
      onLayout({ nativeEvent: { layout } }) {
        const wasMeasured = model.isMeasured();
        model.setSize({ viewportHeight: layout.height });
        if (!wasMeasured) restoreTarget();
      },
    },
    /** For a view that ends the content. It mounts again, and so reports again, on a new layoutKey. */
    layoutKey,
    handleEndLayout({ nativeEvent: { layout } }) {
      model.setSize({ contentHeight: layout.y + layout.height });
      restoreTarget();
    },
  };
}

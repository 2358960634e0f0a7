import { clamp } from "../../components/geometry.js";

/**
 * The measured layout of an article. A target is `{ fraction }` of the scroll range, or an anchor,
 * `{ blockIndex, ratio, margin }`, which survives a change of text size. Block -1 is the header.
 */
export function createScrollModel(blockCount) {
  const heights = new Map();
  const size = { viewportHeight: 0, contentHeight: 0 };
  const getHeight = (blockIndex) => heights.get(blockIndex) ?? 0;
  const getScrollRange = () => Math.max(0, size.contentHeight - size.viewportHeight);

  function getAnchorOffset({ blockIndex, ratio, margin = 0 }) {
    let offset = getHeight(blockIndex) * ratio - margin;
    for (let index = -1; index < blockIndex; index += 1) offset += getHeight(index);
    return offset;
  }

  return {
    setBlockHeight: (blockIndex, height) => heights.set(blockIndex, height),
    setHeaderHeight: (height) => heights.set(-1, height),
    setSize: (changes) => Object.assign(size, changes),
    isMeasured: () => size.viewportHeight > 0 && size.contentHeight > 0,

    getFraction: (offset) => (getScrollRange() > 0 ? clamp(offset / getScrollRange(), 0, 1) : 0),

    /** The anchor at `contentOffset`. Its ratio exceeds 1 below the last block. */
    getAnchor(contentOffset) {
      let blockIndex = -1;
      let remainder = contentOffset;
      while (blockIndex < blockCount - 1 && remainder >= getHeight(blockIndex)) {
        remainder -= getHeight(blockIndex);
        blockIndex += 1;
      }
      return { blockIndex, ratio: remainder / (getHeight(blockIndex) || 1) };
    },

    /** The scroll offset that shows `target`, with an anchor `topMargin` below the top. */
    getOffset(target, topMargin) {
      const offset =
        "fraction" in target
          ? target.fraction * getScrollRange()
          : getAnchorOffset(target) - topMargin;
      return clamp(offset, 0, getScrollRange());
    },
  };
}

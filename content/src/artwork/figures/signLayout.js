import { measureSign } from "../fonts.js";

// Lengths are in ems.
const SIGN_GAP = 0.1;
const GROUP_GAP = 0.13;
const MAX_GROUP_HEIGHT = 1.15;
const LINE_WIDTH_LIMITS = Array.from({ length: 40 }, (_, index) => 0.7 + index * 0.15);

/** Parses `signs` into groups (split at "-") of rows (split at ":") of signs (split at "*"). */
export function parseSigns(signs) {
  return signs.split("-").map((group) => group.split(":").map((row) => row.split("*")));
}

// A block is { width, height, placements }. A placement is { sign, x, y, fontSize }, relative to
// the top left corner of its block.

function createSignBlock(sign) {
  return { ...measureSign(sign), placements: [{ sign, x: 0, y: 0, fontSize: 1 }] };
}

function movePlacements(block, offsetX, offsetY) {
  return block.placements.map((item) => ({ ...item, x: item.x + offsetX, y: item.y + offsetY }));
}

function scaleBlock({ width, height, placements }, scale) {
  return {
    width: width * scale,
    height: height * scale,
    placements: placements.map(({ sign, x, y, fontSize }) => ({
      sign,
      x: x * scale,
      y: y * scale,
      fontSize: fontSize * scale,
    })),
  };
}

function joinHorizontally(blocks, gap) {
  const height = Math.max(...blocks.map((block) => block.height));
  const placements = [];
  let x = 0;
  for (const block of blocks) {
    placements.push(...movePlacements(block, x, (height - block.height) / 2));
    x += block.width + gap;
  }
  return { width: x - gap, height, placements };
}

function joinVertically(blocks, gap) {
  const width = Math.max(...blocks.map((block) => block.width));
  const placements = [];
  let y = 0;
  for (const block of blocks) {
    placements.push(...movePlacements(block, (width - block.width) / 2, y));
    y += block.height + gap;
  }
  return { width, height: y - gap, placements };
}

function createGroupBlock(rows) {
  const rowBlocks = rows.map((row) => joinHorizontally(row.map(createSignBlock), SIGN_GAP));
  const block = joinVertically(rowBlocks, SIGN_GAP);
  return scaleBlock(block, Math.min(1, MAX_GROUP_HEIGHT / block.height));
}

function wrapGroups(groupBlocks, lineWidthLimit) {
  const lines = [];
  for (const block of groupBlocks) {
    const lastLine = lines.at(-1);
    if (lastLine && joinHorizontally([...lastLine, block], GROUP_GAP).width <= lineWidthLimit) {
      lastLine.push(block);
    } else {
      lines.push([block]);
    }
  }
  return joinVertically(
    lines.map((line) => joinHorizontally(line, GROUP_GAP)),
    GROUP_GAP,
  );
}

/** Returns the corners of every sign in `block`, as [x, y] offsets from the centre of the block. */
export function getSignCorners(block) {
  return movePlacements(block, -block.width / 2, -block.height / 2).flatMap((placement) => {
    const { width, height } = measureSign(placement.sign);
    const xs = [placement.x, placement.x + width * placement.fontSize];
    const ys = [placement.y, placement.y + height * placement.fontSize];
    return xs.flatMap((x) => ys.map((y) => [x, y]));
  });
}

/**
 * Wraps the groups of `signs` into lines, read left to right and top to bottom, and picks the
 * wrapping that gives the largest signs. `getMaxScale(block)` returns the largest scale at which a
 * block fits its frame. Returns a block in canvas units whose placements surround `center`.
 */
export function layOutSigns(signs, center, getMaxScale) {
  const groupBlocks = parseSigns(signs).map(createGroupBlock);
  const candidates = LINE_WIDTH_LIMITS.map((limit) => wrapGroups(groupBlocks, limit));
  const scales = candidates.map(getMaxScale);
  const bestScale = Math.max(...scales);
  const block = scaleBlock(candidates[scales.indexOf(bestScale)], bestScale);
  const placements = movePlacements(block, center.x - block.width / 2, center.y - block.height / 2);
  return { ...block, placements };
}

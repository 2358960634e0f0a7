import { doBoxesOverlap } from "../src/components/geometry.js";

/** The names of each pair of `boxes`, `{ name, x, y, width, height }`, that overlap. */
export function findOverlaps(boxes) {
  return boxes.flatMap((box, index) =>
    boxes
      .slice(index + 1)
      .filter((otherBox) => doBoxesOverlap(box, otherBox))
      .map((otherBox) => [box.name, otherBox.name]),
  );
}

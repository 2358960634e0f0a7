import { createHash } from "node:crypto";

/** Maps `text` to a uniformly distributed number in [0, 1). */
export function hashToFraction(text) {
  return createHash("sha256").update(text).digest().readUInt32BE(0) / 2 ** 32;
}

/** Creates a deterministic generator: equal values of `seed` give equal sequences. */
export function createRandom(seed) {
  let callCount = 0;

  function getFraction() {
    callCount += 1;
    return hashToFraction(`${seed}:${callCount}`);
  }

  return {
    getNumber: (minimum, maximum) => minimum + getFraction() * (maximum - minimum),
    getInteger: (minimum, maximum) => minimum + Math.floor(getFraction() * (maximum - minimum + 1)),
    getBoolean: (probability = 0.5) => getFraction() < probability,
    pickItem: (items) => items[Math.floor(getFraction() * items.length)],
  };
}

const STEPS_PER_SEGMENT = 4;

function interpolateCatmullRom([previous, start, end, next], ratio) {
  return [0, 1].map((axis) => {
    const [a, b, c, d] = [previous[axis], start[axis], end[axis], next[axis]];
    const cubicTerms = 2 * a - 5 * b + 4 * c - d + ratio * (3 * (b - c) + d - a);
    return Number((b + (ratio / 2) * (c - a + ratio * cubicTerms)).toFixed(4));
  });
}

/** Returns a curve through every one of `points`, so that a bank stays on its side of a waypoint. */
export function smoothLine(points) {
  const curve = points.slice(0, -1).flatMap((start, index) => {
    const end = points[index + 1];
    const controlPoints = [points[index - 1] ?? start, start, end, points[index + 2] ?? end];
    return Array.from({ length: STEPS_PER_SEGMENT }, (_, step) =>
      interpolateCatmullRom(controlPoints, step / STEPS_PER_SEGMENT),
    );
  });
  return [...curve, points.at(-1)];
}

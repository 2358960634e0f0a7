import { useEffect, useState } from "react";

const BATCH_SIZE = 32;

/** How many of `totalCount` blocks to render. A long article mounts over several frames. */
export function useMountedCount(totalCount) {
  const [mountedCount, setMountedCount] = useState(BATCH_SIZE);

  useEffect(() => {
    if (mountedCount >= totalCount) return undefined;
    const frame = requestAnimationFrame(() => setMountedCount(mountedCount + BATCH_SIZE));
    return () => cancelAnimationFrame(frame);
  }, [mountedCount, totalCount]);

  return Math.min(mountedCount, totalCount);
}

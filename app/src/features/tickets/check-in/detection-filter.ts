import type { Detection } from '../../../ports/scanner';

/** A code counts as presented again only after it has been out of view for this long. */
const MIN_ABSENCE_MS = 3000;

/** Keeps a second code in view from replacing a result before it can be read. */
const MIN_SCAN_INTERVAL_MS = 1500;

/** Returns true if `detection` starts a scan. `isPending` tells whether the previous scan still awaits its response. */
type DetectionFilter = (detection: Detection, isPending: boolean) => boolean;

export function createDetectionFilter(): DetectionFilter {
  const lastDetectionTimes = new Map<string, number>();
  let lastScanTimeMs = -Infinity;

  return ({ text, timeMs }, isPending) => {
    const isStillInView = timeMs - (lastDetectionTimes.get(text) ?? -Infinity) < MIN_ABSENCE_MS;
    if (isStillInView) {
      lastDetectionTimes.set(text, timeMs);
      return false;
    }

    // A code that has to wait is not recorded, so a later detection of it starts its scan.
    if (isPending) lastScanTimeMs = timeMs;
    if (timeMs - lastScanTimeMs < MIN_SCAN_INTERVAL_MS) return false;

    lastDetectionTimes.set(text, timeMs);
    lastScanTimeMs = timeMs;
    return true;
  };
}
